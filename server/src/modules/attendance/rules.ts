import {
  isRecordMissingBefore,
  type AttendanceDay,
  type AttendanceEvent,
} from '@balam/contract/attendance';
import { differenceInMinutes } from 'date-fns';
import { sortBy } from 'es-toolkit';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import {
  formatInstant,
  getLocalInstant,
  type InstantRange,
} from '../../infrastructure/schoolTime.ts';
import type { LessonHours } from '../diary/queries.ts';
import { getEpochMinute, type EventRow } from './eventQueries.ts';

const MIN_EARLY_EXIT_MINUTES = 15;

/** What is stored about one child and date. */
export interface DayRecords {
  date: string;
  timeZone: string;
  eventRows: EventRow[];
  lessonHours?: LessonHours;
  marks: Tables['attendanceMarks']['mark'][];
}

/** Sorts one day's events. Of an entry and an exit at one instant, the exit is first for a child who was in. */
export function sortEventRows(rows: EventRow[]): EventRow[] {
  const sortedRows: EventRow[] = [];
  for (const row of sortBy(rows, ['occurredAt', 'direction'])) {
    const isTie = sortedRows.at(-1)?.occurredAt.getTime() === row.occurredAt.getTime();
    if (isTie && sortedRows.at(-2)?.direction === 'in') sortedRows.splice(-1, 0, row);
    else sortedRows.push(row);
  }
  return sortedRows;
}

/** Sums the closed intervals; null when none was closed, one is still open or a record is missing. */
function calculateDurationMinutes(events: AttendanceEvent[]): number | null {
  if (events.some((_, index) => isRecordMissingBefore(events, index))) return null;

  let durationMinutes: number | null = null;
  let entryMinute: number | null = null;
  for (const { direction, at } of events) {
    if (direction === 'in') {
      entryMinute ??= getEpochMinute(at);
    } else if (entryMinute !== null) {
      durationMinutes = (durationMinutes ?? 0) + getEpochMinute(at) - entryMinute;
      entryMinute = null;
    }
  }
  return entryMinute === null ? durationMinutes : null;
}

export function getLessonRange({ date, start, end }: LessonHours, timeZone: string): InstantRange {
  return {
    start: getLocalInstant(date, start, timeZone),
    end: getLocalInstant(date, end, timeZone),
  };
}

export function calculateLateMinutes(firstRow?: EventRow, lessons?: InstantRange): number | null {
  if (firstRow?.direction !== 'in' || !lessons) return null;
  const minutes = differenceInMinutes(firstRow.occurredAt, lessons.start);
  return minutes > 0 ? minutes : null;
}

/** Until data is known through the lessons' end, the child can still have come back. */
function calculateEarlyExitMinutes(
  lastRow: EventRow | undefined,
  lessons: InstantRange | undefined,
  knownThrough: Date,
): number | null {
  if (lastRow?.direction !== 'out' || !lessons || knownThrough < lessons.end) return null;
  const minutes = differenceInMinutes(lessons.end, lastRow.occurredAt);
  return minutes >= MIN_EARLY_EXIT_MINUTES ? minutes : null;
}

function getDayStatus({ eventRows, lessonHours, marks }: DayRecords): AttendanceDay['status'] {
  if (eventRows.length > 0) return 'attended';
  if (marks.includes('plannedAbsence')) return 'plannedAbsence';
  if (!lessonHours) return 'noLessons';
  return marks.includes('missed') ? 'missed' : 'unknown';
}

export function buildAttendanceDay(records: DayRecords, knownThrough: Date): AttendanceDay {
  const { date, timeZone, lessonHours } = records;
  const lessons = lessonHours && getLessonRange(lessonHours, timeZone);
  const rows = sortEventRows(records.eventRows);
  const events = rows.map(({ direction, occurredAt, formerTimeZone, gate }) => ({
    direction,
    at: formatInstant(occurredAt, formerTimeZone ?? timeZone),
    gate,
  }));
  return {
    date,
    status: getDayStatus(records),
    lessonsStartAt: lessons ? formatInstant(lessons.start, timeZone) : null,
    lessonsEndAt: lessons ? formatInstant(lessons.end, timeZone) : null,
    firstEntryAt: events.find((event) => event.direction === 'in')?.at ?? null,
    lastExitAt: events.findLast((event) => event.direction === 'out')?.at ?? null,
    lastDirection: events.at(-1)?.direction ?? null,
    durationMinutes: calculateDurationMinutes(events),
    lateMinutes: calculateLateMinutes(rows[0], lessons),
    earlyExitMinutes: calculateEarlyExitMinutes(rows.at(-1), lessons, knownThrough),
    events,
  };
}
