import {
  ANDROID_CHANNEL_ID,
  receivedPushDataSchema,
  type DeviceToken,
  type PushPlatform,
} from '@balam/contract/notifications';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type { PushChannel, PushPermission } from '@/common/services/deviceServices';
import { recordTap } from './handledTaps';

const TOKEN_TIMEOUT_MS = 30_000;

// In the foreground the app shows its own banner, so Android only lists the notification. iOS gets
// no handler: its native module can crash when two pushes arrive together.
if (Platform.OS === 'android') {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

/** The permission ignores Android's channels, which the parent can turn off one by one. */
async function isChannelMuted(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Android 13 reports `denied` before the first request, so `canAskAgain` tells the two apart. */
async function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PushPermission> {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelMuted()) ? 'muted' : 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** `getDevicePushTokenAsync` has no timeout of its own. */
function requestToken(): Promise<Notifications.DevicePushToken> {
  return pTimeout(Notifications.getDevicePushTokenAsync(), { milliseconds: TOKEN_TIMEOUT_MS });
}

function convertToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: type as PushPlatform, token: data as string };
}

export const pushChannel: PushChannel = {
  async configureChannel(name) {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },
  permission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  register: async () => convertToken(await requestToken()),

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.unregisterForNotificationsAsync();
  },

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) =>
      handler(convertToken(token)),
    );
    return () => subscription.remove();
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request: { content } }) => {
        const { data } = receivedPushDataSchema.safeParse(content.data);
        if (data) handler({ ...data, text: content.body ?? '' });
      },
    );
    return () => subscription.remove();
  },

  onTap(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const { data } = receivedPushDataSchema.safeParse(
        response?.notification.request.content.data,
      );
      if (!data) return;
      Notifications.clearLastNotificationResponse();
      void recordTap(data.id).then((isFirstTap) => {
        if (isFirstTap) handler(data);
      });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
