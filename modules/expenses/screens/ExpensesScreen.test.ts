import { listTransactionsRoute } from '@balam/contract/transactions';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { PURCHASE } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { BUCKWHEAT, buildInstant } from '@/tests/support/records';

const RIDE = {
  ...PURCHASE,
  id: 't2',
  type: 'transit',
  amount: -4200,
  place: 'Bus 35',
  items: [],
  occurredAt: buildInstant('00:30', '2025-03-03'),
};

async function openExpenses(getPage) {
  const app = createTestApp();
  app.api.setHandler(listTransactionsRoute, ({ query }) => ({
    nextCursor: null,
    ...getPage(query),
  }));
  await app.launchSignedIn();
  await pressControl('tab', 'Expenses');
}

it("groups transactions by the school's date", async () => {
  await openExpenses(() => ({ items: [PURCHASE, RIDE] }));

  const texts = await screen.findAllByText(/^(Today|Yesterday|Buckwheat with chicken|Bus 35)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    'Buckwheat with chicken',
    'Yesterday',
    'Bus 35',
  ]);
});

it('filters by kind', async () => {
  await openExpenses(({ kind }) => ({ items: kind === 'transport' ? [RIDE] : [PURCHASE] }));

  await pressControl('radio', 'Transport');

  expect(await screen.findByText('Bus 35')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await openExpenses(({ cursor }) =>
    cursor ? { items: [RIDE] } : { items: [PURCHASE], nextCursor: 'page-2' },
  );
  await screen.findByText('Buckwheat with chicken');

  fireEvent(screen.getByTestId('query-list'), 'endReached');

  expect(await screen.findByText('Bus 35')).toBeOnTheScreen();
});

it('says when a month has no transactions', async () => {
  await openExpenses(() => ({ items: [] }));

  expect(await screen.findByText('No transactions')).toBeOnTheScreen();
});

it('opens a purchase with quantities, prices, place and time', async () => {
  await openExpenses(() => ({
    items: [{ ...PURCHASE, amount: -9100, items: [{ ...BUCKWHEAT, qty: 2, price: 4550 }] }],
  }));

  await pressButton(/Buckwheat/);

  for (const text of [
    'Buckwheat with chicken · 2 × 45.50 ₽',
    '−91 ₽',
    'Canteen 2',
    '4 March 2025',
    '12:10',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('gives the chart a text equivalent', async () => {
  await openExpenses(() => ({ items: [] }));

  expect(await screen.findByLabelText('Spending by day. 4 March: 157 ₽')).toBeOnTheScreen();
});
