import { listChildrenRoute } from '@balam/contract/children';
import { createTopUpRoute, getTopUpRoute } from '@balam/contract/topUps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/tests/support/app/interactions';
import { ALIYA, TOP_UP } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { PUSH } from '@/tests/support/records';

let app;
beforeEach(() => {
  app = createTestApp();
  app.api.setHandler(createTopUpRoute, ({ body }) => ({ ...TOP_UP, ...body }));
  app.api.setResponse(getTopUpRoute, TOP_UP);
});

async function openForm() {
  await app.launchSignedIn();
  await pressButton('Top up');
}

function countIdempotencyKeys() {
  return new Set(
    app.api.listRequests(createTopUpRoute).map(({ headers }) => headers['idempotency-key']),
  ).size;
}

it.each([
  ['99,99', 'The minimum is 100 ₽'],
  ['15000,01', 'The maximum is 15,000 ₽'],
  ['15,001', 'The maximum is 15,000 ₽'],
  ['100.505', /at most two digits/],
  ['1e3', /Enter the amount in digits/],
])('disables the button for %s and says why', async (text, expectedMessage) => {
  await openForm();

  await typeText('Amount, ₽', text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

it('sends the chosen account and preset', async () => {
  await openForm();

  await pressControl('radio', /^Transport/);
  await pressControl('radio', '1,000 ₽');
  await pressButton('Pay 1,000 ₽');

  await screen.findByText(TOP_UP.paymentUrl);
  expect(app.api.listRequests(createTopUpRoute)[0].body).toEqual({
    childId: ALIYA.id,
    accountKind: 'transport',
    amount: 100_000,
  });
});

it('uses one idempotency key for a double tap', async () => {
  await openForm();
  const payButton = await screen.findByRole('button', { name: 'Pay 300 ₽' });

  fireEvent.press(payButton);
  fireEvent.press(payButton);

  await screen.findByText(TOP_UP.paymentUrl);
  expect(countIdempotencyKeys()).toBe(1);
});

async function submitWhileOperatorIsDown() {
  app.api.setError(createTopUpRoute, 503, {
    code: 'OPERATOR_UNAVAILABLE',
    message: 'Operator is down',
  });
  await openForm();
  await pressButton('Pay 300 ₽');
  await screen.findByText('Operator is down');
  app.api.setResponse(createTopUpRoute, TOP_UP);
}

it.each([/^Transport/, '1,000 ₽'])(
  'uses a new idempotency key after choosing %s',
  async (option) => {
    await submitWhileOperatorIsDown();

    await pressControl('radio', option);
    await pressButton(/^Pay/);

    await screen.findByText(TOP_UP.paymentUrl);
    expect(countIdempotencyKeys()).toBe(2);
  },
);

it('uses a new idempotency key for the same amount in a new form', async () => {
  await submitWhileOperatorIsDown();
  await app.restart();

  await pressButton('Top up');
  await pressButton('Pay 300 ₽');

  await screen.findByText(TOP_UP.paymentUrl);
  expect(countIdempotencyKeys()).toBe(2);
});

it('reuses the idempotency key on a retry', async () => {
  await submitWhileOperatorIsDown();

  await pressButton('Pay 300 ₽');

  await screen.findByText(TOP_UP.paymentUrl);
  expect(countIdempotencyKeys()).toBe(1);
});

it('opens from the low-balance banner', async () => {
  app.api.setResponse(listChildrenRoute, {
    items: [{ ...ALIYA, balances: { wallet: 15_500, transport: 0 } }],
  });
  await app.launchSignedIn();

  await pressButton('Less than 200 ₽ in the wallet');

  expect(await screen.findByLabelText('Amount, ₽')).toBeOnTheScreen();
});

it.each([{ type: 'lowBalance' }, { type: 'topup', isFailedTopUp: true }])(
  'opens on Transport from the push %j',
  async (fields) => {
    await openForm();
    await screen.findByLabelText('Amount, ₽');

    act(() =>
      app.services.pushChannel.emitTap({ ...PUSH.data, ...fields, accountKind: 'transport' }),
    );

    expect(
      await screen.findByRole('radio', { name: 'Transport', checked: true }),
    ).toBeOnTheScreen();
  },
);

it('disables the form while the top-up is being created', async () => {
  app.api.setHandler(createTopUpRoute, () => new Promise(() => {}));
  await openForm();

  await pressButton('Pay 300 ₽');

  expect(screen.getByRole('radio', { name: 'Transport' })).toBeDisabled();
  expect(screen.getByLabelText('Amount, ₽')).toBeDisabled();
});

it('clears the error when the account changes', async () => {
  await submitWhileOperatorIsDown();

  await pressControl('radio', 'Transport');

  expect(screen.queryByText('Operator is down')).not.toBeOnTheScreen();
});

it('remembers the last amount over a restart', async () => {
  await openForm();
  await typeText('Amount, ₽', '1,000');
  await pressButton('Pay 1,000 ₽');
  await screen.findByText(TOP_UP.paymentUrl);
  await app.restart();

  await pressButton('Top up');

  expect(await screen.findByLabelText('Amount, ₽')).toHaveDisplayValue('1000');
});
