import { expect } from 'vitest';
import {
  buildInstant,
  buildPurchaseRecord,
  buildRefundRecord,
  buildTransitRecord,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

async function getLunch(parent) {
  return (await parent.getBody(`${CHILD_URL}/summary`)).lunch;
}

it("sums the purchases from 10:00 up to 16:00 on the school's clock", async ({
  server,
  parent,
}) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ occurredAt: buildInstant('09:59'), price: 1 }),
    buildPurchaseRecord({ occurredAt: '2025-03-04T07:10:00Z', price: 20 }),
    buildPurchaseRecord({ occurredAt: buildInstant('15:59:59'), price: 300 }),
    buildPurchaseRecord({ occurredAt: buildInstant('16:00'), price: 4000 }),
  ]);

  expect(await getLunch(parent)).toMatchObject({
    total: 320,
    paidAt: buildInstant('10:10'),
    items: [{ price: 20 }, { price: 300 }],
  });
});

it('shows a free meal with a total of 0', async ({ server, parent }) => {
  await server.postFeed('transactions', buildPurchaseRecord({ price: 0 }));

  expect(await getLunch(parent)).toMatchObject({
    total: 0,
    items: [{ name: 'Buckwheat with chicken' }],
  });
});

it("ignores rides and yesterday's lunch", async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ occurredAt: buildInstant('12:10', '2025-03-03') }),
    buildTransitRecord({ occurredAt: buildInstant('14:30') }),
  ]);

  expect(await getLunch(parent)).toBeNull();
});

it("ignores a purchase with tomorrow's date", async ({ server, parent }) => {
  await server.postFeed(
    'transactions',
    buildPurchaseRecord({ occurredAt: buildInstant('12:10', '2025-03-05') }),
  );

  expect((await parent.getBody(`${CHILD_URL}/summary`)).lunch).toBeNull();
});

it('totals what was debited, and the discounts apart from a purchase without items', async ({
  server,
  parent,
}) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ amount: 4750 }),
    buildPurchaseRecord({ amount: 10_000, items: [] }),
  ]);

  expect(await getLunch(parent)).toMatchObject({ total: 14_750, discountTotal: 4750 });
});

it('totals the cafeteria refunds since lunch was paid', async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ price: 20_600 }),
    buildRefundRecord({ amount: 20_600 }),
    buildRefundRecord({ amount: 1, occurredAt: buildInstant('12:09') }),
    buildRefundRecord({ amount: 20, refundedType: 'transit' }),
  ]);

  expect(await getLunch(parent)).toMatchObject({ total: 20_600, refundedTotal: 20_600 });
});
