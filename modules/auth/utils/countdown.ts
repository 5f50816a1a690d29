/** Returns the epoch time `seconds` from now. */
export function getDeadline(seconds: number): number {
  return Date.now() + seconds * 1000;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the time until `deadline` as `m:ss` or `h:mm:ss`, or an empty string once it has passed. */
export function formatCountdown(deadline: number, now: number): string {
  const totalSeconds = Math.ceil((deadline - now) / 1000);
  if (totalSeconds <= 0) return '';

  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
