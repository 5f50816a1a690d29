import { listChildrenRoute } from '@balam/contract/children';
import { getSummaryRoute } from '@balam/contract/summary';
import { createTopUpRoute, getTopUpRoute } from '@balam/contract/topUps';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  changeAppState,
  pressButton,
  pressControl,
  typeText,
} from '@/tests/support/app/interactions';
import { ALIYA, buildSummary } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { NOW } from '@/tests/support/records';

const TOP_UP = {
  id: 'top-up-1',
  childId: ALIYA.id,
  accountKind: 'wallet',
  amount: 30_000,
  fee: 0,
  status: 'pending',
  creditedAmount: null,
  paymentUrl: 'https://pay.example/1',
  createdAt: NOW,
};
const SUCCEEDED_TOP_UP = { ...TOP_UP, status: 'succeeded', creditedAmount: 30_000 };

let app;
beforeEach(() => {
  app = createTestApp();
  app.api.setResponse(createTopUpRoute, TOP_UP);
  app.api.setResponse(getTopUpRoute, TOP_UP);
});

async function openForm() {
  await app.launchSignedIn();
  await pressButton('Top up');
}

async function openPaymentPage() {
  await openForm();
  await pressButton('Pay 300 ₽');
  await screen.findByText(TOP_UP.paymentUrl);
}

function countIdempotencyKeys() {
  return new Set(
    app.api.listRequests(createTopUpRoute).map(({ headers }) => headers['idempotency-key']),
  ).size;
}

it.each([
  ['99,99', 'The minimum is 100 ₽'],
  ['15000,01', 'The maximum is 15,000 ₽'],
  ['100,505', /at most two digits/],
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

it('stays pending after the sheet is closed, until the server confirms', async () => {
  await openPaymentPage();

  await pressButton('Close');
  expect(await screen.findByText('Waiting for confirmation')).toBeOnTheScreen();

  app.api.setResponse(getTopUpRoute, SUCCEEDED_TOP_UP);
  expect(await screen.findByText('Top-up complete')).toBeOnTheScreen();
});

it('continues polling on return from a bank app', async () => {
  await openPaymentPage();
  await changeAppState('background');
  app.api.setResponse(getTopUpRoute, SUCCEEDED_TOP_UP);

  await changeAppState('active');

  expect(await screen.findByText('Top-up complete')).toBeOnTheScreen();
});

it('retries a failed top-up with its amount', async () => {
  await openPaymentPage();
  app.api.setResponse(getTopUpRoute, { ...TOP_UP, status: 'failed', amount: 12_814 });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Amount, ₽')).toHaveDisplayValue('128.14');
});

it.each(['Home', 'Expenses'])(
  'resumes a pending top-up from %s after a cold start',
  async (tabName) => {
    app.api.setResponse(getSummaryRoute, buildSummary({ pendingTopUps: [TOP_UP] }));
    await app.launchSignedIn();
    await pressControl('tab', tabName);

    await pressButton(/awaiting confirmation/);

    expect(await screen.findByText(TOP_UP.paymentUrl)).toBeOnTheScreen();
  },
);

it('opens from the low-balance banner', async () => {
  app.api.setResponse(listChildrenRoute, {
    items: [{ ...ALIYA, balances: { wallet: 15_500, transport: 0 } }],
  });
  await app.launchSignedIn();

  await pressButton('Less than 200 ₽ in the wallet');

  expect(await screen.findByLabelText('Amount, ₽')).toBeOnTheScreen();
});
