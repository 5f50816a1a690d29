import type { AttendanceDay } from '@balam/contract/attendance';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getDateAtOffset } from '@/common/utils/calendar';

const MAX_DATA_AGE_MS = 2 * millisecondsInMinute;
const MAX_ENTRY_AGE_MS = 10 * millisecondsInHour;
const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;

/**
 * `atSchool`, `left` and `noEntry` claim something about the present. The `last…` statuses only
 * restate the record, and `unknown` means that the record is of an earlier day.
 */
export type PresenceStatus =
  'atSchool' | 'left' | 'noEntry' | 'lastEntry' | 'lastExit' | 'lastNoEntry' | 'unknown';

interface PresenceTimes {
  now: number;
  fetchedAt: number;
  utcOffsetMinutes: number;
}

export function getPresenceStatus(
  day: AttendanceDay,
  { now, fetchedAt, utcOffsetMinutes }: PresenceTimes,
): PresenceStatus {
  if (day.date < getDateAtOffset(now, utcOffsetMinutes)) return 'unknown';

  // The absolute value covers a phone whose clock was set back after the fetch.
  const isFresh = Math.abs(now - fetchedAt) <= MAX_DATA_AGE_MS;
  const lastEvent = day.events.at(-1);
  if (!lastEvent) return isFresh ? 'noEntry' : 'lastNoEntry';
  if (lastEvent.direction === 'out') return isFresh ? 'left' : 'lastExit';

  const entryAgeMs = now - Date.parse(lastEvent.at);
  const isEntryCurrent = entryAgeMs >= -MAX_CLOCK_SKEW_MS && entryAgeMs <= MAX_ENTRY_AGE_MS;
  return isFresh && isEntryCurrent ? 'atSchool' : 'lastEntry';
}
