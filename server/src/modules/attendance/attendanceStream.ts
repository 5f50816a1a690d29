import { attendanceRecordSchema, type AttendanceRecord } from '@balam/contract/attendance';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import {
  isTooFarInFuture,
  rejectFutureInstant,
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { lockChildren } from '../children/locking.ts';
import { notifyLinkedParents, type ChildEvent } from '../notifications/creation.ts';
import { listMatchingRows, type AttendanceRow } from './queries.ts';
import { getEpochMinute } from './rules.ts';

function buildRow({ childId, direction, at, gate }: AttendanceRecord): AttendanceRow {
  const occurredAt = new Date(at);
  return { childId, direction, gate, occurredAt, epochMinute: getEpochMinute(occurredAt) };
}

function buildChildEvent({ childId, direction, at }: AttendanceRecord): ChildEvent {
  return { childId, details: { type: direction === 'in' ? 'entry' : 'exit', at } };
}

function getMergeKey({ childId, epochMinute, direction }: AttendanceRow): string {
  return `${epochMinute} ${direction} ${childId}`;
}

/** Equal instants are ordered by gate, so that a merge does not depend on arrival order. */
function isLater(row: AttendanceRow, otherRow: AttendanceRow): boolean {
  const differenceMs = row.occurredAt.getTime() - otherRow.occurredAt.getTime();
  return differenceMs === 0 ? row.gate > otherRow.gate : differenceMs > 0;
}

async function ingestAttendanceEvents(
  records: AttendanceRecord[],
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome[]> {
  const knownChildIds = await lockChildren(
    transaction,
    records.map((record) => record.childId),
  );
  const storedRows = await listMatchingRows(transaction, records.map(buildRow));
  const storedRowsByKey = new Map(storedRows.map((row) => [getMergeKey(row), row]));
  const changedRowsByKey = new Map<string, AttendanceRow>();

  const outcomes = records.map((record): RecordOutcome => {
    if (isTooFarInFuture(record.at, now)) return rejectFutureInstant('at', record.at);
    if (!knownChildIds.has(record.childId)) {
      return rejectUnknownReference('childId', record.childId);
    }

    const row = buildRow(record);
    const key = getMergeKey(row);
    const currentRow = changedRowsByKey.get(key) ?? storedRowsByKey.get(key);
    if (!currentRow || isLater(row, currentRow)) changedRowsByKey.set(key, row);
    return currentRow ? 'duplicate' : 'accepted';
  });

  await upsertRows(
    transaction,
    'attendanceEvents',
    [...changedRowsByKey.values()],
    ['occurredAt', 'gate'],
  );
  const acceptedRecords = records.filter((_, index) => outcomes[index] === 'accepted');
  await notifyLinkedParents(transaction, acceptedRecords.map(buildChildEvent), now);
  return outcomes;
}

export const attendanceStream: FeedStream<AttendanceRecord> = {
  name: 'attendance',
  recordSchema: attendanceRecordSchema,
  ingestRecords: ingestAttendanceEvents,
};
