import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/common/components/Card';
import { ListRow } from '@/common/components/ListRow';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { api } from '@/common/services/api';
import type { PushMessage } from '@/common/services/deviceServices';
import { createStylesHook, OVERLAY_SHADOW, SPACING } from '@/common/theme';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { NOTIFICATION_KINDS } from '../utils/notificationKinds';

const BANNER_DURATION_MS = 6000;
/** A purchase and its low-balance alert arrive together. */
const MAX_BANNER_COUNT = 2;

/** Registers for pushes, opens tapped ones, and shows foreground ones above every screen. */
export function PushListener(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const { pushChannel } = useDeviceServices();
  const [messages, setMessages] = useState<PushMessage[]>([]);
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent(openNotification);
  usePushRegistration();
  useAnnouncement(messages.at(-1)?.text);

  useEffect(() => pushChannel.onTap((data) => handleTap(data)), [pushChannel]);

  useEffect(
    () =>
      pushChannel.onMessage((message) => {
        dispatch(api.util.invalidateTags(['Notifications', NOTIFICATION_KINDS[message.type].tag]));
        setMessages((current) =>
          [...current.filter(({ id }) => id !== message.id), message].slice(-MAX_BANNER_COUNT),
        );
      }),
    [pushChannel, dispatch],
  );

  useEffect(() => {
    if (messages.length === 0) return;
    const timer = setTimeout(() => setMessages([]), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messages]);

  function openBanner(message: PushMessage): void {
    setMessages([]);
    openNotification(message);
  }

  if (messages.length === 0) return null;
  return (
    <Card isList style={[styles.banner, { top }]}>
      {messages.map((message) => (
        <ListRow
          key={message.id}
          icon={NOTIFICATION_KINDS[message.type].icon}
          tone={NOTIFICATION_KINDS[message.type].tone}
          title={message.text}
          onPress={() => openBanner(message)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    position: 'absolute',
    left: 12,
    right: 12,
    marginTop: SPACING.sm,
    backgroundColor: colors.primaryFill,
    boxShadow: OVERLAY_SHADOW,
  },
}));
