import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH } from '@/tests/support/records';
import { MAX_STORED_TAP_COUNT } from './handledTaps';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

/** Loads the channel as a new process does: only the storage keeps its state. */
function startProcess() {
  jest.isolateModules(() => {
    ({ pushChannel } = jest.requireActual('./pushChannel'));
  });
}

let pushChannel;
beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 6 });
  startProcess();
});

afterEach(() => {
  jest.useRealTimers();
});

function buildResponse(id) {
  return { notification: buildNotification({ ...PUSH.data, id }) };
}

/** Starts a process with a tap on `startId`, then taps `laterIds`. Returns the delivered ids. */
async function deliverTaps(startId, ...laterIds) {
  const deliveredIds = [];
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(startId));
  startProcess();
  pushChannel.onTap(({ id }) => deliveredIds.push(id));
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  laterIds.forEach((id) => listener(buildResponse(id)));
  await waitFor(() => expect(deliveredIds).toContain(laterIds.at(-1)));
  return deliveredIds;
}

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

it('reports a muted channel on Android, whose permission stays granted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await pushChannel.permission()).toBe(
    Platform.select({ android: 'muted', ios: 'granted' }),
  );
});

it('installs the notification handler on Android only', () => {
  expect(Notifications.setNotificationHandler).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

it('rejects a token request that gets no answer in 30 s', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const registration = pushChannel.register();
  jest.advanceTimersByTime(30_000);

  await expect(registration).rejects.toThrow('timed out');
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

it('delivers the tap that started the app once', async () => {
  expect(await deliverTaps('first', 'first', 'second')).toEqual(['first', 'second']);
});

it('ignores the first tap when Android replays it after a process death', async () => {
  await deliverTaps('first', 'second');

  expect(await deliverTaps('first', 'third')).toEqual(['third']);
});

it('evicts the oldest stored tap, but not one that is still replayed', async () => {
  const newerIds = Array.from({ length: MAX_STORED_TAP_COUNT - 1 }, (_, index) => `n${index}`);
  await deliverTaps('replayed', 'oldest');
  await deliverTaps('replayed', ...newerIds);

  expect(await deliverTaps('replayed', 'oldest')).toEqual(['oldest']);
});

it('discards an unhandled tap even when unregistering fails offline', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(pushChannel.unregister()).rejects.toThrow();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
