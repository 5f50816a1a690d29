/** Returns the epoch time `seconds` from now. */
export function getDeadline(seconds = 0): number {
  return Date.now() + seconds * 1000;
}

/** Returns the time until `deadline` as `m:ss`, or an empty string once it has passed. */
export function formatCountdown(deadline: number, now: number): string {
  const seconds = Math.ceil((deadline - now) / 1000);
  if (seconds <= 0) return '';
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
