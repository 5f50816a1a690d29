import type { ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { createAbandonedError } from '../http/deadline.ts';
import type { FeedStream, RecordOutcome } from './stream.ts';

/** The valid records of one request. */
export interface Submission {
  records: unknown[];
  isAbandoned?: () => boolean;
}

/**
 * Applies `submissions` in order with one call of the stream, in one transaction, and returns the
 * outcomes of all their records.
 */
export async function commitSubmissions(
  { database, clock, logger, events }: ServerContext,
  stream: FeedStream,
  submissions: Submission[],
): Promise<RecordOutcome[]> {
  const records = submissions.flatMap((submission) => submission.records);
  const outcomes = await runTransaction(database, (transaction) => {
    // The wait for a connection can outlast a client.
    if (submissions.some(({ isAbandoned }) => isAbandoned?.())) throw createAbandonedError();
    return stream.ingestRecords(records, { transaction, logger, now: clock.getNow() });
  });
  events.emit('feedBatchCommitted');
  return outcomes;
}
