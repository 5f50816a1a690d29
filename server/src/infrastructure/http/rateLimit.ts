import rateLimit from '@fastify/rate-limit';
import type { HttpApp } from './app.ts';
import { ApiError, RATE_LIMITED } from './errors.ts';

/** An open app makes about 10 requests a minute, or 40 while it polls a payment. */
const MAX_PARENT_REQUESTS_PER_MINUTE = 1200;

/** Limits each parent on each instance. Sign-in and the feed have limits of their own. */
export function registerParentRateLimit(app: HttpApp): void {
  app.register(rateLimit, {
    max: MAX_PARENT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    allowList: (request) => request.routeOptions.config.access !== undefined,
    keyGenerator: (request) => request.session?.parentId,
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError(RATE_LIMITED, { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
}
