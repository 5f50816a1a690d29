import type { DateRange } from '@balam/contract/diary';
import { shiftDate } from '@balam/contract/wallClock';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** Returns Monday to Sunday of the week `weekOffset` weeks after the week of `today`. */
export function getWeekRange(today: string, weekOffset: number): DateRange {
  const from = shiftDate(today, 1 - getISODay(parseISO(today)) + weekOffset * 7);
  return { from, to: shiftDate(from, 6) };
}

/** Returns 1 September to 31 August around `today`. */
export function getSchoolYearRange(today: string): DateRange {
  const year = Number(today.slice(0, 4));
  const startYear = today < `${year}-09-01` ? year - 1 : year;
  return { from: `${startYear}-09-01`, to: `${startYear + 1}-08-31` };
}
