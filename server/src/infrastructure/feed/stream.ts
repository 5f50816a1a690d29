import type { RejectionCode } from '@balam/contract/feed';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import type { Database } from '../database/connection.ts';
import type { DatabaseTransaction } from '../database/transaction.ts';
import type { Violation } from '../validation.ts';

export interface Rejection {
  code: RejectionCode;
  violations: Violation[];
}

export type RecordOutcome = 'accepted' | 'duplicate' | Rejection;

export interface FeedBatch {
  transaction: DatabaseTransaction;
  now: Date;
  logger: FastifyBaseLogger;
}

/** The handler of `POST /feed/<name>`. */
export interface FeedStream<FeedRecord = unknown> {
  name: string;
  recordSchema: z.ZodType<FeedRecord>;
  /** Without this, a record with `deleted: true` is rejected. */
  acceptsDeletions?: boolean;
  /**
   * Set where each record takes long. Its requests queue apart from live events, and commit a few
   * records at a time so that they hold locks only briefly.
   */
  isSlow?: boolean;
  /** Applies one or more valid records in array order and returns one outcome for each. */
  ingestRecords(records: FeedRecord[], batch: FeedBatch): Promise<RecordOutcome[]>;
  /**
   * Returns those of `records` that need a row which another transaction has locked. Set on a stream
   * with hundreds of requests a second, whose groups are too many to bisect.
   */
  findBlockedRecords?(records: FeedRecord[], database: Database): Promise<FeedRecord[]>;
}

export function rejectUnknownReference(field: string, value: string): Rejection {
  return {
    code: 'UNKNOWN_REFERENCE',
    violations: [{ field, requirement: 'must refer to a known record', value }],
  };
}

export function rejectConflict(violation: Violation): Rejection {
  return { code: 'CONFLICT', violations: [violation] };
}

export function isTooFarInFuture(instant: string, now: Date): boolean {
  return Date.parse(instant) - now.getTime() > millisecondsInDay;
}

export function rejectFutureInstant(field: string, value: string): Rejection {
  return {
    code: 'INVALID_RECORD',
    violations: [{ field, requirement: 'must be at most 24 hours in the future', value }],
  };
}
