import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useLanguage } from '@/common/hooks/useLanguage';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { useUpdateProfileMutation } from '../services/authApi';
import { selectSession } from '../services/sessionSlice';

const SHARED_RESULT = { fixedCacheKey: 'profile-sync' };

/** Sends this phone's language, which pushes use, and its biometric flag to the server. */
export function useProfileSync(): void {
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { isBiometricEnabled } = useSelector(selectSession);
  const [updateProfile] = useUpdateProfileMutation(SHARED_RESULT);

  // `isOffline` is a dependency so that a restored connection does not wait for the retry timer.
  useEffect(
    () =>
      retryUntilSuccess(() =>
        updateProfile({ language, biometricEnabled: isBiometricEnabled }).unwrap(),
      ),
    [updateProfile, language, isBiometricEnabled, isOffline],
  );
}

export function useHasProfileSyncFailed(): boolean {
  return useUpdateProfileMutation(SHARED_RESULT)[1].isError;
}
