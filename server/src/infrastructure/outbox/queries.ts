import { addMilliseconds } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import { buildInCondition, buildKeyCondition } from '../database/conditions.ts';
import type { Database } from '../database/connection.ts';
import { runTransaction, type DatabaseTransaction } from '../database/transaction.ts';

export type OutboxTable = 'pushOutbox' | 'operatorOutbox';

export interface OutboxQueue {
  table: OutboxTable;
  channel: string;
  /** With this, at most `maxConcurrency` rows with one value of the expression `key` are in flight. */
  partition?: { key: RawBuilder<string>; maxConcurrency: number };
}

interface DueRow {
  id: number;
  partitionKey: string;
}

export interface Lease extends DueRow {
  /** The row's `dueAt` until the lease ends and another worker claims it. */
  dueAt: Date;
}

interface Claim {
  limit: number;
  now: Date;
  activeLeases: Lease[];
}

/** Longer than any delivery. The rows of a worker that crashes become due again after it. */
export const LEASE_DURATION_MS = 30_000;

async function lockDueRows(
  transaction: DatabaseTransaction,
  { table, channel, partition }: OutboxQueue,
  { limit, now }: Omit<Claim, 'activeLeases'>,
  conditions: RawBuilder<unknown>[] = [],
): Promise<DueRow[]> {
  const { rows } = await sql<DueRow>`
    SELECT id, ${partition?.key ?? ''} AS partitionKey FROM ${sql.table(table)} FORCE INDEX (due)
    WHERE ${sql.join([sql`channel = ${channel} AND dueAt <= ${now}`, ...conditions], sql` AND `)}
    ORDER BY dueAt LIMIT ${limit} FOR UPDATE SKIP LOCKED`.execute(transaction);
  return rows;
}

/** Returns the oldest due rows, and looks past those of a partition that is at its limit. */
async function selectClaimableRows(
  transaction: DatabaseTransaction,
  queue: OutboxQueue,
  { limit, now, activeLeases }: Claim,
): Promise<DueRow[]> {
  const { partition } = queue;
  if (!partition) return lockDueRows(transaction, queue, { limit, now });

  const selectedRows: DueRow[] = [];
  const fullKeys = new Set<string>();
  let previousFullKeyCount: number;
  do {
    previousFullKeyCount = fullKeys.size;
    const selectedIds = selectedRows.map(({ id }) => id);
    const rows = await lockDueRows(transaction, queue, { limit: limit - selectedIds.length, now }, [
      sql`NOT ${buildInCondition('id', selectedIds)}`,
      ...[...fullKeys].map((key) => sql`${partition.key} <> ${key}`),
    ]);
    for (const row of rows) {
      const partitionRows = [...activeLeases, ...selectedRows].filter(
        ({ partitionKey }) => partitionKey === row.partitionKey,
      );
      if (partitionRows.length < partition.maxConcurrency) selectedRows.push(row);
      else fullKeys.add(row.partitionKey);
    }
  } while (fullKeys.size > previousFullKeyCount);
  return selectedRows;
}

/** Leases up to `claim.limit` due rows to the caller. Safe on several instances. */
export function claimOutboxRows(
  database: Database,
  queue: OutboxQueue,
  claim: Claim,
): Promise<Lease[]> {
  const dueAt = addMilliseconds(claim.now, LEASE_DURATION_MS);
  return runTransaction(database, async (transaction) => {
    const rows = await selectClaimableRows(transaction, queue, claim);
    if (rows.length === 0) return [];

    const rowIds = rows.map(({ id }) => id);
    await transaction
      .updateTable(queue.table)
      .set({ dueAt, attemptCount: sql`attemptCount + 1`, isLeased: true })
      .where(buildInCondition('id', rowIds))
      .execute();
    return rows.map(({ id, partitionKey }) => ({ id, partitionKey, dueAt }));
  });
}

export async function deleteOutboxRows(
  database: Database,
  table: OutboxTable,
  rowIds: number[],
): Promise<void> {
  if (rowIds.length === 0) return;
  // Without the order and limit, MySQL scans a small table and waits for every locked row.
  await database
    .deleteFrom(table)
    .where(buildInCondition('id', rowIds))
    .orderBy('id')
    .limit(rowIds.length)
    .execute();
}

/** Leaves a row unchanged when another worker has claimed it since its lease. */
export async function rescheduleOutboxRows(
  database: Database,
  table: OutboxTable,
  retryTimesByLease: Map<Lease, Date>,
): Promise<void> {
  if (retryTimesByLease.size === 0) return;
  const branches = [...retryTimesByLease].map(([{ id }, time]) => sql`WHEN ${id} THEN ${time}`);
  const leases = [...retryTimesByLease.keys()];
  const rowIds = leases.map(({ id }) => id);
  await database
    .updateTable(table)
    .set({ dueAt: sql`CASE id ${sql.join(branches, sql` `)} END`, isLeased: false })
    .where(buildInCondition('id', rowIds))
    .where(buildKeyCondition(['id', 'dueAt'], leases))
    .execute();
}
