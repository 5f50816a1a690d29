import type { AttendanceDay } from '@balam/contract/attendance';
import type { DateRange } from '@balam/contract/dateRange';
import { groupIntoMap } from '@balam/contract/grouping';
import { shiftDate } from '@balam/contract/wallClock';
import { ReadCoalescer } from '../../infrastructure/coalescer.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { listLessonHours } from '../diary/queries.ts';
import { listEventRows, type EventRow } from './eventQueries.ts';
import { listMarks } from './marks.ts';
import { buildAttendanceDay, type DayRecords } from './rules.ts';

export interface SchoolChild {
  id: string;
  timeZone: string;
  syncedThrough: Date | null;
}

export type GetAttendanceDay = (child: SchoolChild, date: string) => AttendanceDay;

type GetDayRecords = (child: SchoolChild, date: string) => DayRecords;

/** A transaction has its own, because it must see its own writes. */
const coalescersByDatabase = new WeakMap<Database, ReadCoalescer<SchoolChild[], GetDayRecords>>();

export function getDayKey({ childId, date }: { childId: string; date: string }): string {
  return `${date} ${childId}`;
}

/** Reads the events of `children` in `range`, and returns a function that lists any of those days'. */
export async function loadEventRows(
  database: Database,
  children: SchoolChild[],
  range: DateRange,
): Promise<(childId: string, date: string) => EventRow[]> {
  const timeZonesByChild = new Map(children.map(({ id, timeZone }) => [id, timeZone]));
  // A UTC day on each side covers the range in every time zone.
  const rows = await listEventRows(database, [...timeZonesByChild.keys()], {
    start: new Date(shiftDate(range.from, -1)),
    end: new Date(shiftDate(range.to, 2)),
  });
  const rowsByDay = groupIntoMap(rows, ({ childId, occurredAt, formerTimeZone }) => {
    const timeZone = formerTimeZone ?? (timeZonesByChild.get(childId) as string);
    return getDayKey({ childId, date: getLocalDate(occurredAt, timeZone) });
  });
  return (childId, date) => rowsByDay.get(getDayKey({ childId, date })) ?? [];
}

async function loadDayRecords(
  database: Database,
  children: SchoolChild[],
  range: DateRange,
): Promise<GetDayRecords> {
  const childIds = children.map(({ id }) => id);
  const [listDayRows, lessonHours, marks] = await Promise.all([
    loadEventRows(database, children, range),
    listLessonHours(database, childIds, range),
    listMarks(database, childIds, range),
  ]);
  const lessonHoursByDay = groupIntoMap(lessonHours, getDayKey);
  const marksByDay = groupIntoMap(marks, getDayKey);

  return (child, date) => {
    const key = getDayKey({ childId: child.id, date });
    const dayRows = listDayRows(child.id, date);
    return {
      date,
      timeZone: dayRows[0]?.formerTimeZone ?? child.timeZone,
      eventRows: dayRows,
      lessonHours: lessonHoursByDay.get(key)?.[0],
      marks: marksByDay.get(key)?.map(({ mark }) => mark) ?? [],
    };
  };
}

/** Reads the records of `children` in `range`, and returns a function that builds any of those days. */
export async function loadAttendanceDays(
  database: Database,
  children: SchoolChild[],
  range: DateRange,
  now: Date,
): Promise<GetAttendanceDay> {
  const coalescer = coalescersByDatabase.get(database) ?? new ReadCoalescer();
  coalescersByDatabase.set(database, coalescer);
  const getRecords = await coalescer.readTogether(`${range.from} ${range.to}`, children, (groups) =>
    loadDayRecords(database, groups.flat(), range),
  );
  return (child, date) => buildAttendanceDay(getRecords(child, date), child.syncedThrough ?? now);
}
