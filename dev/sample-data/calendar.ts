import { shiftDate } from '@balam/contract/wallClock';
import { lightFormat, parseISO, startOfISOWeek } from 'date-fns';

/** Returns the instant of `HH:mm` on `date` at the sample school. */
export function buildSchoolInstant(date: string, time: string): string {
  return `${date}T${time}:00+03:00`;
}

/** Returns Monday to Saturday of the week `weekOffset` weeks after the week of `today`. */
export function listSchoolDates(today: string, weekOffset: number): string[] {
  const monday = lightFormat(startOfISOWeek(parseISO(today)), 'yyyy-MM-dd');
  return [0, 1, 2, 3, 4, 5].map((dayIndex) => shiftDate(monday, weekOffset * 7 + dayIndex));
}
