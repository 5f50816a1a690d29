import type { Database } from '../../database/connection.ts';
import type { DatabaseTransaction } from '../../database/transaction.ts';
import { upsertRows } from '../../database/bulkWrite.ts';
import { hashText } from '../../hash.ts';
import { createRetryError, RATE_LIMITED } from '../../http/errors.ts';

/** A sliding-window limit that holds across instances. Only the hash of `key` is stored. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

/** Locks the quota's row and returns the epoch times of its usages in the window, oldest first. */
async function lockUsageTimes(
  transaction: DatabaseTransaction,
  quota: Quota,
  now: Date,
): Promise<number[]> {
  const keyHash = hashText(quota.key);
  await upsertRows(
    transaction,
    'quotas',
    [{ keyHash, usageTimesJson: '[]', expiresAt: now }],
    ['keyHash'],
  );
  const { usageTimesJson } = await transaction
    .selectFrom('quotas')
    .select('usageTimesJson')
    .where('keyHash', '=', keyHash)
    .executeTakeFirstOrThrow();
  return (JSON.parse(usageTimesJson) as number[]).filter(
    (time) => time + quota.windowMs > now.getTime(),
  );
}

async function saveUsageTimes(
  transaction: DatabaseTransaction,
  quota: Quota,
  usageTimes: number[],
): Promise<void> {
  await transaction
    .updateTable('quotas')
    .set({
      usageTimesJson: JSON.stringify(usageTimes),
      expiresAt: new Date(Math.max(0, ...usageTimes) + quota.windowMs),
    })
    .where('keyHash', '=', hashText(quota.key))
    .execute();
}

/** Records one usage of each quota at `now`, or throws `RATE_LIMITED`. */
export async function reserveQuotas(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  now: Date,
): Promise<void> {
  for (const quota of quotas) {
    const usageTimes = await lockUsageTimes(transaction, quota, now);
    if (usageTimes.length >= quota.limit) {
      throw createRetryError(RATE_LIMITED, new Date(Math.min(...usageTimes) + quota.windowMs), now);
    }
    await saveUsageTimes(transaction, quota, [...usageTimes, now.getTime()]);
  }
}

/** Removes the usages that `reserveQuotas` recorded at `reservedAt`. */
export async function releaseQuotas(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  reservedAt: Date,
): Promise<void> {
  for (const quota of quotas) {
    const usageTimes = await lockUsageTimes(transaction, quota, reservedAt);
    const releasedIndex = usageTimes.indexOf(reservedAt.getTime());
    await saveUsageTimes(
      transaction,
      quota,
      usageTimes.filter((_, index) => index !== releasedIndex),
    );
  }
}

export async function deleteExpiredQuotas(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('quotas').where('expiresAt', '<=', now).execute();
}
