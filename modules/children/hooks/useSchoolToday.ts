import type { Child } from '@balam/contract/children';
import { useClockValue } from '@/common/hooks/useClockValue';
import { getDateAtOffset } from '@/common/utils/calendar';

/** Returns the date at the child's school; it changes at the school's midnight. */
export function useSchoolToday(child: Child): string {
  return useClockValue((now) => getDateAtOffset(now, child.schoolUtcOffsetMinutes));
}
