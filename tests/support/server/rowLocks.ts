import { once } from 'es-toolkit';
import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';
import { CHILD } from '../records.ts';

export async function countLockingReads(database, table = 'children') {
  const { rows } = await sql`SELECT id FROM information_schema.processlist
    WHERE db = DATABASE() AND id <> CONNECTION_ID() AND info LIKE ${`%${table}%FOR UPDATE`}`.execute(
    database,
  );
  return rows.length;
}

/**
 * Holds the lock of a row, CHILD's by default, until `sendRequest` waits for it. Then runs
 * `writeConcurrently` in the lock's transaction, commits, and resolves with the request's result.
 * Rejects when the request does not take the lock.
 */
export async function runBehindRowLock(
  database,
  sendRequest,
  { table = 'children', id = CHILD.id, writeConcurrently } = {},
) {
  let request;
  try {
    await database.transaction().execute(async (transaction) => {
      await transaction.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
      request = sendRequest();
      await vi.waitUntil(() => countLockingReads(transaction, table), {
        timeout: 5000,
        interval: 10,
      });
      await writeConcurrently?.(transaction);
    });
  } finally {
    await request;
  }
  return request;
}

/** Holds CHILD's row lock until the returned function is called or the test ends. */
export async function holdChildLock(database) {
  const transaction = await database.startTransaction().execute();
  const releaseLock = once(() => transaction.rollback().execute());
  onTestFinished(releaseLock);
  await transaction
    .selectFrom('children')
    .select('id')
    .where('id', '=', CHILD.id)
    .forUpdate()
    .execute();
  return releaseLock;
}
