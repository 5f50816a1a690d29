import { timingSafeEqual } from 'node:crypto';
import { compact } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { ReadCoalescer } from './infrastructure/coalescer.ts';
import type { ServerContext } from './infrastructure/context.ts';
import { hashText } from './infrastructure/hash.ts';
import type { HttpApp } from './infrastructure/http/app.ts';
import { ApiError, UNAUTHORIZED } from './infrastructure/http/errors.ts';
import type { Session } from './infrastructure/http/session.ts';
import { authenticateSession } from './modules/auth/sessions.ts';
import { requireLinkedChild } from './modules/children/access.ts';

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError(UNAUTHORIZED);
  return token;
}

/** Makes every route authenticated by default, and guards every route under `/children/:id`. */
export function registerAccessControl(app: HttpApp, context: ServerContext): void {
  const { feedToken, previousFeedToken } = context.settings;
  const feedTokenHashes = compact([feedToken, previousFeedToken]).map(hashText);
  const sessionReads = new ReadCoalescer<null, Session>();
  app.decorateRequest('session');
  app.decorateRequest('child');

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = getBearerToken(request);
    if (access === 'operator') {
      const tokenHash = hashText(token);
      if (feedTokenHashes.some((hash) => timingSafeEqual(hash, tokenHash))) return;
      throw new ApiError(UNAUTHORIZED);
    }
    request.session = await sessionReads.readTogether(token, null, () =>
      authenticateSession(context, token),
    );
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
