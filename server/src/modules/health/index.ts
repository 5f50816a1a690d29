import { getHealthRoute } from '@balam/contract/health';
import { withTimeout } from 'es-toolkit';
import { sql } from 'kysely';
import type { Feature } from '../../feature.ts';
import { ApiError, type ErrorDefinition } from '../../http/errors.ts';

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
          await withTimeout(() => sql`SELECT 1`.execute(database), DATABASE_TIMEOUT_MS);
        } catch (cause) {
          throw new ApiError(DATABASE_UNAVAILABLE, { cause });
        }
        return { status: 'ok' as const };
      },
    });
  },
};
