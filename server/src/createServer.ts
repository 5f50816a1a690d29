import { EventEmitter } from 'node:events';
import type { ServerContext, ServerDependencies } from './context.ts';
import { registerAccessControl } from './http/accessControl.ts';
import { createHttpApp, type HttpApp } from './http/app.ts';
import { registerParentRateLimit } from './http/rateLimit.ts';
import { registerFeedRoutes } from './modules/feed/routes.ts';
import { FEATURES, FEED_STREAMS } from './modules/index.ts';

export interface Server {
  app: HttpApp;
  context: ServerContext;
}

export function registerRoutes(app: HttpApp, context: ServerContext): void {
  for (const feature of FEATURES) feature.registerRoutes?.(app, context);
  registerFeedRoutes(app, context, FEED_STREAMS);
}

/** Builds the API without listening or starting background tasks. */
export function createServer(dependencies: ServerDependencies): Server {
  const context: ServerContext = { ...dependencies, events: new EventEmitter() };
  const app = createHttpApp(context);
  registerAccessControl(app, context);
  registerParentRateLimit(app);

  app.after(() => registerRoutes(app, context));
  return { app, context };
}
