import { requestCodeRoute, verifyCodeRoute } from '@balam/contract/auth';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(() => {
  app = createTestApp();
  app.launch();
});

async function submitPhone(text = '9123456789') {
  await typeText('Phone number', text);
  await pressButton('Get code');
}

async function submitCode(text = '123456') {
  await submitPhone();
  await typeText('Code from the text', text);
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
  app.api.setError(requestCodeRoute, 429, {
    code: 'RESEND_TOO_SOON',
    message: 'Too soon',
    retryAfterSeconds: 45,
  });

  await submitPhone();

  expect(await screen.findByText(/New code in 0:/)).toBeOnTheScreen();
});

it('signs in with the code from a pasted SMS', async () => {
  await submitCode('Balam: your sign-in code is 123456. Do not share it');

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
