import { expect } from 'vitest';
import {
  buildInstant,
  buildPurchaseRecord,
  buildRefundRecord,
  buildTopUpRecord,
  buildTransitRecord,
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
