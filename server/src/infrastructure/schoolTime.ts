import { getDatePart, getMonthPart } from '@balam/contract/wallClock';
import { tz, tzOffset } from '@date-fns/tz';
import { addDays, addMinutes, addMonths, getDaysInMonth, parseISO } from 'date-fns';
import { LRUCache } from 'lru-cache';

/** `start` is inclusive and `end` exclusive. */
export interface InstantRange {
  start: Date;
  end: Date;
}

// Looking an offset up through Intl is slow, and offsets change only on quarter hours.
const OFFSET_PERIOD_MS = 15 * 60_000;
const offsetsByPeriod = new LRUCache<string, number>({ max: 20_000 });
const rangesByDay = new LRUCache<string, InstantRange>({ max: 1000 });

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(instant.getTime() / OFFSET_PERIOD_MS)}`;
  const offsetMinutes = offsetsByPeriod.get(key) ?? Math.trunc(tzOffset(timeZone, instant));
  offsetsByPeriod.set(key, offsetMinutes);
  return offsetMinutes;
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
  return getDatePart(formatInstant(instant, timeZone));
}

export function getLocalMonth(instant: Date, timeZone: string): string {
  return getMonthPart(formatInstant(instant, timeZone));
}

export function getDayRange(date: string, timeZone: string): InstantRange {
  const key = `${timeZone} ${date}`;
  let range = rangesByDay.get(key);
  if (!range) {
    const start = parseISO(date, { in: tz(timeZone) });
    range = { start: new Date(start), end: new Date(addDays(start, 1)) };
    rangesByDay.set(key, range);
  }
  return range;
}

export function getMonthRange(month: string, timeZone: string): InstantRange {
  const start = parseISO(month, { in: tz(timeZone) });
  return { start: new Date(start), end: new Date(addMonths(start, 1)) };
}

export function listMonthDates(month: string): string[] {
  const dayCount = getDaysInMonth(parseISO(month));
  return Array.from({ length: dayCount }, (_, index) => `${month}-${padNumber(index + 1)}`);
}
