import { sql } from 'kysely';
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
  if (childIds.length === 0) return new Set();

  const { rows } = await sql<{ id: string }>`
    SELECT id FROM children FORCE INDEX (PRIMARY)
    WHERE id IN (${childIds}) ORDER BY id FOR UPDATE`.execute(transaction);
  return new Set(rows.map((row) => row.id));
}
