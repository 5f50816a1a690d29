const RETRY_INTERVAL_MS = 15_000;

/** Runs `task` in the background and retries it while it rejects. Returns a function that cancels. */
export function retryUntilSuccess(task: () => Promise<unknown>): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  function attemptTask(): void {
    task().catch(() => {
      if (!isCancelled) retryTimer = setTimeout(attemptTask, RETRY_INTERVAL_MS);
    });
  }

  attemptTask();
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}
