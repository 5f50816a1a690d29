import { useEffect, useState } from 'react';
import { onReadQueued, sendQueuedReads, type ReadKind } from '@/common/services/readQueue';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { useAppDispatch } from './useAppDispatch';
import { useIsOffline } from './useIsOffline';

/** Sends the queued reads of `kind` on mount, after each new one and when the network returns. */
export function useQueuedReads(kind: ReadKind): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [readCount, setReadCount] = useState(0);

  useEffect(() => onReadQueued(() => setReadCount((count) => count + 1)), []);
  useEffect(
    () => retryUntilSuccess(() => dispatch(sendQueuedReads(kind))),
    [dispatch, kind, isOffline, readCount],
  );
}
