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
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import { buildPayment, postTopUp } from '../../../../tests/support/server/topUps.ts';

const TRANSACTIONS_URL = `${CHILD_URL}/transactions`;

function listIds({ items }) {
  return items.map((item) => item.id);
}

it.for([
  ['all', ['adjustment', 'purchase-refund', 'purchase', 'top-up', 'ride-refund', 'ride']],
  ['cafeteria', ['purchase-refund', 'purchase']],
  ['transport', ['ride-refund', 'ride']],
  ['topup', ['top-up']],
])('lists kind %s newest first', async ([kind, expectedIds], { server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ id: 'purchase' }),
    buildTransitRecord({ id: 'ride', accountKind: 'wallet' }),
    buildTopUpRecord({ id: 'top-up' }),
    buildAdjustmentRecord({ id: 'adjustment' }),
    buildRefundRecord({ id: 'purchase-refund' }),
    buildRefundRecord({
      id: 'ride-refund',
      refundedType: 'transit',
      occurredAt: buildInstant('08:00'),
    }),
  ]);

  expect(listIds(await parent.getBody(`${TRANSACTIONS_URL}?kind=${kind}`))).toEqual(expectedIds);
});

it("filters by the school's month", async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildPurchaseRecord({ id: 'february', occurredAt: '2025-02-28T20:59:59Z' }),
    buildPurchaseRecord({ id: 'march', occurredAt: '2025-02-28T21:00:00Z' }),
  ]);

  expect(listIds(await parent.getBody(`${TRANSACTIONS_URL}?month=2025-02`))).toEqual(['february']);
});

it('pages through transactions of one instant without a gap or a duplicate', async ({
  server,
  parent,
}) => {
  const ids = Array.from({ length: 100 }, (_, index) => `t${index}`);
  await server.postFeed(
    'transactions',
    ids.map((id) => buildPurchaseRecord({ id })),
  );

  const firstPage = await parent.getBody(TRANSACTIONS_URL);
  const lastPage = await parent.getBody(`${TRANSACTIONS_URL}?cursor=${firstPage.nextCursor}`);

  expect([...listIds(firstPage), ...listIds(lastPage)].sort()).toEqual(ids.sort());
  expect(lastPage.nextCursor).toBeNull();
});

it('returns 400 for a malformed cursor', async ({ parent }) => {
  expect(await parent.get(`${TRANSACTIONS_URL}?cursor=abc`)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^cursor /) },
  });
});

it('returns a purchase with its items', async ({ server, parent }) => {
  await server.postFeed('transactions', buildPurchaseRecord({ id: 'a/b' }));

  expect(await parent.getBody(`${TRANSACTIONS_URL}/a%2Fb`)).toEqual({
    id: 'a/b',
    type: 'purchase',
    accountKind: 'wallet',
    amount: -9500,
    place: 'Canteen 2',
    occurredAt: buildInstant('12:10'),
    items: [BUCKWHEAT],
    fee: null,
    payerMaskedPhone: null,
    isPaidByCurrentParent: false,
  });
});

it("returns 404 for another child's transaction", async ({ server, parent }) => {
  await server.postFeed(
    'transactions',
    buildPurchaseRecord({ id: 't1', cardNumber: OTHER_CHILD.cardNumber }),
  );

  expect((await parent.get(`${TRANSACTIONS_URL}/t1`)).status).toBe(404);
});

it('omits transactions before the requested month', async ({ server, parent }) => {
  await server.postFeed(
    'transactions',
    buildPurchaseRecord({ occurredAt: '2025-02-28T20:59:59Z' }),
  );

  expect(listIds(await parent.getBody(`${TRANSACTIONS_URL}?month=2025-03`))).toEqual([]);
});

it('pages by time when ids sort the other way', async ({ server, parent }) => {
  const records = Array.from({ length: 51 }, (_, index) =>
    buildPurchaseRecord({
      id: `t${99 - index}`,
      occurredAt: buildInstant(`12:${String(index).padStart(2, '0')}`),
    }),
  );
  await server.postFeed('transactions', records);

  const { nextCursor } = await parent.getBody(TRANSACTIONS_URL);

  expect(listIds(await parent.getBody(`${TRANSACTIONS_URL}?cursor=${nextCursor}`))).toEqual([
    't99',
  ]);
});

it('returns the requested one of several transactions', async ({ server, parent }) => {
  await server.postFeed('transactions', [
    buildTransitRecord({ id: 'ride' }),
    buildTopUpRecord({ id: 'top-up' }),
  ]);

  expect((await parent.getBody(`${TRANSACTIONS_URL}/top-up`)).id).toBe('top-up');
});

it('gives a top-up a fee of 0', async ({ server, parent }) => {
  await server.postFeed('transactions', buildTopUpRecord());

  expect((await parent.getBody(TRANSACTIONS_URL)).items).toMatchObject([{ fee: 0 }]);
});

it('names the account and the payer of each top-up', async ({ server, parent, otherParent }) => {
  const { body: ownTopUp } = await postTopUp(parent);
  const { body: otherTopUp } = await postTopUp(otherParent, { accountKind: 'transport' });
  await server.postFeed('payments', [buildPayment(ownTopUp), buildPayment(otherTopUp)]);
  await server.postFeed('transactions', buildTopUpRecord());

  expect((await parent.getBody(TRANSACTIONS_URL)).items).toMatchObject([
    { accountKind: 'transport', payerMaskedPhone: '••• 0022', isPaidByCurrentParent: false },
    { accountKind: 'wallet', payerMaskedPhone: null, isPaidByCurrentParent: true },
    { place: 'Bank', payerMaskedPhone: null, isPaidByCurrentParent: false },
  ]);
});

it.for([
  ['••• 0022', null],
  [null, new Date(0)],
])(
  'names the payer as %s when their deletionRequestedAt is %s',
  async ([expectedPhone, deletionRequestedAt], { server, parent, otherParent }) => {
    const { body: topUp } = await postTopUp(otherParent);
    await server.postFeed('payments', buildPayment(topUp));
    await server.database
      .updateTable('parents')
      .set({ deletionRequestedAt })
      .where('id', '=', otherParent.parent.id)
      .execute();

    const transaction = await parent.getBody(`${TRANSACTIONS_URL}/top-up-${topUp.id}`);

    expect(transaction.payerMaskedPhone).toBe(expectedPhone);
  },
);
