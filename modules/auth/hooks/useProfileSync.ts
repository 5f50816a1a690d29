import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useLanguage } from '@/common/hooks/useLanguage';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { syncValue } from '@/common/services/valueSync';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { useUpdateProfileMutation } from '../services/authApi';
import { selectSession } from '../services/sessionSlice';

const SHARED_RESULT = { fixedCacheKey: 'profile-sync' };

/** Sends this phone's language, which pushes use, and its biometric flag when either changes. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { isBiometricEnabled } = useSelector(selectSession);
  const [updateProfile] = useUpdateProfileMutation(SHARED_RESULT);

  // `isOffline` is a dependency so that a restored connection does not wait for the retry timer.
  useEffect(
    () =>
      retryUntilSuccess(() =>
        dispatch(
          syncValue({
            storageKey: STORAGE_KEYS.syncedProfile,
            value: { language, biometricEnabled: isBiometricEnabled },
            sendValue: (profile) => updateProfile(profile).unwrap(),
          }),
        ),
      ),
    [dispatch, updateProfile, language, isBiometricEnabled, isOffline],
  );
}

export function useHasProfileSyncFailed(): boolean {
  return useUpdateProfileMutation(SHARED_RESULT)[1].isError;
}
