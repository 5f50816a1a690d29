import { z } from 'zod';
import { dateSchema } from './primitives.ts';
import { shiftDate } from './wallClock.ts';

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export function createDateRangeSchema(maxDayCount: number): z.ZodType<DateRange, DateRange> {
  return z.object({ from: dateSchema, to: dateSchema }).superRefine(({ from, to }, context) => {
    if (context.issues.length === 0 && (to < from || to >= shiftDate(from, maxDayCount))) {
      context.addIssue({
        code: 'custom',
        path: ['to'],
        input: to,
        message: `must end a range of 1 to ${maxDayCount} days`,
      });
    }
  });
}

export function listDates({ from, to }: DateRange): string[] {
  const dates: string[] = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}

/** Returns the shortest range that contains all of `dates`, which must not be empty. */
export function getEnclosingRange(dates: string[]): DateRange {
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
