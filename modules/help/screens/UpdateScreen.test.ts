import { refreshSessionRoute, requestCodeRoute } from '@balam/contract/auth';
import { listChildrenRoute } from '@balam/contract/children';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeApiError } from '@/dev/fakes/fakeApi';
import { pressButton, pressKeys } from '@/tests/support/app/interactions';
import { ALIYA, TOKENS } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

const STORE_URL = 'https://store.example/balam';

let app;
let supportedVersion;

function setVersionedResponse(route, response) {
  app.api.setHandler(route, ({ headers }) => {
    if (headers['X-App-Version'] === supportedVersion) return response;
    throw new FakeApiError(426, { code: 'APP_OUTDATED', message: 'Outdated' });
  });
}

beforeEach(() => {
  supportedVersion = '1.2.0';
  app = createTestApp();
  app.services.buildInfo = { appVersion: '1.1.0', storeUrl: STORE_URL };
  setVersionedResponse(listChildrenRoute, { items: [ALIYA] });
  setVersionedResponse(refreshSessionRoute, TOKENS);
  setVersionedResponse(requestCodeRoute, { resendAfterSeconds: 60 });
});

it('opens the store', async () => {
  Linking.openURL.mockResolvedValue();
  await app.launchSignedIn();

  await pressButton('Update');

  expect(Linking.openURL).toHaveBeenCalledWith(STORE_URL);
});

it('omits the store button from a build without a store link', async () => {
  app.services.buildInfo = { appVersion: '1.1.0' };

  await app.launchSignedIn();

  await screen.findByText(/^Version 1.1.0 is no longer supported/);
  expect(screen.queryByText('Update')).not.toBeOnTheScreen();
});

it('appears at sign-in', async () => {
  app.launch();

  await pressKeys('Phone number', '9123456789');
  await pressButton('Get code');

  expect(await screen.findByText('Update Balam')).toBeOnTheScreen();
});

it.each([
  ['a read', {}],
  ['a token refresh', { refreshedAt: 0 }],
])('keeps the session for the updated app after %s is refused', async (_, session) => {
  await app.launchSignedIn(session);
  await screen.findByText('Update Balam');
  app.services.buildInfo = { appVersion: supportedVersion };

  await app.restart();

  expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
});

it('continues when the server accepts the version again', async () => {
  await app.launchSignedIn();
  await screen.findByText('Update Balam');
  supportedVersion = '1.1.0';

  await pressButton('Check again');

  expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
});
