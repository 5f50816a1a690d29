import { listDates, type DateRange } from '@balam/contract/dateRange';
import { getDatePart, getMonthPart, shiftDate } from '@balam/contract/wallClock';
import { tz, tzOffset } from '@date-fns/tz';
import { addMinutes, addMonths, getDaysInMonth, parseISO } from 'date-fns';
import { LRUCache } from 'lru-cache';

/** `start` is inclusive and `end` exclusive. */
export interface InstantRange {
  start: Date;
  end: Date;
}

interface ZonePeriod {
  offsetMinutes: number;
  date: string;
}

// Looking an offset up through Intl is slow, and offsets and dates change only on quarter hours.
const PERIOD_MS = 15 * 60_000;
const periodsByKey = new LRUCache<string, ZonePeriod>({ max: 20_000 });
const instantsByWallClock = new LRUCache<string, Date>({ max: 20_000 });

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function getZonePeriod(instant: Date, timeZone: string): ZonePeriod {
  const key = `${timeZone} ${Math.floor(instant.getTime() / PERIOD_MS)}`;
  let period = periodsByKey.get(key);
  if (!period) {
    const offsetMinutes = Math.trunc(tzOffset(timeZone, instant));
    period = { offsetMinutes, date: getDatePart(addMinutes(instant, offsetMinutes).toISOString()) };
    periodsByKey.set(key, period);
  }
  return period;
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return getZonePeriod(instant, timeZone).offsetMinutes;
}

/** Formats `instant` to the second with the offset of `timeZone`: `2025-03-04T07:58:00+03:00`. */
export function formatInstant(instant: Date, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  const wallClock = addMinutes(instant, offsetMinutes).toISOString().slice(0, 19);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.trunc(Math.abs(offsetMinutes) / 60);
  return `${wallClock}${sign}${padNumber(hours)}:${padNumber(Math.abs(offsetMinutes) % 60)}`;
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return getZonePeriod(instant, timeZone).date;
}

export function getLocalMonth(instant: Date, timeZone: string): string {
  return getMonthPart(getLocalDate(instant, timeZone));
}

/** Returns the instant at which the clocks of `timeZone` show the `HH:mm` `time` on `date`. */
export function getLocalInstant(date: string, time: string, timeZone: string): Date {
  const key = `${timeZone} ${date} ${time}`;
  let instant = instantsByWallClock.get(key);
  if (!instant) {
    instant = new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }));
    instantsByWallClock.set(key, instant);
  }
  return instant;
}

export function getDayRange(date: string, timeZone: string): InstantRange {
  return {
    start: getLocalInstant(date, '00:00', timeZone),
    end: getLocalInstant(shiftDate(date, 1), '00:00', timeZone),
  };
}

export function getMonthRange(month: string, timeZone: string): InstantRange {
  const start = parseISO(month, { in: tz(timeZone) });
  return { start: new Date(start), end: new Date(addMonths(start, 1)) };
}

export function getMonthDates(month: string): DateRange {
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(month))}` };
}

export function listMonthDates(month: string): string[] {
  return listDates(getMonthDates(month));
}
