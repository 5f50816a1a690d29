import type { AttendanceRecord } from '@balam/contract/attendance';
import type { RecordOutcome } from '../../infrastructure/feed/stream.ts';
import type { LessonHours } from '../diary/queries.ts';
import { getEpochMinute, type EventRow } from './eventQueries.ts';
import { sortEventRows } from './rules.ts';

export interface EventChange {
  row: EventRow;
  isDeletion: boolean;
}

/** One child's day while a batch of records is applied to it. */
export interface DayEdit {
  childId: string;
  date: string;
  timeZone: string;
  lessonHours?: LessonHours;
  storedRows: EventRow[];
  /** The events after the records so far. */
  rows: EventRow[];
  /** What the parents have to be told. */
  changes: EventChange[];
}

export function hasSameKey(
  row: EventRow,
  { epochMinute, direction }: Pick<EventRow, 'epochMinute' | 'direction'>,
): boolean {
  return row.epochMinute === epochMinute && row.direction === direction;
}

/** Equal instants are ordered by gate, so that a merge does not depend on arrival order. */
function isLater(row: EventRow, otherRow: EventRow): boolean {
  const differenceMs = row.occurredAt.getTime() - otherRow.occurredAt.getTime();
  return differenceMs === 0 ? row.gate > otherRow.gate : differenceMs > 0;
}

function getLastDirection({ rows }: DayEdit): EventRow['direction'] | undefined {
  return sortEventRows(rows).at(-1)?.direction;
}

/** A merged event is reported only when it changes where the child is. */
function mergeRow(day: DayEdit, currentRow: EventRow, { occurredAt, gate }: EventRow): void {
  const row = { ...currentRow, occurredAt, gate };
  const previousDirection = getLastDirection(day);
  day.rows = day.rows.with(day.rows.indexOf(currentRow), row);
  if (getLastDirection(day) !== previousDirection) day.changes.push({ row, isDeletion: false });
}

export function applyRecord(day: DayEdit, record: AttendanceRecord): RecordOutcome {
  const { childId, direction, at } = record;
  const key = { epochMinute: getEpochMinute(at), direction };
  const currentRow = day.rows.find((row) => hasSameKey(row, key));

  if (record.deleted) {
    if (!currentRow) return 'duplicate';
    day.rows = day.rows.filter((row) => row !== currentRow);
    day.changes.push({ row: currentRow, isDeletion: true });
    return 'accepted';
  }

  const row = {
    childId,
    occurredAt: new Date(at),
    gate: record.gate,
    formerTimeZone: null,
    ...key,
  };
  if (currentRow) {
    if (isLater(row, currentRow)) mergeRow(day, currentRow, row);
    return 'duplicate';
  }
  day.rows = [...day.rows, row];
  day.changes.push({ row, isDeletion: false });
  return 'accepted';
}
