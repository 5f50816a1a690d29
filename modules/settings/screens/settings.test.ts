import {
  listChildrenRoute,
  unlinkChildRoute,
  updateChildSettingsRoute,
} from '@balam/contract/children';
import { updateProfileRoute } from '@balam/contract/profile';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  openFromMoreTab,
  pressButton,
  pressControl,
  typeText,
} from '@/tests/support/app/interactions';
import { ALIYA, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(() => {
  app = createTestApp();
});

async function openSettings() {
  await app.launchSignedIn();
  await openFromMoreTab('Profile and settings');
  await screen.findByText('+7 912 345 67 89');
}

async function openChildSettings() {
  await openSettings();
  await pressButton('Aliya Safina');
}

it('applies a language at once and sends it to the server', async () => {
  await openSettings();

  await pressControl('radio', 'Русский');

  expect(await screen.findByText('Удалить аккаунт')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.api.listRequests(updateProfileRoute).at(-1).body.language).toBe('ru'),
  );
});

it('says when the server has not saved the language', async () => {
  await openSettings();
  app.setOnline(false);

  await pressControl('radio', 'Русский');

  expect(await screen.findByText(/Язык уведомлений обновится/)).toBeOnTheScreen();
});

it('hides the biometric option without enrolment', async () => {
  app.services.biometrics.isEnrolled = false;

  await openSettings();

  expect(screen.queryByRole('switch')).toBeNull();
});

it('turns the biometric lock on', async () => {
  await openSettings();

  await pressControl('switch', /fingerprint/);

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

it('opens the system settings from the banner about denied pushes', async () => {
  app.services.pushChannel.permissionStatus = 'denied';
  await openSettings();

  await pressButton(/Notifications are off/);

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('saves a typed threshold in kopecks', async () => {
  app.api.setResponse(updateChildSettingsRoute, ALIYA);
  await openChildSettings();

  await typeText('Low-balance threshold, ₽', '1 000,50');
  await pressButton('Save');

  await waitFor(() =>
    expect(app.api.listRequests(updateChildSettingsRoute)).toMatchObject([
      { body: { lowBalanceThreshold: 100_050 } },
    ]),
  );
});

it('does not move a toggle that the server did not save', async () => {
  app.api.setError(updateChildSettingsRoute, 500, { code: 'INTERNAL_ERROR', message: '' });
  await openChildSettings();

  await pressControl('switch', 'Entries and exits');

  await screen.findByText('Something went wrong. Try again');
  expect(screen.getByRole('switch', { name: 'Entries and exits' })).toBeChecked();
});

it('removes a child after a confirmation', async () => {
  app.api.setHandler(unlinkChildRoute, () =>
    app.api.setResponse(listChildrenRoute, { items: [TIMUR] }),
  );
  await openChildSettings();

  await pressButton('Remove child');
  await pressButton('Yes, remove');

  await waitFor(() => expect(screen.getByText(/Safin/)).toHaveTextContent('Timur Safin'));
});
