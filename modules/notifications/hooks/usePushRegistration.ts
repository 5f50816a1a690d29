import type { DeviceToken } from '@balam/contract/notifications';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { useRegisterPushTokenMutation } from '../services/notificationsApi';

/**
 * Registers the device token on mount and when it rotates. A token needs no permission, so pushes
 * start as soon as the parent allows them, also from the system settings.
 */
export function usePushRegistration(): void {
  const { t } = useTranslation('notifications');
  const { pushChannel } = useDeviceServices();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const [deviceToken, setDeviceToken] = useState<DeviceToken>();
  const { platform, token } = deviceToken ?? {};
  const channelName = t('channelName');

  useEffect(() => pushChannel.onTokenChange(setDeviceToken), [pushChannel]);

  useEffect(
    () =>
      retryUntilSuccess(async () => {
        await pushChannel.configureChannel(channelName);
        setDeviceToken(await pushChannel.register());
      }),
    [pushChannel, channelName],
  );

  useEffect(() => {
    if (!platform || !token) return;
    return retryUntilSuccess(() => registerPushToken({ platform, token }).unwrap());
  }, [registerPushToken, platform, token]);
}
