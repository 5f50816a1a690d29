import { deleteAccountRoute } from '@balam/contract/profile';
import { screen } from '@testing-library/react-native';
import {
  openFromMoreTab,
  pressButton,
  returnFromBackground,
} from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';

const DELETION_CONFIRMATION = /^Your account is closed and will be deleted within 30 days/;
const SESSION_ENDED = 'Your session has ended. Sign in again';

let app;
beforeEach(async () => {
  app = createTestApp();
  await app.launchSignedIn();
  await openFromMoreTab('Profile and settings');
  await pressButton('Delete account');
});

function revokeSession() {
  app.api.isSessionRevoked = true;
}

it('confirms the deletion on the sign-in screen', async () => {
  app.api.setHandler(deleteAccountRoute, revokeSession);

  await pressButton('Yes, delete');

  expect(await screen.findByText(DELETION_CONFIRMATION)).toBeOnTheScreen();
});

it('disables "No, go back" while the deletion runs', async () => {
  app.api.setHandler(deleteAccountRoute, () => new Promise(() => {}));

  await pressButton('Yes, delete');

  expect(screen.getByRole('button', { name: 'No, go back' })).toBeDisabled();
});

it('confirms a deletion whose response was lost once the server is reachable', async () => {
  app.api.setLostResponse(deleteAccountRoute, revokeSession);
  await pressButton('Yes, delete');
  await screen.findByText(/No answer came/);

  app.setOnline(true);

  expect(await screen.findByText(DELETION_CONFIRMATION)).toBeOnTheScreen();
});

it('does not confirm a deletion that an ended session could not request', async () => {
  app.api.setResponse(deleteAccountRoute);
  revokeSession();

  await pressButton('Yes, delete');

  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
});

it('does not take a later refusal for a deletion that never reached the server', async () => {
  app.setOnline(false);
  await pressButton('Yes, delete');
  await screen.findByText(/No answer came/);
  app.setFirstChild({ firstName: 'Alsu' });
  app.setOnline(true);
  await screen.findByText('Alsu Safina', { includeHiddenElements: true });
  revokeSession();

  await returnFromBackground();

  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
});
