import { getHealthRoute } from '@balam/contract/health';
import pTimeout from 'p-timeout';
import type { Database } from '../../infrastructure/database/connection.ts';
import { listPendingMigrations } from '../../infrastructure/database/migrator.ts';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUnavailableError } from '../../infrastructure/http/unavailable.ts';

const DATABASE_TIMEOUT_MS = 2000;

async function assertMigrated(database: Database): Promise<void> {
  const pendingNames = await listPendingMigrations(database);
  if (pendingNames.length > 0) throw new Error(`Pending migrations: ${pendingNames.join(', ')}`);
}

export const healthFeature: Feature = {
  registerRoutes(app, { database }) {
    app.route({
      ...getHealthRoute,
      handler: async () => {
        try {
          await pTimeout(assertMigrated(database), { milliseconds: DATABASE_TIMEOUT_MS });
        } catch (error) {
          throw createUnavailableError(error);
        }
        return { status: 'ok' as const };
      },
    });
  },
};
