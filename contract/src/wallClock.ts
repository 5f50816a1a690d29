// A response instant carries its school's offset, so its text already is the school's wall clock.

/** Returns the `YYYY-MM` part of an instant or a date. */
export function getMonthPart(isoText: string): string {
  return isoText.slice(0, 7);
}

/** Returns the `YYYY-MM-DD` part of an instant. */
export function getDatePart(instant: string): string {
  return instant.slice(0, 10);
}

/** Returns the `HH:mm` part of an instant; seconds are truncated. */
export function getTimePart(instant: string): string {
  return instant.slice(11, 16);
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function shiftDate(date: string, dayCount: number): string {
  const utcMidnight = new Date(date);
  utcMidnight.setUTCDate(utcMidnight.getUTCDate() + dayCount);
  return getDatePart(utcMidnight.toISOString());
}
