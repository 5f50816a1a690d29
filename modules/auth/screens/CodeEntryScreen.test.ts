import { requestCodeRoute, verifyCodeRoute } from '@balam/contract/auth';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeApiError } from '@/dev/fakes/fakeApi';
import { pasteText, pressButton, pressKeys } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { PARENT, TOKENS } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

const CODE_LABEL = 'Code from the text';
const VALID_CODE = '123456';

let app;
beforeEach(async () => {
  app = createTestApp();
  app.launch();
  await pressKeys('Phone number', '9123456789');
  await pressButton('Get code');
});

function listSubmittedCodes() {
  return app.api.listRequests(verifyCodeRoute).map(({ body }) => body.code);
}

async function submitCodeWhileOffline(code) {
  await screen.findByLabelText(CODE_LABEL);
  app.setOnline(false);
  await pressKeys(CODE_LABEL, code);
  await screen.findByText(/Cannot reach the server/);
  app.setOnline(true);
}

describe.each(['WRONG_CODE', 'CODE_EXPIRED'])('after %s', (errorCode) => {
  beforeEach(async () => {
    app.api.setHandler(verifyCodeRoute, ({ body }) => {
      if (body.code === VALID_CODE) return { ...TOKENS, parent: PARENT };
      throw new FakeApiError(422, { code: errorCode, message: 'Refused' });
    });
    await pressKeys(CODE_LABEL, '123465');
    await screen.findByText('Refused');
  });

  it.each([
    ['typed', pressKeys],
    ['pasted', pasteText],
  ])('signs in with a code that is %s without erasing', async (_, enterText) => {
    await enterText(CODE_LABEL, VALID_CODE);

    await screen.findByText('Unlock with fingerprint or face');
    expect(listSubmittedCodes()).toEqual(['123465', VALID_CODE]);
  });

  it('clears the error at the next key', async () => {
    await pressKeys(CODE_LABEL, '1');

    expect(screen.queryByText('Refused')).not.toBeOnTheScreen();
  });

  it('empties the field', () => {
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });
});

it('keeps a code that did not reach the server', async () => {
  await submitCodeWhileOffline(VALID_CODE);

  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue(VALID_CODE);
});

it('replaces a code that did not reach the server with the next keys', async () => {
  await submitCodeWhileOffline('999999');

  await pressKeys(CODE_LABEL, VALID_CODE);

  await screen.findByText('Unlock with fingerprint or face');
  expect(listSubmittedCodes()).toEqual([VALID_CODE]);
});

it('replaces a partly typed code with a pasted one', async () => {
  await pressKeys(CODE_LABEL, '12');

  await pasteText(CODE_LABEL, VALID_CODE);

  await screen.findByText('Unlock with fingerprint or face');
  expect(listSubmittedCodes()).toEqual([VALID_CODE]);
});

it('disables the form while the code is being checked', async () => {
  app.api.setHandler(verifyCodeRoute, () => new Promise(() => {}));

  await pressKeys(CODE_LABEL, VALID_CODE);

  await screen.findByRole('button', { name: 'Change number', disabled: true });
  expect(screen.getByLabelText(CODE_LABEL)).toBeDisabled();
});

it('enables the field when a lock ends', async () => {
  app.api.setError(verifyCodeRoute, 429, {
    code: 'PHONE_LOCKED',
    message: 'Locked',
    retryAfterSeconds: 279,
  });
  await pressKeys(CODE_LABEL, VALID_CODE);
  await screen.findByText(/Too many wrong codes.* in 4:\d\d$/);

  setPhoneTime(Date.now() + 279_000);

  await waitFor(() => expect(screen.getByLabelText(CODE_LABEL)).toBeEnabled());
});

describe('a request for a new code', () => {
  beforeEach(async () => {
    await pressKeys(CODE_LABEL, '12');
    setPhoneTime(Date.now() + 60_000);
  });

  it('is confirmed and empties the field', async () => {
    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it('shows the wait of the daily limit, and the last code can still be entered', async () => {
    app.api.setError(requestCodeRoute, 429, {
      code: 'RATE_LIMITED',
      message: 'Refused',
      retryAfterSeconds: 50_739,
    });

    await pressButton('Send a new code');

    expect(await screen.findByText(/Too many codes.* in 14:05:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toBeEnabled();
  });
});
