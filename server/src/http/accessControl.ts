import { timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context.ts';
import { hashText } from '../hash.ts';
import { authenticateSession } from '../modules/auth/sessions.ts';
import type { Session } from '../modules/auth/sessionQueries.ts';
import { requireLinkedChild, type LinkedChild } from '../modules/children/access.ts';
import type { HttpApp } from './app.ts';
import { ApiError, UNAUTHORIZED } from './errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'operator';
  }
  interface FastifyRequest {
    /** Set on every route without `config.access`. */
    session: Session;
    /** Set on every route under `/children/:id`. */
    child: LinkedChild;
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError(UNAUTHORIZED);
  return token;
}

/** Makes every route authenticated by default, and guards every route under `/children/:id`. */
export function registerAccessControl(app: HttpApp, context: ServerContext): void {
  const feedTokenHash = hashText(context.settings.feedToken);
  app.decorateRequest('session');
  app.decorateRequest('child');

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = getBearerToken(request);
    if (access === 'operator') {
      if (!timingSafeEqual(hashText(token), feedTokenHash)) throw new ApiError(UNAUTHORIZED);
      return;
    }
    request.session = await authenticateSession(context, token);
  });

  app.addHook<{ Params: { id: string } }>('preHandler', async (request) => {
    if (!request.routeOptions.url?.startsWith('/children/:id')) return;
    request.child = await requireLinkedChild(
      context.database,
      request.session.parentId,
      request.params.id,
    );
  });
}
