import { feedResultSchema, type FeedResult } from '@balam/contract/feed';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import type { Metrics } from '../metrics.ts';
import { describeViolations, validateInput, type ValidationResult } from '../validation.ts';
import { commitSubmissions } from './commit.ts';
import type { FeedStream, RecordOutcome } from './stream.ts';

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

/** Starts each series at 0, because Prometheus sees no increase in a series that starts at 1. */
export function initializeRecordCounts({ feedRecords }: Metrics, streams: FeedStream[]): void {
  const rejectionCodes = feedResultSchema.shape.rejections.element.shape.code.options;
  for (const { name } of streams) {
    for (const outcome of ['accepted', 'duplicate', ...rejectionCodes]) {
      feedRecords.inc({ stream: name, outcome }, 0);
    }
  }
}

function countRecords({ feedRecords }: Metrics, stream: string, result: FeedResult): void {
  feedRecords.inc({ stream, outcome: 'accepted' }, result.acceptedCount);
  feedRecords.inc({ stream, outcome: 'duplicate' }, result.duplicateCount);
  for (const { code } of result.rejections) feedRecords.inc({ stream, outcome: code });
}

/** Validates each input alone and commits the valid ones, by default in their own transaction. */
export async function ingestBatch(
  context: ServerContext,
  stream: FeedStream,
  inputs: unknown[],
  commitRecords = (records: unknown[]) => commitSubmissions(context, stream, [{ records }]),
): Promise<FeedResult> {
  const validations = inputs.map((input) => validateRecord(stream, input));
  const records = validations.filter((validation) => validation.isValid).map(({ value }) => value);
  const recordOutcomes = records.length > 0 ? await commitRecords(records) : [];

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
  countRecords(context.metrics, stream.name, result);
  return result;
}
