import {
  ANDROID_CHANNEL_ID,
  receivedPushDataSchema,
  type DeviceToken,
  type PushPlatform,
} from '@balam/contract/notifications';
import * as Notifications from 'expo-notifications';
import type { PushChannel, PushPermission } from '@/common/services/deviceServices';

// In the foreground the app shows its own banner, so the system only lists the notification.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android can deliver one tap more than once. */
const handledTapIds = new Set<string>();

/** Android 13 reports `denied` before the first request, so `canAskAgain` tells the two apart. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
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
  register: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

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
      if (!data || handledTapIds.has(data.id)) return;
      handledTapIds.add(data.id);
      Notifications.clearLastNotificationResponse();
      handler(data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
