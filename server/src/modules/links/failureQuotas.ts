import type { CardCredentials } from '@balam/contract/children';
import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../../infrastructure/database/connection.ts';
import { ApiError, createRetryError } from '../../infrastructure/http/errors.ts';
import { getQuotaBalance, type Quota } from '../../infrastructure/quotas/quotas.ts';
import { CARD_NOT_FOUND } from './errors.ts';

const DAILY_FAILURE_LIMIT_PER_PHONE = 5;
const DAILY_FAILURE_LIMIT_PER_CARD = 10;

/** A repeated card number and birth date are no new guess, so they count once. */
export function listFailureQuotas(
  phone: string,
  { cardNumber, birthDate }: CardCredentials,
): Quota[] {
  const options = { windowMs: millisecondsInDay, usageKey: `${cardNumber}:${birthDate}` };
  return [
    { key: `link-phone:${phone}`, limit: DAILY_FAILURE_LIMIT_PER_PHONE, ...options },
    { key: `link-card:${cardNumber}`, limit: DAILY_FAILURE_LIMIT_PER_CARD, ...options },
  ];
}

/** Creates `CARD_NOT_FOUND` with the attempts that are left, and the wait when there are none. */
export async function createCardNotFoundError(
  database: Database,
  failureQuotas: Quota[],
  now: Date,
): Promise<ApiError> {
  const { remainingCount, retryAt } = await getQuotaBalance(database, failureQuotas, now);
  const details = { remainingAttempts: remainingCount };
  return retryAt
    ? createRetryError(CARD_NOT_FOUND, retryAt, now, details)
    : new ApiError(CARD_NOT_FOUND, details);
}
