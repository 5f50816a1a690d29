import { deleteInBatches } from '../database/batchedDeletion.ts';
import { lockOrInsertRows, upsertRows } from '../database/bulkWrite.ts';
import { buildInCondition } from '../database/conditions.ts';
import type { Database } from '../database/connection.ts';
import type { DatabaseTransaction } from '../database/transaction.ts';
import { hashText } from '../hash.ts';

/** A sliding-window limit that holds across instances. `key` and `usageKey` are stored as hashes. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
  /** Reservations with one `usageKey` count as one usage. */
  usageKey?: string;
}

export interface Usage {
  /** The epoch time of its first reservation. */
  time: number;
  reservationCount: number;
  keyHash?: string;
}

export interface QuotaState extends Quota {
  /** The usages within the window. */
  usages: Usage[];
}

/** Version 1.0.0 stored a usage as its time alone. */
function parseUsages(json: string): Usage[] {
  return (JSON.parse(json) as (Usage | number)[]).map((usage) =>
    typeof usage === 'number' ? { time: usage, reservationCount: 1 } : usage,
  );
}

export async function listQuotaStates(
  database: Database,
  quotas: Quota[],
  now: Date,
): Promise<QuotaState[]> {
  const keyHashes = quotas.map((quota) => hashText(quota.key));
  const rows = await database
    .selectFrom('quotas')
    .selectAll()
    .where(buildInCondition('keyHash', keyHashes))
    .execute();

  return quotas.map((quota) => {
    const row = rows.find(({ keyHash }) => keyHash.equals(hashText(quota.key)));
    const usages = parseUsages(row?.usageTimesJson ?? '[]');
    return { ...quota, usages: usages.filter(({ time }) => time + quota.windowMs > now.getTime()) };
  });
}

export async function lockQuotaStates(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  now: Date,
): Promise<QuotaState[]> {
  await lockOrInsertRows(
    transaction,
    'quotas',
    'keyHash',
    quotas.map(({ key }) => ({ keyHash: hashText(key), usageTimesJson: '[]', expiresAt: now })),
  );
  return listQuotaStates(transaction, quotas, now);
}

export function saveQuotaStates(
  transaction: DatabaseTransaction,
  states: QuotaState[],
): Promise<void> {
  const rows = states.map(({ key, usages, windowMs }) => ({
    keyHash: hashText(key),
    usageTimesJson: JSON.stringify(usages),
    expiresAt: new Date(Math.max(0, ...usages.map(({ time }) => time)) + windowMs),
  }));
  return upsertRows(transaction, 'quotas', rows, ['usageTimesJson', 'expiresAt']);
}

export function deleteExpiredQuotas(database: Database, now: Date): Promise<void> {
  return deleteInBatches(
    database.deleteFrom('quotas').where('expiresAt', '<=', now).orderBy('expiresAt'),
  );
}
