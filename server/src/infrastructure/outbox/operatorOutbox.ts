import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context.ts';
import { buildInCondition } from '../database/conditions.ts';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables/index.ts';
import { calculateRetryTime, type BackoffPolicy } from './backoff.ts';
import type { OutboxConsumer } from './worker.ts';

type OperatorChannel = Tables['operatorOutbox']['channel'];

/** To be made again, a call resolves with the time of its next attempt, or with `retry` for a backoff. */
export type OperatorCall = (
  context: ServerContext,
  subjectId: string,
  attemptCount: number,
) => Promise<'done' | 'retry' | Date>;

const MAX_CONCURRENT_CALL_COUNT = 40;
/** Keeps the failing or hanging calls of one family from taking the slots of the others. */
export const MAX_CONCURRENT_CALLS_PER_CHILD = 4;
const BACKOFF: BackoffPolicy = { initialDelayMs: 2000, maxDelayMs: 120_000 };

const CHILD_ID_EXPRESSIONS: Record<OperatorChannel, RawBuilder<string>> = {
  bans: sql`subjectId`,
  payment: sql`COALESCE((SELECT childId FROM topUps WHERE topUps.id = subjectId), subjectId)`,
  booking: sql`COALESCE((SELECT childId FROM bookings WHERE bookings.id = subjectId), subjectId)`,
};

export const OPERATOR_CHANNELS = Object.keys(CHILD_ID_EXPRESSIONS);

/** Replaces the subject's queued call. The row gets a new id, so a call in flight cannot finish it. */
export async function enqueueOperatorCall(
  database: Database,
  channel: OperatorChannel,
  subjectId: string,
  dueAt: Date,
): Promise<void> {
  await database.replaceInto('operatorOutbox').values({ channel, subjectId, dueAt }).execute();
}

/** Creates a consumer that retries `callOperator` with backoff and no limit on attempts. */
export function createOperatorConsumer(
  channel: OperatorChannel,
  callOperator: OperatorCall,
): OutboxConsumer {
  async function deliverRow(
    context: ServerContext,
    subjectId: string,
    attemptCount: number,
  ): Promise<Date | null> {
    try {
      const result = await callOperator(context, subjectId, attemptCount);
      if (result === 'done') return null;
      if (result !== 'retry') return result;
    } catch (error) {
      context.logger.warn(
        { err: error, channel, subjectId, attemptCount },
        'Operator call failed and will be retried',
      );
    }
    return calculateRetryTime(BACKOFF, attemptCount, context.clock.getNow());
  }

  return {
    table: 'operatorOutbox',
    channel,
    maxConcurrency: MAX_CONCURRENT_CALL_COUNT,
    partition: {
      key: CHILD_ID_EXPRESSIONS[channel],
      maxConcurrency: MAX_CONCURRENT_CALLS_PER_CHILD,
    },
    wakesOnFeedCommit: false,
    async loadDeliveries(context, rowIds) {
      const rows = await context.database
        .selectFrom('operatorOutbox')
        .selectAll()
        .where(buildInCondition('id', rowIds))
        .execute();
      return new Map(
        rows.map((row) => [row.id, () => deliverRow(context, row.subjectId, row.attemptCount)]),
      );
    },
  };
}
