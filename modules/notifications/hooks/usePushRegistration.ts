import type { DeviceToken } from '@balam/contract/notifications';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useRetryUntilSuccess } from '@/common/hooks/useRetryUntilSuccess';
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
  const channelName = t('channelName');

  useEffect(() => pushChannel.onTokenChange(setDeviceToken), [pushChannel]);
  useRetryUntilSuccess(channelName, async () => {
    await pushChannel.configureChannel(channelName);
    setDeviceToken(await pushChannel.register());
  });
  useRetryUntilSuccess(deviceToken?.token, async () => {
    if (deviceToken) await registerPushToken(deviceToken).unwrap();
  });
}
