import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { sendQueuedRevocations } from '../services/revocationQueue';
import { selectSession } from '../services/sessionSlice';

/** Revokes ended sessions at startup, after a sign-out and when the network returns. */
export function useQueuedRevocations(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { endedSessionCount } = useSelector(selectSession);
  useEffect(
    () => retryUntilSuccess(() => dispatch(sendQueuedRevocations())),
    [dispatch, endedSessionCount, isOffline],
  );
}
