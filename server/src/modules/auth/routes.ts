import {
  refreshSessionRoute,
  requestCodeRoute,
  revokeSessionRoute,
  verifyCodeRoute,
} from '@balam/contract/auth';
import { isNonGeographicPhone, normalizePhone } from '@balam/contract/phone';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { ApiError } from '../../infrastructure/http/errors.ts';
import { getRequestLanguage } from '../../infrastructure/http/language.ts';
import { getClientNetwork } from '../../infrastructure/http/rateLimit.ts';
import { RESEND_INTERVAL_SECONDS, sendSignInCode, verifySignInCode } from './codes.ts';
import { INVALID_PHONE, NON_GEOGRAPHIC_PHONE } from './errors.ts';
import { refreshSession, revokeSession } from './sessions.ts';

function requireMobilePhone(text: string): string {
  const phone = normalizePhone(text);
  if (phone === null) throw new ApiError(INVALID_PHONE);
  if (isNonGeographicPhone(phone)) throw new ApiError(NON_GEOGRAPHIC_PHONE);
  return phone;
}

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...requestCodeRoute,
    handler: async (request) => {
      await sendSignInCode(context, {
        phone: requireMobilePhone(request.body.phone),
        language: getRequestLanguage(request),
        clientNetwork: getClientNetwork(request),
      });
      return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
    },
  });

  app.route({
    ...verifyCodeRoute,
    handler: (request) =>
      verifySignInCode(context, {
        phone: requireMobilePhone(request.body.phone),
        language: getRequestLanguage(request),
        code: request.body.code,
      }),
  });

  app.route({
    ...refreshSessionRoute,
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.route({
    ...revokeSessionRoute,
    handler: async ({ body }, reply) => {
      await revokeSession(context, body.refreshToken);
      reply.code(204);
    },
  });
}
