import type { DateRange } from '@balam/contract/dateRange';
import { getDatePart, shiftDate } from '@balam/contract/wallClock';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the date of `instant` on the phone's clock as `YYYY-MM-DD`. */
export function formatIsoDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns ISO text whose date and time parts are the wall clock at `utcOffsetMinutes`. */
export function getWallClock(epochMs: number, utcOffsetMinutes: number): string {
  return addMinutes(epochMs, utcOffsetMinutes).toISOString();
}

export function getDateAtOffset(epochMs: number, utcOffsetMinutes: number): string {
  return getDatePart(getWallClock(epochMs, utcOffsetMinutes));
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns Monday to Sunday of the week of `date`. */
export function getWeekRange(date: string): DateRange {
  const from = shiftDate(date, 1 - getISODay(parseISO(date)));
  return { from, to: shiftDate(from, 6) };
}
