import type { FeedResult } from '@balam/contract/feed';
import type { ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { describeViolations, validateInput } from '../validation.ts';
import type { FeedStream, RecordOutcome } from './stream.ts';

async function commitRecords(
  { database, clock, logger, events }: ServerContext,
  stream: FeedStream,
  records: unknown[],
): Promise<RecordOutcome[]> {
  if (records.length === 0) return [];

  const outcomes = await runTransaction(database, (transaction) =>
    stream.ingestRecords(records, { transaction, logger, now: clock.getNow() }),
  );
  events.emit('feedBatchCommitted');
  return outcomes;
}

/** Validates each input alone and commits the valid ones in one transaction. */
export async function ingestBatch(
  context: ServerContext,
  stream: FeedStream,
  inputs: unknown[],
): Promise<FeedResult> {
  const validations = inputs.map((input) => validateInput(stream.recordSchema, input, 'record'));
  const records = validations.filter((validation) => validation.isValid).map(({ value }) => value);
  const recordOutcomes = await commitRecords(context, stream, records);

  const result: FeedResult = { acceptedCount: 0, duplicateCount: 0, rejections: [] };
  for (const [index, validation] of validations.entries()) {
    const outcome: RecordOutcome | undefined = validation.isValid
      ? recordOutcomes.shift()
      : { code: 'INVALID_RECORD', violations: validation.violations };

    if (outcome === undefined) {
      throw new Error(`Stream ${stream.name} returned no outcome for index ${index}`);
    } else if (outcome === 'accepted') {
      result.acceptedCount++;
    } else if (outcome === 'duplicate') {
      result.duplicateCount++;
    } else {
      const { code, violations } = outcome;
      result.rejections.push({ index, code, message: describeViolations(violations) });
      // The value is omitted because it can be a card number or a phone.
      const { field, requirement } = violations[0] ?? {};
      context.logger.warn(
        { stream: stream.name, index, code, field, requirement },
        'Feed record rejected',
      );
    }
  }
  return result;
}
