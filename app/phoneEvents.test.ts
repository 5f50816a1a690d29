import { refreshSessionRoute } from '@balam/contract/auth';
import { act, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '@/common/theme/colors';
import { HandlerSet } from '@/dev/fakes/handlerSet';
import { pressButton, pressKeys, returnFromBackground } from '@/tests/support/app/interactions';
import { buildDay, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { PUSH } from '@/tests/support/records';

const HOUR_MS = 3_600_000;
const colorSchemeHandlers = new HandlerSet();

let app;
let colorScheme;

function subscribeToColorScheme(handler) {
  return colorSchemeHandlers.addHandler(handler);
}

function useSystemColorScheme() {
  return useSyncExternalStore(subscribeToColorScheme, () => colorScheme);
}

beforeEach(() => {
  app = createTestApp();
  colorScheme = 'light';
  useColorScheme.mockImplementation(useSystemColorScheme);
});

describe('a return from the background', () => {
  it('refreshes the expired token and Home without locking again', async () => {
    await app.launchSignedIn({ isBiometricEnabled: true });
    await screen.findByText('No entry recorded today');
    app.setFirstChild({ today: buildDay(['in 15:30']) });
    app.services.biometrics.result = 'failure';

    await returnFromBackground(HOUR_MS);

    expect(await screen.findByText('At school since 15:30')).toBeOnTheScreen();
    expect(app.api.listRequests(refreshSessionRoute)).toHaveLength(1);
  });

  it('keeps a partly typed code and counts the time that has passed', async () => {
    app.launch();
    await pressKeys('Phone number', '9123456789');
    await pressButton('Get code');
    await pressKeys('Code from the text', '123');

    await returnFromBackground(60_000);

    expect(screen.getByLabelText('Code from the text')).toHaveDisplayValue('123');
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('removes the warning about a channel that was turned on in the system settings', async () => {
    app.services.pushChannel.permissionStatus = 'muted';
    await app.launchSignedIn();
    await screen.findByText(/^Notifications will not arrive/);
    app.services.pushChannel.permissionStatus = 'granted';

    await returnFromBackground();

    expect(screen.queryByText(/^Notifications will not arrive/)).not.toBeOnTheScreen();
  });
});

describe('airplane mode', () => {
  it('opens the child of a push that was tapped behind the lock', async () => {
    await app.launchSignedIn({ isBiometricEnabled: true });
    await screen.findByText('500 ₽');
    app.setOnline(false);
    app.services.biometrics.result = 'failure';
    await app.restart();
    await screen.findByText(/Could not confirm/);
    app.services.pushChannel.emitTap({ ...PUSH.data, childId: TIMUR.id });
    app.services.biometrics.result = 'success';

    await pressButton('Unlock');

    expect(await screen.findByLabelText('Child: Timur')).toBeOnTheScreen();
  });

  it('keeps the typed phone for a retry', async () => {
    app.launch();
    await pressKeys('Phone number', '9123456789');
    app.setOnline(false);
    await pressButton('Get code');
    await screen.findByText(/Cannot reach the server/);
    app.setOnline(true);

    await pressButton('Get code');

    expect(await screen.findByText('We sent a text to +7 912 345 67 89')).toBeOnTheScreen();
  });
});

it.each([
  ['light', 'dark', DARK_COLORS],
  ['dark', 'light', LIGHT_COLORS],
])(
  'recolours an open form from %s to %s and keeps its text',
  async (initialScheme, newScheme, colors) => {
    colorScheme = initialScheme;
    await app.launchSignedIn();
    await pressButton('Add a child');
    await pressKeys('Card number', '96430');

    colorScheme = newScheme;
    act(() => void colorSchemeHandlers.emitValue());

    const input = screen.getByLabelText('Card number');
    expect(input).toHaveStyle({ color: colors.text, backgroundColor: colors.card });
    expect(input).toHaveDisplayValue('9643 0');
    expect(screen.getByText('Add')).toHaveStyle({ color: colors.textOnPrimary });
  },
);
