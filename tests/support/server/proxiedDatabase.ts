import { connectDatabase } from '@balam/server/infrastructure/database/connection';
import { onTestFinished } from 'vitest';
import { startStallingProxy } from '../../../dev/stallingProxy.ts';
import { getWorkerDatabaseUrl } from './fixtures.ts';

/** Opens a second pool to the test's database, through a proxy that the test can stall or close. */
export async function connectThroughProxy(timeoutOverrides) {
  const proxy = await startStallingProxy(getWorkerDatabaseUrl());
  const database = connectDatabase(proxy.databaseUrl, timeoutOverrides);
  onTestFinished(async () => {
    proxy.setStalled(false);
    await Promise.allSettled([database.destroy()]);
    proxy.close();
  });
  return { proxy, database };
}
