import { expect } from 'vitest';
import {
  BUCKWHEAT,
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
