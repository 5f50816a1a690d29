import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useQueuedReads } from '@/common/hooks/useQueuedReads';
import { useToasts } from '@/common/hooks/useToasts';
import { api } from '@/common/services/api';
import type { PushMessage } from '@/common/services/deviceServices';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { NOTIFICATION_READS } from '../services/notificationsApi';
import { getNotificationKind } from '../utils/notificationKinds';

/** Registers for pushes, opens tapped ones, shows foreground ones as toasts, and sends reads. */
export function PushListener(): ReactNode {
  const dispatch = useAppDispatch();
  const { pushChannel } = useDeviceServices();
  const { showToast } = useToasts();
  const openNotification = useOpenNotification();
  usePushRegistration();
  useQueuedReads(NOTIFICATION_READS);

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
