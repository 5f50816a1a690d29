import { getSummaryRoute } from '@balam/contract/summary';
import { screen } from '@testing-library/react-native';
import { pressButton } from '@/tests/support/app/interactions';
import { buildSummary, LUNCH } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { findValueRow } from '@/tests/support/app/valueRows';
import { BUCKWHEAT, buildInstant, TODAY } from '@/tests/support/records';

const REFUSED_PURCHASE = {
  occurredAt: buildInstant('12:10'),
  items: [BUCKWHEAT, BUCKWHEAT],
  total: 19_000,
};
const LOW_BALANCES = { wallet: 1900, transport: 0 };

let app;
beforeEach(() => {
  app = createTestApp();
});

async function launchWithSummary(fields) {
  app.api.setResponse(getSummaryRoute, buildSummary(fields));
  await app.launchSignedIn();
  await screen.findByText('Today’s lunch');
}

it('opens Top up on the wallet from a refused lunch', async () => {
  await launchWithSummary({ refusedPurchase: REFUSED_PURCHASE });

  await pressButton('12:10 · Buckwheat with chicken and 1 more, 190 ₽');

  expect(await screen.findByRole('radio', { name: 'Wallet' })).toBeChecked();
});

it('shows a refused lunch instead of the low-balance banner', async () => {
  app.setFirstChild({ balances: LOW_BALANCES });

  await launchWithSummary({ refusedPurchase: REFUSED_PURCHASE });

  expect(screen.queryByText(/^Less than 200/)).not.toBeOnTheScreen();
});

it("hides the refusal of yesterday's summary", async () => {
  await launchWithSummary({ refusedPurchase: REFUSED_PURCHASE, date: '2025-03-03' });

  expect(screen.queryByText('Not enough money at the cafeteria')).not.toBeOnTheScreen();
});

it.each([
  ['Refunded', '+95 ₽', { refundedTotal: 9500 }],
  ['Discount', '−47.50 ₽', { total: 4750, discountTotal: 4750 }],
  ['Not itemised', '100 ₽', { total: 14_750, discountTotal: 4750 }],
])('shows "%s %s" with lunch', async (label, amountText, fields) => {
  await launchWithSummary({ lunch: { ...LUNCH, ...fields } });

  expect(await findValueRow(label)).toHaveTextContent(label + amountText);
});

it('offers no top-up for a child who has left the school', async () => {
  app.setFirstChild({ leftAt: TODAY, balances: LOW_BALANCES });

  await launchWithSummary();

  expect(screen.getByText(/^The child has left the school/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  expect(screen.queryByText(/^Less than 200/)).not.toBeOnTheScreen();
});
