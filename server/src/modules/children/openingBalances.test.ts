import { expect } from 'vitest';
import {
  buildInstant,
  buildPurchaseRecord,
  buildRefusalRecord,
  CHILD,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import { getWalletBalance } from '../../../../tests/support/server/topUps.ts';

const OPENING_AT = buildInstant('13:00');
const OPENED_CHILD = { ...CHILD, openingBalancesAt: OPENING_AT };

it('lists imported history without changing the balance', async ({ server, parent }) => {
  await server.postFeed('children', OPENED_CHILD);

  await server.postFeed('transactions', buildPurchaseRecord({ price: 190_000 }));

  expect((await parent.getBody(`${CHILD_URL}/transactions`)).items).toHaveLength(1);
  expect(await getWalletBalance(parent)).toBe(50_000);
});

it('notifies no one about history', async ({ server, parent }) => {
  await server.postFeed('children', OPENED_CHILD);

  await server.postFeed('transactions', [buildPurchaseRecord(), buildRefusalRecord()]);

  expect((await parent.getBody('/notifications')).items).toEqual([]);
});

it('debits a purchase made at openingBalancesAt', async ({ server, parent }) => {
  await server.postFeed('children', OPENED_CHILD);

  await server.postFeed('transactions', buildPurchaseRecord({ occurredAt: OPENING_AT }));

  expect(await getWalletBalance(parent)).toBe(40_500);
});

it.for([
  ['the same', OPENED_CHILD],
  ['no', CHILD],
])(
  'counts a record with %s openingBalancesAt as a duplicate after an import',
  async ([, record], { server }) => {
    await server.postFeed('children', OPENED_CHILD);
    await server.postFeed('transactions', buildPurchaseRecord());

    expect((await server.postFeed('children', record)).duplicateCount).toBe(1);
  },
);

it.for([
  ['CONFLICT', buildInstant('12:00')],
  ['INVALID_RECORD', buildInstant('15:01', '2025-03-05')],
])(
  'answers %s to a second openingBalancesAt of %s',
  async ([code, openingBalancesAt], { server }) => {
    const { rejections } = await server.postFeed('children', [
      OPENED_CHILD,
      { ...CHILD, openingBalancesAt },
    ]);

    expect(rejections).toMatchObject([{ index: 1, code }]);
  },
);

it.for([
  ['12:59:59', [{ code: 'CONFLICT' }]],
  ['13:00', []],
])(
  'answers openingBalancesAt after a stored purchase of %s with %j',
  async ([time, expectedRejections], { server }) => {
    await server.postFeed('transactions', [
      buildPurchaseRecord({ occurredAt: buildInstant(time) }),
      buildPurchaseRecord({ occurredAt: buildInstant('14:00') }),
    ]);

    expect((await server.postFeed('children', OPENED_CHILD)).rejections).toMatchObject(
      expectedRejections,
    );
  },
);
