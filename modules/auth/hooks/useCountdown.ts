import { useClockValue } from '@/common/hooks/useClockValue';
import { formatCountdown } from '../utils/countdown';

/** Returns the running time until the epoch time `deadline`; empty without one or after it. */
export function useCountdown(deadline = 0): string {
  return useClockValue((now) => formatCountdown(deadline, now));
}
