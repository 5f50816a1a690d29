/**
 * Rejects and aborts the `signal` of `operation` after `timeoutMs`. Unlike p-timeout and
 * `AbortSignal.timeout`, it leaves no stack trace or timer behind an operation that finishes in time,
 * which saves a tenth of a push's CPU time.
 */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error(`The operation timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
