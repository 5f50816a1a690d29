import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { CHILD } from '../../../../tests/support/records.ts';
import { getWorkerDatabaseUrl, it as baseIt } from '../../../../tests/support/server/fixtures.ts';
import { connectThroughProxy } from '../../../../tests/support/server/proxiedDatabase.ts';
import { lockChildren } from '../../modules/children/locking.ts';
import { API_POOL_SIZE, connectWithoutDeadlines, MAX_POOL_QUEUE_LENGTH } from './connection.ts';
import { DatabaseUnavailableError, LockUnavailableError } from './errors.ts';

const it = baseIt.extend('seededDatabase', { auto: true }, ({ server }) => server.database);

async function getConnectionId(database) {
  return (await sql`SELECT CONNECTION_ID() AS id`.execute(database)).rows[0].id;
}

/** Resolves with a function that returns every connection to the pool. */
async function exhaustPool(database) {
  const transactions = [];
  for (let count = 0; count < API_POOL_SIZE; count++) {
    transactions.push(await database.startTransaction().execute());
  }
  return () => Promise.all(transactions.map((transaction) => transaction.rollback().execute()));
}

it('rejects a transaction whose query MySQL does not answer', async () => {
  const { database, proxy } = await connectThroughProxy({ queryMs: 1000 });

  const result = database.transaction().execute((transaction) => {
    proxy.setStalled(true);
    return getConnectionId(transaction);
  });

  await expect(result).rejects.toThrow(DatabaseUnavailableError);
});

it('replaces a connection whose query timed out', async () => {
  const { database, proxy } = await connectThroughProxy({ queryMs: 1000 });
  const stalledId = await getConnectionId(database);
  proxy.setStalled(true);
  await Promise.allSettled([getConnectionId(database)]);

  proxy.setStalled(false);

  expect(await getConnectionId(database)).not.toBe(stalledId);
});

it('passes on the error of an invalid statement', async () => {
  const { database } = await connectThroughProxy();

  await expect(sql`SELECT missingColumn`.execute(database)).rejects.toMatchObject({
    code: 'ER_BAD_FIELD_ERROR',
  });
});

it('closes an idle connection', async () => {
  const { database, proxy } = await connectThroughProxy({ idleConnectionMs: 1 });

  await getConnectionId(database);

  await expect.poll(proxy.countConnections).toBe(0);
});

it('rejects a query that gets no connection, and loses none to it', async () => {
  const { database } = await connectThroughProxy({ queryMs: 1000 });
  const releaseConnections = await exhaustPool(database);

  await expect(getConnectionId(database)).rejects.toThrow('No MySQL connection was free');

  await releaseConnections();
  const releaseAgain = await exhaustPool(database);
  await releaseAgain();
});

it("rejects a query that does not fit in the pool's queue", async () => {
  const { database } = await connectThroughProxy();
  const releaseConnections = await exhaustPool(database);
  const queuedQueries = range(MAX_POOL_QUEUE_LENGTH).map(() => getConnectionId(database));

  await expect(getConnectionId(database)).rejects.toMatchObject({
    cause: { code: 'POOL_ENQUEUELIMIT' },
  });

  await Promise.all([releaseConnections(), ...queuedQueries]);
});

it('stops waiting for a row lock', async ({ seededDatabase }) => {
  const { database } = await connectThroughProxy({ lockWaitSeconds: 1 });

  const result = seededDatabase.transaction().execute(async (transaction) => {
    await lockChildren(transaction, [CHILD.id]);
    await lockChildren(database, [CHILD.id]);
  });

  await expect(result).rejects.toThrow(LockUnavailableError);
});

it('releases the locks of an idle transaction', async ({ seededDatabase }) => {
  const { database } = await connectThroughProxy({ idleSessionSeconds: 1 });
  let lockedIds;

  const idleTransaction = database.transaction().execute(async (transaction) => {
    await lockChildren(transaction, [CHILD.id]);
    lockedIds = await lockChildren(seededDatabase, [CHILD.id]);
  });

  await expect(idleTransaction).rejects.toThrow(DatabaseUnavailableError);
  expect(lockedIds).toEqual(new Set([CHILD.id]));
});

it("keeps MySQL's own timeouts for migrations", async () => {
  const database = connectWithoutDeadlines(getWorkerDatabaseUrl());
  onTestFinished(() => database.destroy());

  const { rows } = await sql`SELECT @@lock_wait_timeout = @@global.lock_wait_timeout
    AND @@wait_timeout = @@global.wait_timeout AS hasDefaults`.execute(database);

  expect(rows).toEqual([{ hasDefaults: 1 }]);
});
