import { expect } from 'vitest';
import {
  buildAdjustmentRecord,
  buildBalanceRecord,
  buildInstant,
  buildPurchaseRecord,
  buildTransitRecord,
  CHILD,
  OTHER_CHILD,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import { getWalletBalance } from '../../../../tests/support/server/topUps.ts';

const DOUBLE_PURCHASE = [buildPurchaseRecord({ id: 'a' }), buildPurchaseRecord({ id: 'b' })];

it('reports both values of a differing balance and changes nothing', async ({ server, parent }) => {
  await server.postFeed('transactions', DOUBLE_PURCHASE);

  const { rejections } = await server.postFeed('balances', buildBalanceRecord(40_500));

  expect(rejections).toEqual([
    {
      index: 0,
      code: 'CONFLICT',
      message: "balance must equal the ledger's 31000 kopecks, received 40500",
    },
  ]);
  expect(await getWalletBalance(parent)).toBe(31_000);
});

it('accepts the balance after an adjustment', async ({ server }) => {
  await server.postFeed('transactions', [...DOUBLE_PURCHASE, buildAdjustmentRecord()]);

  expect((await server.postFeed('balances', buildBalanceRecord(40_500))).acceptedCount).toBe(1);
});

it('checks each record of a request through its own asOf', async ({ server }) => {
  await server.postFeed('transactions', [buildPurchaseRecord(), buildTransitRecord()]);

  const { rejections } = await server.postFeed('balances', [
    buildBalanceRecord(50_000, { asOf: buildInstant('07:00') }),
    buildBalanceRecord(37_800, { accountKind: 'transport' }),
    buildBalanceRecord(50_000, { asOf: buildInstant('12:09:59') }),
    buildBalanceRecord(40_500, { asOf: buildInstant('12:10') }),
    buildBalanceRecord(42_000, { accountKind: 'Transport', asOf: buildInstant('07:00') }),
  ]);

  expect(rejections).toEqual([]);
});

it("does not apply one child's asOf to another", async ({ server }) => {
  await server.postFeed('transactions', buildPurchaseRecord());

  const { rejections } = await server.postFeed('balances', [
    buildBalanceRecord(40_500),
    buildBalanceRecord(50_000, { childId: OTHER_CHILD.id, asOf: buildInstant('07:00') }),
  ]);

  expect(rejections).toEqual([]);
});

it('leaves history out of a balance before openingBalancesAt', async ({ server }) => {
  await server.postFeed('children', { ...CHILD, openingBalancesAt: buildInstant('13:00') });
  await server.postFeed('transactions', [
    buildPurchaseRecord(),
    buildPurchaseRecord({ occurredAt: buildInstant('13:00') }),
  ]);

  const { rejections } = await server.postFeed(
    'balances',
    buildBalanceRecord(50_000, { asOf: buildInstant('07:00') }),
  );

  expect(rejections).toEqual([]);
});

it.for([
  ['UNKNOWN_REFERENCE', { childId: 'unknown' }],
  ['INVALID_RECORD', { asOf: buildInstant('15:01', '2025-03-05') }],
])('answers %s to a balance with %j', async ([code, overrides], { server }) => {
  const { rejections } = await server.postFeed('balances', buildBalanceRecord(50_000, overrides));

  expect(rejections).toMatchObject([{ code }]);
});

it("checks a balance only under the child's lock", async ({ server }) => {
  const result = await runBehindRowLock(server.database, () =>
    server.postFeed('balances', buildBalanceRecord(50_000)),
  );

  expect(result.acceptedCount).toBe(1);
});
