import { expect } from 'vitest';
import {
  BUCKWHEAT,
  buildAdjustmentRecord,
  buildInstant,
  buildPurchaseRecord,
  buildRefundRecord,
  buildTopUpRecord,
  buildTransitRecord,
  OTHER_CHILD,
  TODAY,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

const FOUR_DATES = ['2025-02-24', '2025-02-25', '2025-02-26', '2025-03-03'];

it("totals a month net of refunds, by the school's days", async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord(),
    buildRefundRecord({ amount: 2000 }),
    buildTransitRecord({ occurredAt: '2025-03-03T21:30:00Z' }),
    buildTopUpRecord(),
    buildAdjustmentRecord(),
  ]);

  const spending = await parent.getBody(`${CHILD_URL}/spending`);

  expect(spending).toMatchObject({
    month: '2025-03',
    cafeteriaTotal: 7500,
    transportTotal: 4200,
    topUpTotal: 30_000,
  });
  expect(spending.days[3]).toEqual({ date: TODAY, cafeteria: 7500, transport: 4200 });
});

it.for([
  ['five days in the window', 11, [...FOUR_DATES, '2025-02-02'], 3000],
  ['a fifth day before the window', null, [...FOUR_DATES, '2025-02-01'], 3000],
  ['a fifth day that is today', null, [...FOUR_DATES, TODAY], 3000],
  ['a negative balance', 0, [...FOUR_DATES, '2025-02-02'], 20_000],
])(
  'estimates the remaining days for %s as %s',
  async ([, expectedDayCount, dates, price], { server, parent }) => {
    await server.postFeed(
      'transactions',
      dates.map((date) => buildPurchaseRecord({ price, occurredAt: buildInstant('12:00', date) })),
    );

    expect((await parent.getBody(`${CHILD_URL}/summary`)).estimatedRemainingDayCount).toBe(
      expectedDayCount,
    );
  },
);

const FIFTH_DAY = { occurredAt: buildInstant('12:00', '2025-02-20') };

function buildDailyPurchases() {
  return FOUR_DATES.map((date) =>
    buildPurchaseRecord({ price: 3000, occurredAt: buildInstant('12:00', date) }),
  );
}

it.for([
  ['a ride paid from transport', null, [buildTransitRecord(FIFTH_DAY)]],
  ['a negative adjustment', null, [buildAdjustmentRecord({ ...FIFTH_DAY, amount: -3000 })]],
  ['a refunded purchase', null, [buildPurchaseRecord(FIFTH_DAY), buildRefundRecord(FIFTH_DAY)]],
  [
    'a purchase and a larger top-up',
    21,
    [buildPurchaseRecord({ ...FIFTH_DAY, price: 3000 }), buildTopUpRecord(FIFTH_DAY)],
  ],
])(
  'estimates the remaining days with a fifth day of %s as %s',
  async ([, expectedDayCount, records], { server, parent }) => {
    await server.postFeed('transactions', [...buildDailyPurchases(), ...records]);

    expect((await parent.getBody(`${CHILD_URL}/summary`)).estimatedRemainingDayCount).toBe(
      expectedDayCount,
    );
  },
);

it("estimates from the requested child's own wallet", async ({ server, parent }) => {
  await parent.post('/children', OTHER_CHILD);
  const records = [...buildDailyPurchases(), buildPurchaseRecord({ ...FIFTH_DAY, price: 3000 })];
  await server.postFeed(
    'transactions',
    records.map((record) => ({ ...record, cardNumber: OTHER_CHILD.cardNumber })),
  );

  const summary = await parent.getBody(`/children/${OTHER_CHILD.id}/summary`);

  expect(summary.estimatedRemainingDayCount).toBe(11);
});

it('totals a dish at list price under its latest name', async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ items: [{ ...BUCKWHEAT, name: 'Buckwheat', qty: 0.2 }], amount: 0 }),
    buildPurchaseRecord({ items: [{ ...BUCKWHEAT, qty: 0.1 }], occurredAt: buildInstant('09:00') }),
    buildPurchaseRecord(FIFTH_DAY),
  ]);

  expect((await parent.getBody(`${CHILD_URL}/spending`)).topItems).toEqual([
    { menuItemId: BUCKWHEAT.menuItemId, name: 'Buckwheat', qty: 0.3, total: 2850 },
  ]);
});

it('lists the five largest items, largest first', async ({ server, parent }) => {
  const items = [3, 1, 6, 2, 5, 4].map((price) => ({ ...BUCKWHEAT, menuItemId: price, price }));
  await server.postFeed('transactions', buildPurchaseRecord({ items }));

  const { topItems } = await parent.getBody(`${CHILD_URL}/spending`);

  expect(topItems.map(({ total }) => total)).toEqual([6, 5, 4, 3, 2]);
});
