import type { AttendanceDay } from '@balam/contract/attendance';
import type { Child } from '@balam/contract/children';
import { useClockValue } from '@/common/hooks/useClockValue';
import { getPresenceStatus, type PresenceStatus } from '../utils/presence';

export interface FetchedDay {
  child: Child;
  day: AttendanceDay;
  /** The epoch time at which `day` arrived from the server. */
  fetchedAt: number;
}

export function usePresenceStatus({ child, day, fetchedAt }: FetchedDay): PresenceStatus {
  return useClockValue((now) =>
    getPresenceStatus(day, { now, fetchedAt, utcOffsetMinutes: child.schoolUtcOffsetMinutes }),
  );
}
