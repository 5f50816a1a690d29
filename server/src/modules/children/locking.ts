import { sql } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';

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
