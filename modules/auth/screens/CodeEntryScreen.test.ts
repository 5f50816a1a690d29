import { verifyCodeRoute } from '@balam/contract/auth';
import { screen } from '@testing-library/react-native';
import { FakeApiError } from '@/dev/fakes/fakeApi';
import { pasteText, pressButton, pressKeys } from '@/tests/support/app/interactions';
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
