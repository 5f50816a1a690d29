import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');

const LABELS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

it.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with hardware %s and enrolment %s reports availability as %s',
  async (hasHardware, isEnrolled, expected) => {
    hasHardwareAsync.mockResolvedValue(hasHardware);
    isEnrolledAsync.mockResolvedValue(isEnrolled);

    expect(await biometrics.isAvailable()).toBe(expected);
  },
);

it('excludes the passcode from the prompt', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticateUser(LABELS)).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...LABELS, disableDeviceFallback: true }),
  );
});

it.each([
  ['user_cancel', 'failure'],
  ['authentication_failed', 'failure'],
  ['unknown: -1000', 'failure'],
  ['system_cancel', 'interrupted'],
  ['app_cancel', 'interrupted'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
])('reports %s as %s', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticateUser(LABELS)).toBe(expected);
});
