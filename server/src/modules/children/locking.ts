import { sql } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { findKnownIds } from '../../infrastructure/feed/upsertQueries.ts';

/**
 * Locks the rows of `childIds` and returns the ids that exist. Every writer of a child's events,
 * money, links or bans calls this before it reads. Rows are locked in primary key order, so
 * concurrent batches cannot deadlock.
 */
export async function lockChildren(
  transaction: DatabaseTransaction,
  childIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM children FORCE INDEX (PRIMARY)
    WHERE ${buildInCondition('id', childIds)} ORDER BY id FOR UPDATE`.execute(transaction);
  return new Set(rows.map((row) => row.id));
}

/** Returns those of `childIds` that another transaction has locked. */
export async function findLockedChildIds(
  database: Database,
  childIds: string[],
): Promise<Set<string>> {
  const { rows: unlockedRows } = await sql<{ id: string }>`
    SELECT id FROM children FORCE INDEX (PRIMARY)
    WHERE ${buildInCondition('id', childIds)} FOR UPDATE SKIP LOCKED`.execute(database);
  const lockedIds = await findKnownIds(database, 'children', childIds);
  for (const { id } of unlockedRows) lockedIds.delete(id);
  return lockedIds;
}
