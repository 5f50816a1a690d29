import { useSelector } from 'react-redux';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useRetryUntilSuccess } from '@/common/hooks/useRetryUntilSuccess';
import { sendQueuedRevocations } from '../services/revocationQueue';
import { selectSession } from '../services/sessionSlice';

/** Revokes ended sessions at startup, after a sign-out and when the network returns. */
export function useQueuedRevocations(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { endedSessionCount } = useSelector(selectSession);
  useRetryUntilSuccess([endedSessionCount, isOffline].join(), () =>
    dispatch(sendQueuedRevocations()),
  );
}
