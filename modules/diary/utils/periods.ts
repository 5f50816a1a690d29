import type { DateRange } from '@balam/contract/dateRange';

/** Returns 1 September to 31 August around `today`. */
export function getSchoolYearRange(today: string): DateRange {
  const year = Number(today.slice(0, 4));
  const startYear = today < `${year}-09-01` ? year - 1 : year;
  return { from: `${startYear}-09-01`, to: `${startYear + 1}-08-31` };
}
