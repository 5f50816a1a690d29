import { registerPushTokenRoute } from '@balam/contract/notifications';
import { updateProfileRoute } from '@balam/contract/profile';
import { screen, waitFor } from '@testing-library/react-native';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { storeSession } from '@/tests/support/app/interactions';
import { TOKENS } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(async () => {
  app = createTestApp();
  jest.spyOn(app.api, 'adapter');
  await app.launchSignedIn();
  await waitFor(() => expect(app.api.listRequests(registerPushTokenRoute)).toHaveLength(1));
});

async function restartInLanguage(language) {
  await app.services.keyValueStorage.setItem(STORAGE_KEYS.language, language);
  await app.restart();
}

function getLastSentLanguage() {
  return app.api.listRequests(updateProfileRoute).at(-1).body.language;
}

it('sends no write when nothing has changed', async () => {
  app.api.adapter.mockClear();
  app.setFirstChild({ balances: { wallet: 40_500, transport: 0 } });

  await app.restart();

  await screen.findByText('405 ₽');
  expect(new Set(app.api.adapter.mock.calls.map(([{ method }]) => method))).toEqual(
    new Set(['get']),
  );
});

it('sends the profile and the push token again for a new session', async () => {
  await storeSession(app.services, { ...TOKENS, id: 'session-2' });

  await app.restart();

  await waitFor(() => expect(app.api.listRequests(registerPushTokenRoute)).toHaveLength(2));
  expect(app.api.listRequests(updateProfileRoute)).toHaveLength(2);
});

it('sends the earlier language again after a change whose response was lost', async () => {
  app.api.setLostResponse(updateProfileRoute, () => {});
  await restartInLanguage('ru');
  await waitFor(() => expect(getLastSentLanguage()).toBe('ru'));

  await restartInLanguage('en');

  await waitFor(() => expect(getLastSentLanguage()).toBe('en'));
});
