import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, cancelAuthenticate } from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { biometrics } from '@/device/biometrics';
import { changeAppState, pressButton } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';

jest.mock('expo-local-authentication');

let app;
let pendingPrompt;

function settlePrompt(result) {
  pendingPrompt?.resolve(result);
  pendingPrompt = undefined;
}

/**
 * A prompt that starts in the background is never shown. While one is pending, Android answers a
 * new one with `app_cancel` and iOS cancels the old one.
 */
async function startPrompt() {
  if (pendingPrompt && Platform.OS === 'android') return { success: false, error: 'app_cancel' };
  settlePrompt({ success: false, error: 'system_cancel' });
  return new Promise((resolve) => {
    pendingPrompt = { resolve, isVisible: AppState.currentState === 'active' };
  });
}

async function cancelPrompt() {
  if (Platform.OS === 'ios') throw new Error('cancelAuthenticate is not available on ios');
  settlePrompt({ success: false, error: 'user_cancel' });
}

async function answerPrompt(result) {
  await waitFor(() => expect(pendingPrompt?.isVisible).toBe(true));
  await act(async () => settlePrompt(result));
}

async function launchLocked() {
  await app.launchSignedIn({ isBiometricEnabled: true });
  await screen.findByText('Balam is locked');
}

beforeEach(() => {
  pendingPrompt = undefined;
  authenticateAsync.mockReset().mockImplementation(startPrompt);
  cancelAuthenticate.mockImplementation(cancelPrompt);
  app = createTestApp();
  app.services.biometrics = biometrics;
});

it('prompts when an app that started in the background becomes active', async () => {
  AppState.currentState = 'background';
  await launchLocked();

  await changeAppState('active');
  await answerPrompt({ success: true });

  expect(await screen.findByText('Aliya')).toBeOnTheScreen();
});

it('does not prompt again when closing the prompt makes the app active', async () => {
  await launchLocked();
  await answerPrompt({ success: false, error: 'user_cancel' });

  await changeAppState('inactive');
  await changeAppState('active');

  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

describe('after the Unlock button replaces a prompt that was never shown', () => {
  beforeEach(async () => {
    await launchLocked();
    await waitFor(() => expect(pendingPrompt).toBeDefined());
    pendingPrompt.isVisible = false;
    await pressButton('Unlock');
  });

  it('unlocks with the new prompt', async () => {
    await answerPrompt({ success: true });

    expect(await screen.findByText('Aliya')).toBeOnTheScreen();
  });

  it('counts neither the replaced prompt nor an interrupted one as a failure', async () => {
    await answerPrompt({ success: false, error: 'system_cancel' });

    expect(screen.getByText('Use your fingerprint or face to continue')).toBeOnTheScreen();
  });
});
