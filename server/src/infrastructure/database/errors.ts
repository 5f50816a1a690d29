/** MySQL is down, stalled, read-only or saturated, so the same work can succeed later. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}

/** Another transaction holds a lock that the statement needs. */
export class LockUnavailableError extends DatabaseUnavailableError {
  override name = 'LockUnavailableError';
}
