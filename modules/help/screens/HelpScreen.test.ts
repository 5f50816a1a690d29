import { getTransactionRoute } from '@balam/contract/transactions';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openFromMoreTab, pressButton } from '@/tests/support/app/interactions';
import { PURCHASE } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { PUSH } from '@/tests/support/records';

let app;
beforeEach(() => {
  app = createTestApp();
  Linking.openURL.mockResolvedValue();
});

async function openHelp() {
  await app.launchSignedIn();
  await openFromMoreTab('Help');
}

it.each([
  [/^Call the card operator/, 'tel:80000000000'],
  ['Privacy policy', 'https://balam.example/privacy'],
])('opens the row %s as %s', async (name, expectedUrl) => {
  await openHelp();

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('says when the phone cannot open a link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await openHelp();

  await pressButton(/^Call the card operator/);

  expect(await screen.findByText('No app on this phone could open that')).toBeOnTheScreen();
});

it('opens the system settings from the advice on notifications', async () => {
  await openHelp();

  await pressButton('Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('shows the version and omits the rows that the build has no value for', async () => {
  app.services.buildInfo = { appVersion: '1.2.3', operatorPhone: '' };

  await openHelp();

  expect(await screen.findByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.queryByText(/Call the card operator|Privacy policy/)).not.toBeOnTheScreen();
});

it('opens from a transaction', async () => {
  app.api.setResponse(getTransactionRoute, PURCHASE);
  app.services.pushChannel.emitTap({ ...PUSH.data, type: 'spend', transactionId: PURCHASE.id });
  await app.launchSignedIn();

  await pressButton('Help');

  expect(await screen.findByText('A charge looks wrong')).toBeOnTheScreen();
});
