import { addMilliseconds } from 'date-fns';
import { sql } from 'kysely';
import { buildInCondition } from '../database/conditions.ts';
import type { Database } from '../database/connection.ts';
import { runTransaction } from '../database/transaction.ts';

export type OutboxTable = 'pushOutbox' | 'operatorOutbox';

export interface OutboxQueue {
  table: OutboxTable;
  channel: string;
}

/** Longer than any delivery. The rows of a worker that crashes become due again after it. */
const LEASE_DURATION_MS = 30_000;

/** Leases up to `limit` due rows to the caller and returns their ids. Safe on several instances. */
export function claimOutboxRows(
  database: Database,
  { table, channel }: OutboxQueue,
  limit: number,
  now: Date,
): Promise<number[]> {
  return runTransaction(database, async (transaction) => {
    const { rows } = await sql<{ id: number }>`
      SELECT id FROM ${sql.table(table)} FORCE INDEX (due)
      WHERE channel = ${channel} AND dueAt <= ${now}
      ORDER BY dueAt LIMIT ${limit} FOR UPDATE SKIP LOCKED`.execute(transaction);
    const rowIds = rows.map((row) => row.id);
    if (rowIds.length === 0) return rowIds;

    await transaction
      .updateTable(table)
      .set({
        dueAt: addMilliseconds(now, LEASE_DURATION_MS),
        attemptCount: sql`attemptCount + 1`,
        isLeased: true,
      })
      .where(buildInCondition('id', rowIds))
      .execute();
    return rowIds;
  });
}

export async function deleteOutboxRows(
  database: Database,
  table: OutboxTable,
  rowIds: number[],
): Promise<void> {
  if (rowIds.length === 0) return;
  await database.deleteFrom(table).where(buildInCondition('id', rowIds)).execute();
}

export async function rescheduleOutboxRows(
  database: Database,
  table: OutboxTable,
  dueTimesById: Map<number, Date>,
): Promise<void> {
  if (dueTimesById.size === 0) return;
  const branches = [...dueTimesById].map(([id, dueAt]) => sql`WHEN ${id} THEN ${dueAt}`);
  await database
    .updateTable(table)
    .set({ dueAt: sql`CASE id ${sql.join(branches, sql` `)} END`, isLeased: false })
    .where(buildInCondition('id', [...dueTimesById.keys()]))
    .execute();
}
