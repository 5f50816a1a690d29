import { MAX_FEED_DELAY_MS } from '@balam/contract/health';
import { millisecondsInMinute } from 'date-fns/constants';

const MAX_DATA_AGE_MS = 2 * millisecondsInMinute;

/** The times of one response about a school's events. */
export interface DataTimes {
  /** The epoch time at which the response arrived. */
  fetchedAt: number;
  syncedThrough: string | null;
}

/**
 * - `complete`: known up to now, so the app can state that something has not happened.
 * - `current`: the feed is a few minutes behind, so only what it recorded can be stated.
 * - `delayed`: the response is new, but the school's feed has stopped.
 * - `outdated`: the response is old.
 */
export type Freshness = 'complete' | 'current' | 'delayed' | 'outdated';

/** Returns the epoch time up to which a response has every event. */
export function getKnownThrough({ fetchedAt, syncedThrough }: DataTimes): number {
  return syncedThrough ? Math.min(fetchedAt, Date.parse(syncedThrough)) : fetchedAt;
}

export function getFreshness(times: DataTimes, now: number): Freshness {
  // The absolute value covers a phone whose clock was set back after the fetch.
  if (Math.abs(now - times.fetchedAt) > MAX_DATA_AGE_MS) return 'outdated';

  const ageMs = now - getKnownThrough(times);
  if (ageMs > MAX_FEED_DELAY_MS) return 'delayed';
  return ageMs > MAX_DATA_AGE_MS ? 'current' : 'complete';
}
