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
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

async function getBalances(parent) {
  return (await parent.getBody('/children')).items[0].balances;
}

it.for([
  ['a purchase', buildPurchaseRecord(), 40_500, 42_000],
  [
    'a purchase of two units',
    buildPurchaseRecord({ items: [{ ...BUCKWHEAT, qty: 2, price: 4550 }] }),
    40_900,
    42_000,
  ],
  ['a purchase above the balance', buildPurchaseRecord({ price: 54_500 }), -4500, 42_000],
  ['a subsidised purchase', buildPurchaseRecord({ amount: 4750 }), 45_250, 42_000],
  ['a free meal', buildPurchaseRecord({ amount: 0 }), 50_000, 42_000],
  [
    'half a portion',
    buildPurchaseRecord({ items: [{ ...BUCKWHEAT, qty: 0.5, price: 6000 }] }),
    47_000,
    42_000,
  ],
  [
    'two lines that each round up',
    buildPurchaseRecord({ items: Array(2).fill({ ...BUCKWHEAT, qty: 0.5, price: 1 }) }),
    49_998,
    42_000,
  ],
  [
    'a purchase without items',
    buildPurchaseRecord({ items: undefined, amount: 100 }),
    49_900,
    42_000,
  ],
  [
    'a purchase paid from transport',
    buildPurchaseRecord({ accountKind: 'TRANSPORT' }),
    50_000,
    32_500,
  ],
  ['a positive adjustment', buildAdjustmentRecord(), 59_500, 42_000],
  [
    'a negative adjustment',
    buildAdjustmentRecord({ accountKind: 'transport', amount: -2000 }),
    50_000,
    40_000,
  ],
  ['a ride', buildTransitRecord(), 50_000, 37_800],
  ['a ride paid from the wallet', buildTransitRecord({ accountKind: 'wallet' }), 45_800, 42_000],
  ['a top-up made elsewhere', buildTopUpRecord({ accountKind: 'transport' }), 50_000, 72_000],
  ['a refund', buildRefundRecord(), 59_500, 42_000],
  [
    'a refused purchase',
    buildPurchaseRecord({ type: 'refusedPurchase', reason: 'banned' }),
    50_000,
    42_000,
  ],
])('applies %s to the balances', async ([, record, wallet, transport], { server, parent }) => {
  expect(await server.postFeed('transactions', record)).toMatchObject({ acceptedCount: 1 });
  expect(await getBalances(parent)).toEqual({ wallet, transport });
});

it('debits once for a purchase without id that is sent twice', async ({ server, parent }) => {
  await server.postFeed('transactions', buildPurchaseRecord());

  expect(await server.postFeed('transactions', buildPurchaseRecord())).toMatchObject({
    duplicateCount: 1,
  });
  expect((await getBalances(parent)).wallet).toBe(40_500);
});

it('identifies a record without id by its parsed content', async ({ server }) => {
  const result = await server.postFeed('transactions', [
    buildTransitRecord(),
    buildTransitRecord({
      id: null,
      accountKind: 'transport',
      occurredAt: '2025-03-04T04:31:00.000Z',
    }),
  ]);

  expect(result).toMatchObject({ acceptedCount: 1, duplicateCount: 1 });
});

it('debits twice for purchases that differ only in id', async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ id: 'a' }),
    buildPurchaseRecord({ id: 'A' }),
  ]);

  expect((await getBalances(parent)).wallet).toBe(31_000);
});

it('rejects a known id with other content', async ({ server }) => {
  await server.postFeed('transactions', buildPurchaseRecord({ id: 't1' }));

  const { rejections } = await server.postFeed(
    'transactions',
    buildPurchaseRecord({ id: 't1', price: 100 }),
  );

  expect(rejections).toMatchObject([{ code: 'CONFLICT' }]);
});

it('accepts an id for only one of two children in concurrent requests', async ({ server }) => {
  const results = await Promise.all([
    server.postFeed('transactions', buildPurchaseRecord({ id: 't1' })),
    server.postFeed(
      'transactions',
      buildPurchaseRecord({ id: 't1', cardNumber: OTHER_CHILD.cardNumber }),
    ),
  ]);

  expect(results.flatMap((result) => result.rejections)).toMatchObject([{ code: 'CONFLICT' }]);
});

it('rejects a purchase whose total exceeds the limit', async ({ server }) => {
  const { rejections } = await server.postFeed(
    'transactions',
    buildPurchaseRecord({ items: [{ ...BUCKWHEAT, qty: 2, price: 60_000_000 }] }),
  );

  expect(rejections[0].message).toBe('items must total at most 100000000, received 120000000');
});

it.for([
  ['INVALID_RECORD', { occurredAt: buildInstant('15:01', '2025-03-05') }],
  ['UNKNOWN_REFERENCE', { cardNumber: '11112222' }],
])('answers %s to a purchase with %j', async ([code, overrides], { server }) => {
  const { rejections } = await server.postFeed('transactions', buildPurchaseRecord(overrides));

  expect(rejections).toMatchObject([{ code }]);
});

it.for([
  [
    'items[0].qty must have at most 3 decimals, received 0.3333',
    { items: [{ ...BUCKWHEAT, qty: 0.3333 }] },
  ],
  ['items[0].qty must be at least 0.001, received 0', { items: [{ ...BUCKWHEAT, qty: 0 }] }],
  ['items must not be empty when amount is absent, received []', { items: [] }],
  ['amount must be at least 0, received -4750', { amount: -4750 }],
  ["amount must equal the stored purchase's 9500, received 4750", { amount: 4750 }],
  [
    "accountKind must equal the stored purchase's wallet, received 'transport'",
    { accountKind: 'transport' },
  ],
])('rejects a second purchase alone with "%s"', async ([message, overrides], { server }) => {
  const result = await server.postFeed('transactions', [
    buildPurchaseRecord(),
    buildPurchaseRecord(overrides),
  ]);

  expect(result).toMatchObject({
    acceptedCount: 1,
    duplicateCount: 0,
    rejections: [{ index: 1, message }],
  });
});

it('tells purchases without items apart by amount', async ({ server }) => {
  const records = [100, 200].map((amount) => buildPurchaseRecord({ items: [], amount }));

  expect((await server.postFeed('transactions', records)).acceptedCount).toBe(2);
});

it.for([{}, { amount: 4750, accountKind: 'transport' }])(
  'gives a purchase with %j the content hash that 1.0.0 stored',
  async (overrides, { server }) => {
    await server.postFeed('transactions', buildPurchaseRecord(overrides));

    expect(await server.listRows('transactions')).toMatchObject([
      { contentHash: '72885378fd2f8e8400f0b5f22f96878c' },
    ]);
  },
);
