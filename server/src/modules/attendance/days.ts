import type { AttendanceDay } from '@balam/contract/attendance';
import type { DateRange } from '@balam/contract/dateRange';
import { shiftDate } from '@balam/contract/wallClock';
import { groupBy } from 'es-toolkit';
import type { Database } from '../../infrastructure/database/connection.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { listLessonHours } from '../diary/queries.ts';
import { listEventRows } from './eventQueries.ts';
import { listMarks } from './marks.ts';
import { buildAttendanceDay } from './rules.ts';

export interface SchoolChild {
  id: string;
  timeZone: string;
  syncedThrough: Date | null;
}

export type GetAttendanceDay = (child: SchoolChild, date: string) => AttendanceDay;

export function getDayKey({ childId, date }: { childId: string; date: string }): string {
  return `${date} ${childId}`;
}

/** Reads the records of `children` in `range`, and returns a function that builds any of those days. */
export async function loadAttendanceDays(
  database: Database,
  children: SchoolChild[],
  range: DateRange,
  now: Date,
): Promise<GetAttendanceDay> {
  const timeZonesByChild = new Map(children.map(({ id, timeZone }) => [id, timeZone]));
  const childIds = [...timeZonesByChild.keys()];
  // A UTC day on each side covers the range in every time zone.
  const instants = {
    start: new Date(shiftDate(range.from, -1)),
    end: new Date(shiftDate(range.to, 2)),
  };
  const [eventRows, lessonHours, marks] = await Promise.all([
    listEventRows(database, childIds, instants),
    listLessonHours(database, childIds, range),
    listMarks(database, childIds, range),
  ]);

  const eventRowsByDay = groupBy(eventRows, ({ childId, occurredAt, formerTimeZone }) => {
    const timeZone = formerTimeZone ?? (timeZonesByChild.get(childId) as string);
    return getDayKey({ childId, date: getLocalDate(occurredAt, timeZone) });
  });
  const lessonHoursByDay = groupBy(lessonHours, getDayKey);
  const marksByDay = groupBy(marks, getDayKey);

  return (child, date) => {
    const key = getDayKey({ childId: child.id, date });
    const dayRows = eventRowsByDay[key] ?? [];
    const records = {
      date,
      timeZone: dayRows[0]?.formerTimeZone ?? child.timeZone,
      eventRows: dayRows,
      lessonHours: lessonHoursByDay[key]?.[0],
      marks: marksByDay[key]?.map(({ mark }) => mark) ?? [],
    };
    return buildAttendanceDay(records, child.syncedThrough ?? now);
  };
}
