import { getHealthRoute } from '@balam/contract/health';
import type { Database } from '../../infrastructure/database/connection.ts';
import { listPendingMigrations } from '../../infrastructure/database/migrator.ts';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUnavailableError } from '../../infrastructure/http/unavailable.ts';
import { runWithTimeout } from '../../infrastructure/timeout.ts';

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
          await runWithTimeout(DATABASE_TIMEOUT_MS, () => assertMigrated(database));
        } catch (error) {
          throw createUnavailableError(error);
        }
        return { status: 'ok' as const };
      },
    });
  },
};
