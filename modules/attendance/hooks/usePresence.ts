import type { AttendanceDay } from '@balam/contract/attendance';
import type { Child } from '@balam/contract/children';
import { useClockValue } from '@/common/hooks/useClockValue';
import { useFreshness, type DataFreshness } from '@/common/hooks/useFreshness';
import type { DataTimes } from '@/common/utils/freshness';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { getPresenceStatus, type PresenceStatus } from '../utils/presence';

/** A day with the times of the response that it came in. */
export interface FetchedDay extends DataTimes {
  day: AttendanceDay;
}

export interface Presence {
  day: AttendanceDay;
  status: PresenceStatus;
  freshness: DataFreshness;
}

export function usePresence(child: Child, { day, ...times }: FetchedDay): Presence {
  const today = useSchoolToday(child);
  const freshness = useFreshness(times, child.schoolUtcOffsetMinutes);
  const status = useClockValue((now) => getPresenceStatus(day, { now, today, freshness }));
  return { day, status, freshness };
}

/** Returns the child's day from the list of children, which is cached for the whole family. */
export function useListedDay({ today, syncedThrough }: Child): FetchedDay {
  return { day: today, syncedThrough, fetchedAt: useChildSelection().fetchedAt };
}
