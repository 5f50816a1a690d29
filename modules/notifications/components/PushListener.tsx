import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useToasts } from '@/common/hooks/useToasts';
import { api } from '@/common/services/api';
import type { PushMessage } from '@/common/services/deviceServices';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { getNotificationKind } from '../utils/notificationKinds';

/** Registers for pushes, opens tapped ones, and shows foreground ones as toasts. */
export function PushListener(): ReactNode {
  const dispatch = useAppDispatch();
  const { pushChannel } = useDeviceServices();
  const { showToast } = useToasts();
  const openNotification = useOpenNotification();
  usePushRegistration();

  const handleTap = useEffectEvent(openNotification);
  const handleMessage = useEffectEvent((message: PushMessage) => {
    const { icon, tone, tag } = getNotificationKind(message);
    const { id, text } = message;
    dispatch(api.util.invalidateTags(['Notifications', tag]));
    showToast({ id, icon, tone, text, onPress: () => void openNotification(message) });
  });

  useEffect(() => pushChannel.onTap((data) => void handleTap(data)), [pushChannel]);
  useEffect(() => pushChannel.onMessage((message) => handleMessage(message)), [pushChannel]);
  return null;
}
