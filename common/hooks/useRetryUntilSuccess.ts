import { useEffect, useEffectEvent } from 'react';

const RETRY_INTERVAL_MS = 15_000;

/** Runs `task` in the background on mount and when `key` changes, and repeats it while it rejects. */
export function useRetryUntilSuccess(key: unknown, task: () => Promise<unknown>): void {
  const runTask = useEffectEvent(task);

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    function attemptTask(): void {
      runTask().catch(() => {
        if (!isCancelled) retryTimer = setTimeout(attemptTask, RETRY_INTERVAL_MS);
      });
    }

    attemptTask();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [key]);
}
