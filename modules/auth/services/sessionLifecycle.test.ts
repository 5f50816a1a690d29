import { refreshSessionRoute, revokeSessionRoute, verifyCodeRoute } from '@balam/contract/auth';
import { listChildrenRoute } from '@balam/contract/children';
import { deleteAccountRoute } from '@balam/contract/profile';
import { screen, waitFor } from '@testing-library/react-native';
import {
  changeAppState,
  openFromMoreTab,
  pressButton,
  returnFromBackground,
  signInWithCode,
  storeSession,
} from '@/tests/support/app/interactions';
import { PARENT, TOKENS, UNAUTHORIZED } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(async () => {
  app = createTestApp();
  await app.launchSignedIn();
  await screen.findByText('Aliya');
});

function readAllStorage() {
  return JSON.stringify([app.services.keyValueStorage.items, app.services.secureStorage.items]);
}

function listRevokedTokens() {
  return app.api.listRequests(revokeSessionRoute).map(({ body }) => body.refreshToken);
}

async function signOut() {
  await openFromMoreTab('Profile and settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Get code');
}

async function deleteAccount() {
  app.api.setResponse(deleteAccountRoute);
  await openFromMoreTab('Profile and settings');
  await pressButton('Delete account');
  await pressButton('Yes, delete');
  await screen.findByText('Get code');
}

async function refuseRefresh() {
  app.api.setError(listChildrenRoute, 401, UNAUTHORIZED);
  app.api.setError(refreshSessionRoute, 401, UNAUTHORIZED);
  await changeAppState('active');
  await screen.findByText('Your session has ended. Sign in again');
}

async function signInOtherParentFromUnlock() {
  await storeSession(app.services, { ...TOKENS, isBiometricEnabled: true });
  app.services.biometrics.result = 'unavailable';
  app.api.setResponse(verifyCodeRoute, {
    accessToken: 'access-9',
    refreshToken: 'refresh-9',
    parent: { ...PARENT, id: '9', phone: '+79170000009' },
  });
  await app.restart();
  await signInWithCode();
  await screen.findByText('Not now');
}

describe.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
  ['a refused refresh', refuseRefresh],
  ["another parent's sign-in from Unlock", signInOtherParentFromUnlock],
])('%s', (_name, endSession) => {
  it("removes the parent's data from the phone", async () => {
    await endSession();

    await waitFor(() =>
      expect(readAllStorage()).not.toMatch(/Aliya|child-1|9123456789|access-1|refresh-1/),
    );
  });

  it("stops the parent's pushes", async () => {
    await endSession();

    await waitFor(() => expect(listRevokedTokens()).toContain(TOKENS.refreshToken));
    expect(app.services.pushChannel.isRegistered).toBe(false);
  });
});

describe('an offline sign-out', () => {
  beforeEach(async () => {
    app.setOnline(false);
    await signOut();
  });

  it('keeps only the refresh token', () => {
    expect(app.services.secureStorage.items).toEqual({ 'pending-revocations.v1': '["refresh-1"]' });
    expect(app.services.keyValueStorage.items).toEqual({ installed: '1' });
  });

  it('revokes the session when the network returns, also after a restart', async () => {
    await app.restart();
    await screen.findByText('Get code');

    app.setOnline(true);

    await waitFor(() => expect(listRevokedTokens()).toContain(TOKENS.refreshToken));
  });
});

it('starts signed out after a reinstall that kept the keychain', async () => {
  const { keyValueStorage } = app.services;
  await keyValueStorage.multiRemove(await keyValueStorage.getAllKeys());

  await app.restart();

  expect(await screen.findByText('Get code')).toBeOnTheScreen();
});

describe('a start while secure storage cannot be read', () => {
  let readSpy;
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    readSpy = jest
      .spyOn(app.services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('User interaction is not allowed.'));
    await app.restart();
    await screen.findByText('Could not read your sign-in');
  });

  it.each([
    ['a retry', () => pressButton('Try again')],
    ['a return to the foreground', returnFromBackground],
  ])('restores the session and its cache after %s', async (_, retryRead) => {
    app.setOnline(false);
    readSpy.mockRestore();

    await retryRead();

    expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
  });

  it('says that a retry failed', async () => {
    await pressButton('Try again');

    expect(await screen.findByText('Something went wrong. Try again')).toBeOnTheScreen();
  });

  it('lets the parent sign in with a code', async () => {
    await pressButton('Sign in with a code');

    await signInWithCode();

    expect(await screen.findByText('Unlock with fingerprint or face')).toBeOnTheScreen();
  });
});
