import { delay, randomInt } from 'es-toolkit';
import type { Transaction } from 'kysely';
import type { Database } from './connection.ts';
import type { Tables } from './tables/index.ts';

export type DatabaseTransaction = Transaction<Tables>;

const MAX_ATTEMPT_COUNT = 8;
const BASE_RETRY_DELAY_MS = 5;

// ER_DUP_ENTRY means that a concurrent writer inserted the key first; the retry reads its row.
const RETRYABLE_ERROR_CODES: unknown[] = ['ER_LOCK_DEADLOCK', 'ER_DUP_ENTRY'];

function isRetryableError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && RETRYABLE_ERROR_CODES.includes(error.code);
}

/** Runs `callback` in a transaction. It can run again, so it must have no other side effects. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction().execute(callback);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isRetryableError(error)) throw error;
      // The jitter keeps transactions that deadlocked together from retrying together.
      await delay(randomInt(BASE_RETRY_DELAY_MS * 2 ** attemptCount));
    }
  }
}
