import type { DeviceToken } from '@balam/contract/notifications';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useIsAppActive } from '@/common/hooks/useIsAppActive';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import type { AppDispatch } from '@/common/services/thunks';
import { syncValue } from '@/common/services/valueSync';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { useRegisterPushTokenMutation } from '../services/notificationsApi';
import { setStepResult, type RegistrationStep } from '../services/pushStatusSlice';

/** Retries `task` and reports whether it is failing. Returns a function that cancels. */
function startStep(
  dispatch: AppDispatch,
  step: RegistrationStep,
  task: () => Promise<void>,
): () => void {
  dispatch(setStepResult({ step, hasFailed: false }));
  return retryUntilSuccess(async () => {
    try {
      await task();
      dispatch(setStepResult({ step, hasFailed: false }));
    } catch (error) {
      dispatch(setStepResult({ step, hasFailed: true }));
      throw error;
    }
  });
}

/** A token needs no permission, so pushes start as soon as the parent allows them. */
function useDeviceToken(): DeviceToken | undefined {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const { pushChannel } = useDeviceServices();
  const isOffline = useIsOffline();
  const [deviceToken, setDeviceToken] = useState<DeviceToken>();
  const channelName = t('channelName');

  useEffect(() => pushChannel.onTokenChange(setDeviceToken), [pushChannel]);

  // `isOffline` is a dependency so that a failure without a network is not reported afterwards.
  useEffect(
    () =>
      startStep(dispatch, 'device', async () => {
        await pushChannel.configureChannel(channelName);
        setDeviceToken(await pushChannel.register());
      }),
    [dispatch, pushChannel, channelName, isOffline],
  );
  return deviceToken;
}

/** Sends the device token when it changes, and once a day in case the server has deleted it. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const { platform, token } = useDeviceToken() ?? {};

  // `isAppActive` is a dependency because the app can stay in memory for days.
  useEffect(() => {
    if (!platform || !token || isOffline) return;
    return startStep(dispatch, 'server', () =>
      dispatch(
        syncValue({
          storageKey: STORAGE_KEYS.syncedPushToken,
          value: { platform, token },
          sendValue: (deviceToken) => registerPushToken(deviceToken).unwrap(),
          maxAgeMs: millisecondsInDay,
        }),
      ),
    );
  }, [dispatch, registerPushToken, platform, token, isOffline, isAppActive]);
}
