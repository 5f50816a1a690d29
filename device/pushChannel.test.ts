import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH } from '@/tests/support/records';
import { pushChannel } from './pushChannel';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

function buildNotification(data) {
  return { request: { content: { data, body: 'Text' } } };
}

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await pushChannel.permission()).toBe(expected);
});

it('creates the channel that the server addresses', async () => {
  await pushChannel.configureChannel('School card');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('default', {
    name: 'School card',
    importance: 6,
  });
});

it("returns the platform's own token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await pushChannel.register()).toEqual({ platform: Platform.OS, token: 'abc' });
});

it('delivers only foreground pushes with known data', () => {
  const handler = jest.fn();
  pushChannel.onMessage(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  listener(buildNotification({ type: 'unknown' }));
  listener(buildNotification(PUSH.data));

  expect(handler.mock.calls).toEqual([[{ ...PUSH.data, text: 'Text' }]]);
});

it('delivers the tap that started the app once', () => {
  const handler = jest.fn();
  const response = { notification: buildNotification(PUSH.data) };
  Notifications.getLastNotificationResponse.mockReturnValue(response);

  pushChannel.onTap(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(handler.mock.calls).toEqual([[PUSH.data]]);
});

it('discards an unhandled tap even when unregistering fails offline', async () => {
  Notifications.clearLastNotificationResponse.mockClear();
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(pushChannel.unregister()).rejects.toThrow();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
