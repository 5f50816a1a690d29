import { registerAccessControl } from './accessControl.ts';
import { FEATURES, FEED_STREAMS } from './features.ts';
import {
  createContext,
  type ServerContext,
  type ServerDependencies,
} from './infrastructure/context.ts';
import { initializeRecordCounts } from './infrastructure/feed/ingestion.ts';
import { registerFeedRoutes } from './infrastructure/feed/routes.ts';
import { createHttpApp, type HttpApp } from './infrastructure/http/app.ts';
import { registerAppVersionCheck } from './infrastructure/http/appVersion.ts';
import { registerParentRateLimit } from './infrastructure/http/rateLimit.ts';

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
  const context = createContext(dependencies);
  const { trustProxy, minAppVersion } = context.settings;
  const app = createHttpApp(context.logger, context.metrics, trustProxy);
  // Precedes authentication, so that an outdated app with an expired token keeps its session.
  if (minAppVersion) registerAppVersionCheck(app, minAppVersion);
  registerAccessControl(app, context);
  registerParentRateLimit(app);
  initializeRecordCounts(context.metrics, FEED_STREAMS);

  app.after(() => registerRoutes(app, context));
  return { app, context };
}
