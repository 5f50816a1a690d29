import type { AttendanceDay, AttendanceEvent, AttendanceMonth } from '@balam/contract/attendance';
import { getDatePart, getTimePart } from '@balam/contract/wallClock';
import { millisecondsInMinute } from 'date-fns/constants';
import { groupBy } from 'es-toolkit';
import { listMonthDates } from '../../infrastructure/schoolTime.ts';

export function getEpochMinute(instant: Date | string): number {
  return Math.floor(new Date(instant).getTime() / millisecondsInMinute);
}

/** Sums the closed intervals; null when none was closed or one is still open. */
function calculateDurationMinutes(events: AttendanceEvent[]): number | null {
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

/** `events` are those of `date`, in ascending order. */
export function buildAttendanceDay(date: string, events: AttendanceEvent[]): AttendanceDay {
  return {
    date,
    firstEntryAt: events.find((event) => event.direction === 'in')?.at ?? null,
    lastExitAt: events.findLast((event) => event.direction === 'out')?.at ?? null,
    lastDirection: events.at(-1)?.direction ?? null,
    durationMinutes: calculateDurationMinutes(events),
    events,
  };
}

function findLowerMedianEntryTime(days: AttendanceDay[]): string | null {
  const entryTimes = days
    .flatMap(({ firstEntryAt }) => (firstEntryAt ? [getTimePart(firstEntryAt)] : []))
    .sort();
  return entryTimes[Math.floor((entryTimes.length - 1) / 2)] ?? null;
}

export function buildAttendanceMonth(month: string, events: AttendanceEvent[]): AttendanceMonth {
  const eventsByDate = groupBy(events, (event) => getDatePart(event.at));
  const days = listMonthDates(month).map((date) =>
    buildAttendanceDay(date, eventsByDate[date] ?? []),
  );
  return {
    month,
    days,
    attendedDayCount: days.filter((day) => day.events.length > 0).length,
    medianEntryTime: findLowerMedianEntryTime(days),
  };
}
