import { getHealthRoute } from '@balam/contract/health';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Feature } from '../../infrastructure/feature.ts';
import { ApiError, type ErrorDefinition } from '../../infrastructure/http/errors.ts';

const DATABASE_TIMEOUT_MS = 2000;

const DATABASE_UNAVAILABLE: ErrorDefinition = {
  statusCode: 503,
  code: 'DATABASE_UNAVAILABLE',
  message: {
    ru: 'Сервис временно недоступен',
    tt: 'Сервис вакытлыча эшләми',
    en: 'The service is temporarily unavailable',
  },
};

export const healthFeature: Feature = {
  registerRoutes(app, { database }) {
    app.route({
      ...getHealthRoute,
      handler: async () => {
        try {
          await pTimeout(sql`SELECT 1`.execute(database), { milliseconds: DATABASE_TIMEOUT_MS });
        } catch (cause) {
          throw new ApiError(DATABASE_UNAVAILABLE, { cause });
        }
        return { status: 'ok' as const };
      },
    });
  },
};
