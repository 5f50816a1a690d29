import type { Database } from '../database/connection.ts';
import type { DatabaseTransaction } from '../database/transaction.ts';
import { hashText } from '../hash.ts';
import { createRetryError, RATE_LIMITED } from '../http/errors.ts';
import {
  listQuotaStates,
  lockQuotaStates,
  saveQuotaStates,
  type Quota,
  type QuotaState,
  type Usage,
} from './queries.ts';

export { deleteExpiredQuotas, type Quota } from './queries.ts';

interface QuotaBalance {
  /** How many more usages every quota allows. */
  remainingCount: number;
  /** When the next usage is allowed; null while `remainingCount` is above 0. */
  retryAt: Date | null;
}

function hashUsageKey({ usageKey }: Quota): string | undefined {
  return usageKey && hashText(usageKey).toString('base64url');
}

function findKeyedUsage(state: QuotaState): Usage | undefined {
  const keyHash = hashUsageKey(state);
  return keyHash ? state.usages.find((usage) => usage.keyHash === keyHash) : undefined;
}

/** Returns when the last of the exhausted quotas allows a usage, or null when none is exhausted. */
function calculateRetryTime(states: QuotaState[]): Date | null {
  const retryTimes = states
    .filter(({ usages, limit }) => usages.length >= limit)
    .map(({ usages, windowMs }) => Math.min(...usages.map(({ time }) => time)) + windowMs);
  return retryTimes.length > 0 ? new Date(Math.max(...retryTimes)) : null;
}

/** Records one reservation of each quota at `now`, or throws `RATE_LIMITED`. */
export async function reserveQuotas(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  now: Date,
): Promise<void> {
  const states = await lockQuotaStates(transaction, quotas, now);
  const retryAt = calculateRetryTime(states.filter((state) => !findKeyedUsage(state)));
  if (retryAt) throw createRetryError(RATE_LIMITED, retryAt, now);

  for (const state of states) {
    const usage = findKeyedUsage(state);
    if (usage) {
      usage.reservationCount++;
    } else {
      state.usages.push({ time: now.getTime(), reservationCount: 1, keyHash: hashUsageKey(state) });
    }
  }
  await saveQuotaStates(transaction, states);
}

/** Removes the reservations that `reserveQuotas` recorded at `reservedAt`. */
export async function releaseQuotas(
  transaction: DatabaseTransaction,
  quotas: Quota[],
  reservedAt: Date,
): Promise<void> {
  const states = await lockQuotaStates(transaction, quotas, reservedAt);
  for (const state of states) {
    const usage = state.usageKey
      ? findKeyedUsage(state)
      : state.usages.find(({ time }) => time === reservedAt.getTime());
    if (usage) usage.reservationCount--;
    state.usages = state.usages.filter(({ reservationCount }) => reservationCount > 0);
  }
  await saveQuotaStates(transaction, states);
}

export async function getQuotaBalance(
  database: Database,
  quotas: Quota[],
  now: Date,
): Promise<QuotaBalance> {
  const states = await listQuotaStates(database, quotas, now);
  return {
    remainingCount: Math.min(...states.map(({ limit, usages }) => limit - usages.length)),
    retryAt: calculateRetryTime(states),
  };
}
