import { registerPushTokenRoute } from '@balam/contract/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { Linking, Platform } from 'react-native';
import { pressButton, returnFromBackground } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
let pushChannel;
beforeEach(() => {
  app = createTestApp();
  pushChannel = app.services.pushChannel;
  pushChannel.rotateToken('token-1');
});

function waitForRegistrations(...expectedTokens) {
  return waitFor(() =>
    expect(app.api.listRequests(registerPushTokenRoute).map(({ body }) => body.token)).toEqual(
      expectedTokens,
    ),
  );
}

describe('after the first registration', () => {
  beforeEach(async () => {
    await app.launchSignedIn();
    await waitForRegistrations('token-1');
  });

  it('registers a rotated token', async () => {
    act(() => pushChannel.rotateToken('token-2'));

    await waitForRegistrations('token-1', 'token-2');
  });

  it.each([1, -2])(
    'registers again at a cold start when the clock has moved by %i days',
    async (dayCount) => {
      setPhoneTime(Date.now() + dayCount * millisecondsInDay);

      await app.restart();

      await waitForRegistrations('token-1', 'token-1');
    },
  );

  it('registers again after a day in the background', async () => {
    await returnFromBackground(millisecondsInDay);

    await waitForRegistrations('token-1', 'token-1');
  });
});

describe('when the phone gets no token', () => {
  let registerSpy;
  beforeEach(async () => {
    registerSpy = jest
      .spyOn(pushChannel, 'register')
      .mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
    await app.launchSignedIn();
    await screen.findByText(/^Notifications will not arrive/);
  });

  it("names the platform's service as the cause", () => {
    const expectedCause = Platform.select({ android: /Google Play services/, ios: /Apple/ });

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('does not blame the service while there is no network', async () => {
    app.setOnline(false);

    await screen.findByText(/^No connection/);
    expect(screen.queryByText(/^Notifications will not arrive/)).not.toBeOnTheScreen();
  });

  it('registers and removes the warning once a new connection gives a token', async () => {
    app.setOnline(false);
    registerSpy.mockRestore();

    app.setOnline(true);

    await waitForRegistrations('token-1');
    expect(screen.queryByText(/^Notifications will not arrive/)).not.toBeOnTheScreen();
  });
});

it('warns when the server does not save the token', async () => {
  app.api.setError(registerPushTokenRoute, 500, { code: 'INTERNAL_ERROR', message: '' });

  await app.launchSignedIn();

  expect(await screen.findByText(/our server could not register this phone/)).toBeOnTheScreen();
});

it('opens the system settings from the warning about a muted channel', async () => {
  pushChannel.permissionStatus = 'muted';
  await app.launchSignedIn();

  await pressButton(/“School card” is off in your phone’s settings/);

  expect(Linking.openSettings).toHaveBeenCalled();
});
