import { getDatePart, getTimePart } from '@balam/contract/wallClock';
import { getDateAtOffset, getWallClock } from '@/common/utils/calendar';
import {
  getFreshness,
  getKnownThrough,
  type DataTimes,
  type Freshness,
} from '@/common/utils/freshness';
import { useClockValue } from './useClockValue';
import { useFormatters } from './useFormatters';

export interface DataFreshness {
  level: Freshness;
  /** The school's date and `HH:mm` time up to which the data is known. */
  knownDate: string;
  knownTime: string;
  /** `knownTime`, after the date unless that is today. */
  knownThroughText: string;
}

export function useFreshness(times: DataTimes, utcOffsetMinutes: number): DataFreshness {
  const { formatDateTime } = useFormatters();
  const level = useClockValue((now) => getFreshness(times, now));
  const today = useClockValue((now) => getDateAtOffset(now, utcOffsetMinutes));
  const wallClock = getWallClock(getKnownThrough(times), utcOffsetMinutes);
  const knownDate = getDatePart(wallClock);
  const knownTime = getTimePart(wallClock);
  return {
    level,
    knownDate,
    knownTime,
    knownThroughText: knownDate === today ? knownTime : formatDateTime(wallClock, 'dayMonth'),
  };
}
