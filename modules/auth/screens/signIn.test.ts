import { requestCodeRoute, verifyCodeRoute } from '@balam/contract/auth';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  pasteText,
  pressButton,
  pressControl,
  pressKeys,
  typeText,
} from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(() => {
  app = createTestApp();
  app.launch();
});

async function submitPhone(text = '9123456789') {
  await pressKeys('Phone number', text);
  await pressButton('Get code');
}

async function submitCode() {
  await submitPhone();
  await pressKeys('Code from the text', '123456');
}

function refuseCodeRequest(error) {
  app.api.setError(requestCodeRoute, 429, { message: 'Refused', ...error });
}

it.each(['8 (912) 345-67-89', '9123456789', '+7 912 345 67 89'])(
  'sends %s as +79123456789',
  async (text) => {
    await submitPhone(text);

    await screen.findByText('Enter the code');
    expect(app.api.listRequests(requestCodeRoute)).toMatchObject([
      { body: { phone: '+79123456789' } },
    ]);
  },
);

it('uses an edited country code', async () => {
  await typeText('Country code', '+375');
  await submitPhone('29 123-45-67');

  expect(await screen.findByText('We sent a text to +375 29 123 45 67')).toBeOnTheScreen();
});

it('explains an incomplete number', async () => {
  await submitPhone('912');

  expect(await screen.findByText('Enter your full mobile number')).toBeOnTheScreen();
});

it('continues to code entry when a code was sent a moment ago', async () => {
  refuseCodeRequest({ code: 'RESEND_TOO_SOON', retryAfterSeconds: 45, isCodeUsed: false });

  await submitPhone();

  expect(await screen.findByText(/New code in 0:/)).toBeOnTheScreen();
});

it.each([
  [{ code: 'RESEND_TOO_SOON', retryAfterSeconds: 39, isCodeUsed: true }, /just used.* in 0:\d\d$/],
  [{ code: 'PHONE_LOCKED', retryAfterSeconds: 279 }, /wrong codes.* in 4:\d\d$/],
  [{ code: 'RATE_LIMITED', retryAfterSeconds: 50_739 }, /were requested.* in 14:05:\d\d$/],
])('stays on the phone form and counts down the limit %j', async (error, expectedText) => {
  refuseCodeRequest(error);

  await submitPhone();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/We sent a text/)).not.toBeOnTheScreen();
});

it.each([
  ['the wait is over', () => setPhoneTime(Date.now() + 3_600_000)],
  ['the number changes', () => pressKeys('Phone number', '0')],
  ['the country code changes', () => typeText('Country code', '+375')],
])("clears a limit's message when %s", async (_, changeCondition) => {
  refuseCodeRequest({ code: 'RATE_LIMITED', retryAfterSeconds: 3600 });
  await submitPhone();
  await screen.findByText(/Too many codes/);

  await changeCondition();

  await waitFor(() => expect(screen.queryByText(/Too many codes/)).not.toBeOnTheScreen());
});

it('disables the phone form while it is being sent', async () => {
  app.api.setHandler(requestCodeRoute, () => new Promise(() => {}));

  await submitPhone();

  await screen.findByRole('button', { name: 'Get code', busy: true });
  expect(screen.getByLabelText('Phone number')).toBeDisabled();
});

it('opens the privacy policy', async () => {
  Linking.openURL.mockResolvedValue();

  await pressControl('link', 'Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://balam.example/privacy');
});

it('omits the privacy policy from a build without one', async () => {
  app.services.buildInfo = { appVersion: '1.2.3' };

  await app.restart();

  await screen.findByText('Get code');
  expect(screen.queryByText('Privacy policy')).not.toBeOnTheScreen();
});

it("recreates a number pad's accessory button in the chosen language", async () => {
  const englishInput = await screen.findByLabelText('Phone number');

  await pressControl('radio', 'Русский');

  const input = await screen.findByLabelText('Номер телефона');
  expect(input).toHaveProp('inputAccessoryViewButtonLabel', 'Готово');
  expect(input === englishInput).toBe(false);
});

it('signs in with the code from a pasted SMS', async () => {
  await submitPhone();

  await pasteText('Code from the text', 'Balam: your sign-in code is 123456. Do not share it');

  await screen.findByText('Unlock with fingerprint or face');
  expect(app.api.listRequests(verifyCodeRoute)).toMatchObject([{ body: { code: '123456' } }]);
});

it('shows the remaining tries after a wrong code', async () => {
  app.api.setError(verifyCodeRoute, 422, {
    code: 'WRONG_CODE',
    message: 'Wrong code',
    remainingAttempts: 4,
  });

  await submitCode();

  expect(await screen.findByText('Wrong code. 4 tries left')).toBeOnTheScreen();
});

it('disables resending while the phone is locked', async () => {
  app.api.setError(verifyCodeRoute, 429, {
    code: 'PHONE_LOCKED',
    message: 'Locked',
    retryAfterSeconds: 900,
  });

  await submitCode();

  await screen.findByText(/Too many wrong codes/);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
});

it('offers a new code after 60 s', async () => {
  await submitPhone();
  await screen.findByText(/New code in/);

  setPhoneTime(Date.now() + 60_000);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('keeps a language chosen before sign-in over a restart', async () => {
  await pressControl('radio', 'Татарча');
  await screen.findByText('Код алу');

  await app.restart();

  expect(await screen.findByText('Код алу')).toBeOnTheScreen();
});
