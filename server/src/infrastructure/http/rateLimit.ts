import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { addMilliseconds } from 'date-fns';
import type { FastifyRequest } from 'fastify';
import type { HttpApp } from './app.ts';
import { createRetryError, RATE_LIMITED } from './errors.ts';

/** An open app makes about 10 requests a minute, or 40 while it polls a payment. */
const MAX_PARENT_REQUESTS_PER_MINUTE = 1200;

/** One subscriber gets a whole prefix of this length. */
const IPV6_PREFIX_LENGTH = 64;

/** Returns the client's IPv4 address or IPv6 prefix, the unit of every limit by address. */
export function getClientNetwork(request: FastifyRequest): string {
  return normalizeIP(request.ip, IPV6_PREFIX_LENGTH);
}

/** Limits each parent on each instance. Sign-in and the feed have limits of their own. */
export function registerParentRateLimit(app: HttpApp): void {
  app.register(rateLimit, {
    max: MAX_PARENT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    allowList: (request) => request.routeOptions.config.access !== undefined,
    keyGenerator: (request) => request.session?.parentId,
    errorResponseBuilder: (_request, { ttl }) => {
      const now = new Date();
      return createRetryError(RATE_LIMITED, addMilliseconds(now, ttl), now);
    },
  });
}
