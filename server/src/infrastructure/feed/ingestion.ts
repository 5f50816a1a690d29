import type { FeedResult } from '@balam/contract/feed';
import { MAX_FEED_RECORD_COUNT } from '@balam/contract/limits';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { describeViolations, validateInput, type ValidationResult } from '../validation.ts';
import type { FeedStream, RecordOutcome } from './stream.ts';

const SLOW_RECORDS_PER_TRANSACTION = 4;

const undeletedRecordSchema = z.object({
  deleted: z
    .literal(false, 'must be false or absent, because this stream deletes nothing')
    .nullish(),
});

function validateRecord(stream: FeedStream, input: unknown): ValidationResult<unknown> {
  if (!stream.acceptsDeletions) {
    const validation = validateInput(undeletedRecordSchema, input, 'record');
    if (!validation.isValid) return validation;
  }
  return validateInput(stream.recordSchema, input, 'record');
}

async function commitRecords(
  { database, clock, logger, events }: ServerContext,
  stream: FeedStream,
  records: unknown[],
): Promise<RecordOutcome[]> {
  const outcomes: RecordOutcome[] = [];
  const chunkSize = stream.isSlow ? SLOW_RECORDS_PER_TRANSACTION : MAX_FEED_RECORD_COUNT;
  for (const recordChunk of chunk(records, chunkSize)) {
    const chunkOutcomes = await runTransaction(database, (transaction) =>
      stream.ingestRecords(recordChunk, { transaction, logger, now: clock.getNow() }),
    );
    events.emit('feedBatchCommitted');
    outcomes.push(...chunkOutcomes);
  }
  return outcomes;
}

/** Validates each input alone and commits the valid ones. */
export async function ingestBatch(
  context: ServerContext,
  stream: FeedStream,
  inputs: unknown[],
): Promise<FeedResult> {
  const validations = inputs.map((input) => validateRecord(stream, input));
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
