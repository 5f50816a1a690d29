import { addMilliseconds } from 'date-fns';

export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

const MAX_JITTER_RATIO = 0.2;

/** Doubles the delay with each attempt. The jitter spreads out rows that failed together. */
export function calculateRetryTime(
  { initialDelayMs, maxDelayMs }: BackoffPolicy,
  attemptCount: number,
  now: Date,
): Date {
  const delayMs = Math.min(initialDelayMs * 2 ** (attemptCount - 1), maxDelayMs);
  return addMilliseconds(now, delayMs * (1 + Math.random() * MAX_JITTER_RATIO));
}
