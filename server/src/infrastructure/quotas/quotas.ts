import { lockOrInsertRows, upsertRows } from '../database/bulkWrite.ts';
import { buildInCondition } from '../database/conditions.ts';
import type { Database } from '../database/connection.ts';
import type { DatabaseTransaction } from '../database/transaction.ts';
import { hashText } from '../hash.ts';
import { createRetryError, RATE_LIMITED } from '../http/errors.ts';

/** A sliding-window limit that holds across instances. Only the hash of `key` is stored. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

/** Locks the quotas' rows and replaces the epoch times of each one's usages within its window. */
async function updateUsageTimes(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  now: Date,
  getNewTimes: (usageTimes: number[], quota: Quota) => number[],
): Promise<void> {
  const keyHashes = quotas.map((quota) => hashText(quota.key));
  await lockOrInsertRows(
    transaction,
    'quotas',
    'keyHash',
    keyHashes.map((keyHash) => ({ keyHash, usageTimesJson: '[]', expiresAt: now })),
  );
  const storedRows = await transaction
    .selectFrom('quotas')
    .selectAll()
    .where(buildInCondition('keyHash', keyHashes))
    .execute();

  const rows = quotas.map((quota) => {
    const keyHash = hashText(quota.key);
    const storedJson =
      storedRows.find((row) => row.keyHash.equals(keyHash))?.usageTimesJson ?? '[]';
    const storedTimes = JSON.parse(storedJson) as number[];
    const newTimes = getNewTimes(
      storedTimes.filter((time) => time + quota.windowMs > now.getTime()),
      quota,
    );
    return {
      keyHash,
      usageTimesJson: JSON.stringify(newTimes),
      expiresAt: new Date(Math.max(0, ...newTimes) + quota.windowMs),
    };
  });
  await upsertRows(transaction, 'quotas', rows, ['usageTimesJson', 'expiresAt']);
}

/** Records one usage of each quota at `now`, or throws `RATE_LIMITED`. */
export function reserveQuotas(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  now: Date,
): Promise<void> {
  return updateUsageTimes(transaction, quotas, now, (usageTimes, { limit, windowMs }) => {
    if (usageTimes.length >= limit) {
      throw createRetryError(RATE_LIMITED, new Date(Math.min(...usageTimes) + windowMs), now);
    }
    return [...usageTimes, now.getTime()];
  });
}

/** Removes the usages that `reserveQuotas` recorded at `reservedAt`. */
export function releaseQuotas(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  reservedAt: Date,
): Promise<void> {
  return updateUsageTimes(transaction, quotas, reservedAt, (usageTimes) => {
    const releasedIndex = usageTimes.indexOf(reservedAt.getTime());
    return usageTimes.filter((_, index) => index !== releasedIndex);
  });
}

export async function deleteExpiredQuotas(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('quotas').where('expiresAt', '<=', now).execute();
}
