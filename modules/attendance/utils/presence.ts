import type { AttendanceDay, AttendanceEvent } from '@balam/contract/attendance';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DataFreshness } from '@/common/hooks/useFreshness';
import type { Freshness } from '@/common/utils/freshness';

const MAX_ENTRY_AGE_MS = 10 * millisecondsInHour;
const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;
const DELAY_WARNING_MARGIN_MS = millisecondsInHour;

/**
 * `atSchool`, `left` and `noEntry` claim something about the present. The `last…` statuses only
 * restate the record, and `unknown` means that nothing is known of today.
 */
export type PresenceStatus =
  | 'atSchool'
  | 'left'
  | 'noEntry'
  | 'missed'
  | 'atHome'
  | 'delayed'
  | 'lastEntry'
  | 'lastExit'
  | 'lastNoEntry'
  | 'unknown';

interface PresenceTimes {
  now: number;
  today: string;
  freshness: Pick<DataFreshness, 'level' | 'knownDate'>;
}

function isNearLessons({ lessonsStartAt, lessonsEndAt }: AttendanceDay, now: number): boolean {
  if (!lessonsStartAt || !lessonsEndAt) return false;
  return (
    now >= Date.parse(lessonsStartAt) - DELAY_WARNING_MARGIN_MS &&
    now <= Date.parse(lessonsEndAt) + DELAY_WARNING_MARGIN_MS
  );
}

function getEventStatus(
  { direction, at }: AttendanceEvent,
  level: Freshness,
  now: number,
): PresenceStatus {
  const isCurrent = level === 'complete' || level === 'current';
  if (direction === 'out') return isCurrent ? 'left' : 'lastExit';

  const entryAgeMs = now - Date.parse(at);
  const isEntryRecent = entryAgeMs >= -MAX_CLOCK_SKEW_MS && entryAgeMs <= MAX_ENTRY_AGE_MS;
  return isCurrent && isEntryRecent ? 'atSchool' : 'lastEntry';
}

export function getPresenceStatus(
  day: AttendanceDay,
  { now, today, freshness: { level, knownDate } }: PresenceTimes,
): PresenceStatus {
  if (day.date < today) return 'unknown';
  if (day.status === 'plannedAbsence') return 'atHome';
  if (day.status === 'missed') return 'missed';
  if (level === 'delayed' && isNearLessons(day, now)) return 'delayed';

  const lastEvent = day.events.at(-1);
  if (lastEvent) return getEventStatus(lastEvent, level, now);
  if (level === 'complete') return 'noEntry';
  return knownDate < today ? 'unknown' : 'lastNoEntry';
}
