import { useSelector } from 'react-redux';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useLanguage } from '@/common/hooks/useLanguage';
import { useRetryUntilSuccess } from '@/common/hooks/useRetryUntilSuccess';
import { useUpdateProfileMutation } from '../services/authApi';
import { selectSession } from '../services/sessionSlice';

const SHARED_RESULT = { fixedCacheKey: 'profile-sync' };

/** Sends this phone's language, which pushes use, and its biometric flag to the server. */
export function useProfileSync(): void {
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { isBiometricEnabled } = useSelector(selectSession);
  const [updateProfile] = useUpdateProfileMutation(SHARED_RESULT);

  useRetryUntilSuccess([language, isBiometricEnabled, isOffline].join(), () =>
    updateProfile({ language, biometricEnabled: isBiometricEnabled }).unwrap(),
  );
}

export function useHasProfileSyncFailed(): boolean {
  return useUpdateProfileMutation(SHARED_RESULT)[1].isError;
}
