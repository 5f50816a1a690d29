import { listChildrenRoute } from '@balam/contract/children';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton, signInWithCode } from '@/tests/support/app/interactions';
import { TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { PUSH } from '@/tests/support/records';

let app;
let biometrics;
beforeEach(() => {
  app = createTestApp();
  biometrics = app.services.biometrics;
});

async function launchLocked(result = 'failure') {
  biometrics.result = result;
  await app.launchSignedIn({ isBiometricEnabled: true });
}

it('locks the next cold start after the offer is accepted', async () => {
  app.launch();
  await signInWithCode();
  await pressButton('Turn on');
  await screen.findByText('Aliya');
  biometrics.result = 'failure';

  await app.restart();

  expect(await screen.findByText('Balam is locked')).toBeOnTheScreen();
});

it('skips the offer without enrolled biometrics', async () => {
  biometrics.isEnrolled = false;
  app.launch();

  await signInWithCode();

  expect(await screen.findByText('Aliya')).toBeOnTheScreen();
});

it("neither draws nor requests a child's data while locked", async () => {
  app.services.pushChannel.emitTap(PUSH.data);

  await launchLocked();

  await screen.findByText(/Could not confirm/);
  expect(screen.queryByText(/Aliya|₽/, { includeHiddenElements: true })).toBeNull();
  expect(app.api.listRequests(listChildrenRoute)).toEqual([]);
});

it('stays locked when the prompt throws', async () => {
  jest.spyOn(biometrics, 'authenticateUser').mockRejectedValue(new Error('Native failure'));

  await launchLocked();

  expect(await screen.findByText(/Could not confirm/)).toBeOnTheScreen();
});

it("opens a tapped push's child and screen after unlocking", async () => {
  await launchLocked();
  await screen.findByText(/Could not confirm/);
  app.services.pushChannel.emitTap({ ...PUSH.data, childId: TIMUR.id });
  biometrics.result = 'success';

  await pressButton('Unlock');

  expect(await screen.findByText('Attended')).toBeOnTheScreen();
  expect(screen.getByLabelText('Child: Timur')).toBeOnTheScreen();
});

it('gives the reason and fills in the phone after three failed prompts', async () => {
  await launchLocked();
  await screen.findByText(/Could not confirm/);

  await fireEventAsync.press(screen.getByText('Unlock'));
  await fireEventAsync.press(screen.getByText('Unlock'));

  expect(await screen.findByText(/was not confirmed three times/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('912 345 67 89');
});

it('falls back to the phone code at once after a lockout, and says why', async () => {
  await launchLocked('unavailable');

  expect(await screen.findByText(/is not available right now/)).toBeOnTheScreen();
});

it('fills in the country code of a phone outside +7', async () => {
  biometrics.result = 'unavailable';
  await app.launchSignedIn({ isBiometricEnabled: true, phone: '+375291234567' });

  await pressButton('Get code');

  expect(await screen.findByText('We sent a text to +375 29 123 45 67')).toBeOnTheScreen();
});

it('opens a tapped push after unlocking by phone code', async () => {
  app.services.pushChannel.emitTap({ ...PUSH.data, childId: TIMUR.id });
  await launchLocked('unavailable');

  await signInWithCode();

  expect(await screen.findByLabelText('Child: Timur')).toBeOnTheScreen();
});

it('keeps the lock for the same parent after a phone code', async () => {
  await launchLocked();
  await pressButton('Sign in with a code');
  await signInWithCode();
  await screen.findByText('Aliya');

  await app.restart();

  expect(await screen.findByText('Balam is locked')).toBeOnTheScreen();
});
