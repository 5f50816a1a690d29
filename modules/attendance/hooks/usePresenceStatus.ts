import type { AttendanceDay } from '@balam/contract/attendance';
import type { Child } from '@balam/contract/children';
import { useClockValue } from '@/common/hooks/useClockValue';
import { getPresenceStatus, type PresenceStatus } from '../utils/presence';

/** `fetchedAt` is the epoch time at which `day` arrived from the server. */
export function usePresenceStatus(
  child: Child,
  day: AttendanceDay | undefined,
  fetchedAt: number,
): PresenceStatus {
  return useClockValue((now) =>
    day
      ? getPresenceStatus(day, { now, fetchedAt, utcOffsetMinutes: child.schoolUtcOffsetMinutes })
      : 'unknown',
  );
}
