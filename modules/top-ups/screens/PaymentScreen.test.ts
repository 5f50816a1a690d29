import { listChildrenRoute } from '@balam/contract/children';
import { createTopUpRoute, dismissTopUpRoute, getTopUpRoute } from '@balam/contract/topUps';
import { act, screen } from '@testing-library/react-native';
import { changeAppState, pressButton } from '@/tests/support/app/interactions';
import { ALIYA, TIMUR, TOP_UP } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { findValueRow } from '@/tests/support/app/valueRows';
import { NOW } from '@/tests/support/records';

const SUCCESS = {
  status: 'succeeded',
  creditedAmount: 30_000,
  creditedAt: NOW,
  accountBalance: 80_000,
};
const SUCCESS_TITLE = 'Aliya · wallet topped up';

let app;
beforeEach(() => {
  app = createTestApp();
  app.services.PaymentView = jest.fn(app.services.PaymentView);
  app.api.setResponse(createTopUpRoute, TOP_UP);
  setTopUp();
});

function setTopUp(fields) {
  app.api.setResponse(getTopUpRoute, { ...TOP_UP, ...fields });
}

async function submitForm() {
  await app.launchSignedIn();
  await pressButton('Top up');
  await pressButton('Pay 300 ₽');
}

/** Returns the props of the payment page. */
async function openPaymentPage() {
  await submitForm();
  await screen.findByText(TOP_UP.paymentUrl);
  return app.services.PaymentView.mock.lastCall[0];
}

describe('when the payment page is closed without paying', () => {
  beforeEach(async () => {
    await openPaymentPage();
    await pressButton('Close');
  });

  it('says what happens either way', () => {
    expect(screen.getByText('The payment is not finished')).toBeOnTheScreen();
    expect(screen.getByText(/will be credited.*nothing will be charged/)).toBeOnTheScreen();
  });

  it('continues on the payment page', async () => {
    await pressButton('Continue');

    expect(screen.getByText(TOP_UP.paymentUrl)).toBeOnTheScreen();
  });

  it('hides the top-up and returns to Home', async () => {
    app.api.setResponse(dismissTopUpRoute);

    await pressButton('Hide');

    await screen.findByText('Today’s lunch');
    expect(app.api.listRequests(dismissTopUpRoute)).toMatchObject([
      { url: '/topups/top-up-1/dismiss' },
    ]);
  });

  it('says that the top-up is hidden when that response was lost', async () => {
    app.api.setLostResponse(dismissTopUpRoute, () => setTopUp({ isDismissed: true }));

    await pressButton('Hide');

    expect(await screen.findByText(/^Hidden/)).toBeOnTheScreen();
  });

  it('shows a success that the server confirms', async () => {
    setTopUp(SUCCESS);

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

it('waits for confirmation when the page reaches its end', async () => {
  const { onReturn } = await openPaymentPage();

  act(() => onReturn());

  expect(screen.getByText('Waiting for confirmation')).toBeOnTheScreen();
});

it('continues polling on return from a bank app', async () => {
  await openPaymentPage();
  await changeAppState('background');
  setTopUp(SUCCESS);

  await changeAppState('active');

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

it('clears the message about a missing bank app when another one opens', async () => {
  const { onError, onBankAppOpen } = await openPaymentPage();
  act(() => onError('bankAppMissing'));
  const message = screen.getByText(/^The bank app did not open/);

  act(() => onBankAppOpen());

  expect(message).not.toBeOnTheScreen();
});

it('shows the new balance', async () => {
  setTopUp(SUCCESS);

  await submitForm();

  expect(await findValueRow('Now in the wallet')).toHaveTextContent(/800 ₽/);
});

it('offers the next sibling who has not left the school', async () => {
  const formerPupil = { ...TIMUR, id: 'child-3', firstName: 'Kamil', leftAt: '2025-01-01' };
  app.api.setResponse(listChildrenRoute, { items: [ALIYA, formerPupil, TIMUR] });
  setTopUp(SUCCESS);
  await submitForm();

  await pressButton('Also top up: Timur');

  expect(await screen.findByRole('radio', { name: 'Wallet' })).toHaveTextContent(/777 ₽/);
});

it.each([
  ['declined', 'The payment did not go through'],
  ['expired', 'The payment has expired'],
])('explains a payment that is %s', async (failureReason, expectedTitle) => {
  setTopUp({ status: 'failed', failureReason });

  await submitForm();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('replaces a failure with a late success', async () => {
  setTopUp({ status: 'failed' });
  await submitForm();
  await screen.findByText('The payment did not go through');

  setTopUp(SUCCESS);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

it('retries a failed top-up with its amount', async () => {
  setTopUp({ status: 'failed', amount: 12_814 });
  await submitForm();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Amount, ₽')).toHaveDisplayValue('128.14');
});
