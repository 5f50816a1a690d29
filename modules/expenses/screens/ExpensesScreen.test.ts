import { getMenuRoute } from '@balam/contract/foodBans';
import { getSpendingRoute } from '@balam/contract/spending';
import { listTransactionsRoute } from '@balam/contract/transactions';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { DISH, PURCHASE, SPENDING } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { findValueRow } from '@/tests/support/app/valueRows';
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

const CREDIT = {
  ...PURCHASE,
  id: 'top-up-7',
  type: 'topup',
  amount: 50_000,
  place: '',
  items: [],
  fee: 0,
};
const TOP_ITEMS = ['Pie', 'Soup', 'Tea', 'Apple', 'Juice'].map((name) => ({
  menuItemId: name,
  name,
  qty: 1.5,
  total: 6000,
}));

let app;
beforeEach(() => {
  app = createTestApp();
});

async function openExpenses(getPage = () => ({ items: [] })) {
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

  await pressControl('tab', 'Transport');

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

it('labels the total and the scale of the chart', async () => {
  await openExpenses();

  expect(await screen.findByText('Spent')).toBeOnTheScreen();
  expect(screen.getByText('200 ₽')).toBeOnTheScreen();
});

it.each([
  [['Discount', '−47.50 ₽'], { amount: -4750 }],
  [
    ['Buckwheat with chicken · 0.5 × 60 ₽', '30 ₽'],
    { amount: -4000, items: [{ ...BUCKWHEAT, qty: 0.5, price: 6000 }] },
  ],
  [['Not itemised', '5 ₽'], { amount: -10_000 }],
])('has the line %j in a receipt', async ([label, amountText], fields) => {
  await openExpenses(() => ({ items: [{ ...PURCHASE, ...fields }] }));

  await pressButton(/Buckwheat/);

  expect(await findValueRow(label)).toHaveTextContent(label + amountText);
});

it('names the account and the payer of each top-up', async () => {
  await openExpenses(() => ({
    items: [
      { ...CREDIT, isPaidByCurrentParent: true },
      { ...CREDIT, id: 't2', accountKind: 'transport', payerMaskedPhone: '••• 0002' },
    ],
  }));

  expect(await screen.findByRole('button', { name: 'Wallet top-up' })).toHaveTextContent(
    /from you/,
  );
  expect(screen.getByRole('button', { name: 'Transport top-up' })).toHaveTextContent(
    /from ••• 0002/,
  );
});

it.each([
  ['Child', 'Aliya', {}],
  ['Paid by', 'You', { isPaidByCurrentParent: true }],
  ['Paid by', '••• 0002', { payerMaskedPhone: '••• 0002' }],
  ['Reason', 'Debited twice', { type: 'adjustment', place: 'Debited twice' }],
])('shows "%s: %s" in the detail', async (label, value, fields) => {
  await openExpenses(() => ({ items: [{ ...CREDIT, ...fields }] }));

  await pressButton('+500 ₽');

  expect(await findValueRow(label)).toHaveTextContent(label + value);
});

it('copies the reference of a transaction', async () => {
  app.services.copyText = jest.fn(async () => {});
  await openExpenses(() => ({ items: [CREDIT] }));
  await pressButton('+500 ₽');

  await pressButton('Copy the reference');

  await screen.findByText('Reference copied');
  expect(app.services.copyText).toHaveBeenCalledWith('top-up-7');
});

it('gives a transaction of an unknown type a plain row', async () => {
  app.api.setUncheckedResponse(listTransactionsRoute, {
    items: [{ ...CREDIT, type: 'cashback' }],
    nextCursor: null,
  });
  await app.launchSignedIn();

  await pressControl('tab', 'Expenses');

  expect(await screen.findByRole('button', { name: 'Transaction' })).toHaveTextContent(/\+500 ₽/);
});

describe('top items', () => {
  beforeEach(async () => {
    app.api.setResponse(getSpendingRoute, { ...SPENDING, topItems: TOP_ITEMS });
    app.api.setResponse(getMenuRoute, { items: [DISH, { ...DISH, id: 'Soup', name: 'Soup' }] });
    await openExpenses();
    await screen.findByText('Top items');
  });

  it('shows the last two on request', async () => {
    expect(screen.getAllByText(/× 1.5/)).toHaveLength(3);

    await pressButton('2 more');

    expect(screen.getAllByText(/× 1.5/)).toHaveLength(5);
  });

  it("opens an item's ban switch first in the list", async () => {
    await pressButton('Soup × 1.5');

    expect((await screen.findAllByRole('switch'))[0]).toHaveTextContent(/^Soup/);
  });

  it('says that an item has left the menu', async () => {
    await pressButton('Pie × 1.5');

    expect(await screen.findByText(/^This dish is not on the menu now/)).toBeOnTheScreen();
  });
});
