import type { AttendanceDay, AttendanceMonth } from '@balam/contract/attendance';
import { listDates } from '@balam/contract/dateRange';
import { getTimePart } from '@balam/contract/wallClock';
import type { ServerContext } from '../../infrastructure/context.ts';
import { formatInstant, getLocalMonth, getMonthDates } from '../../infrastructure/schoolTime.ts';
import type { LinkedChild } from '../children/access.ts';
import { loadAttendanceDays } from './days.ts';

function findLowerMedianEntryTime(days: AttendanceDay[]): string | null {
  const entryTimes = days
    .flatMap(({ firstEntryAt }) => (firstEntryAt ? [getTimePart(firstEntryAt)] : []))
    .sort();
  return entryTimes[Math.floor((entryTimes.length - 1) / 2)] ?? null;
}

export async function getAttendanceMonth(
  { database, clock }: ServerContext,
  child: LinkedChild,
  month = getLocalMonth(clock.getNow(), child.timeZone),
): Promise<AttendanceMonth> {
  const range = getMonthDates(month);
  const getDay = await loadAttendanceDays(database, [child], range, clock.getNow());
  const days = listDates(range).map((date) => getDay(child, date));
  return {
    month,
    days,
    syncedThrough: child.syncedThrough && formatInstant(child.syncedThrough, child.timeZone),
    attendedDayCount: days.filter((day) => day.status === 'attended').length,
    missedDayCount: days.filter((day) => day.status === 'missed').length,
    lateDayCount: days.filter((day) => day.lateMinutes !== null).length,
    medianEntryTime: findLowerMedianEntryTime(days),
  };
}
