import { expect } from 'vitest';
import { buildInstant } from '../../../../tests/support/records.ts';
import { it as baseIt } from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import {
  buildPayment,
  getWalletBalance,
  postTopUp,
} from '../../../../tests/support/server/topUps.ts';

const it = baseIt.extend('topUp', async ({ parent }) => (await postTopUp(parent)).body);

it.for([
  [['succeeded', 'succeeded'], 'succeeded', 80_000],
  [['failed', 'succeeded'], 'succeeded', 80_000],
  [['succeeded', 'failed'], 'succeeded', 80_000],
  [['failed'], 'failed', 50_000],
])(
  'ends %j as %s with a balance of %i',
  async ([statuses, expectedStatus, expectedBalance], { server, parent, topUp }) => {
    for (const status of statuses) {
      await server.postFeed('payments', buildPayment(topUp, { status }));
    }

    expect((await parent.getBody(`/topups/${topUp.id}`)).status).toBe(expectedStatus);
    expect(await getWalletBalance(parent)).toBe(expectedBalance);
  },
);

it('credits the amount that was paid', async ({ server, parent, topUp }) => {
  await server.postFeed('payments', buildPayment(topUp, { amount: 25_000 }));

  expect(await getWalletBalance(parent)).toBe(75_000);
  expect((await parent.getBody(`/topups/${topUp.id}`)).creditedAmount).toBe(25_000);
});

it('rejects an unknown top-up', async ({ server }) => {
  expect(
    (await server.postFeed('payments', buildPayment({ id: 'unknown' }))).rejections,
  ).toMatchObject([{ code: 'UNKNOWN_REFERENCE' }]);
});

it('credits a transport top-up to transport', async ({ server, parent }) => {
  const { body: topUp } = await postTopUp(parent, { accountKind: 'transport' });

  await server.postFeed('payments', buildPayment(topUp));

  expect((await parent.getBody('/children')).items[0].balances).toEqual({
    wallet: 50_000,
    transport: 72_000,
  });
});

it("sees a success that commits while it waits for the child's lock", async ({ server, topUp }) => {
  const result = await runBehindRowLock(
    server.database,
    () => server.postFeed('payments', buildPayment(topUp)),
    {
      writeConcurrently: (transaction) =>
        transaction
          .updateTable('topUps')
          .set({ status: 'succeeded', creditedAmount: topUp.amount })
          .where('id', '=', topUp.id)
          .execute(),
    },
  );

  expect(result.duplicateCount).toBe(1);
});

it('counts a second failure as a duplicate', async ({ server, topUp }) => {
  const failure = buildPayment(topUp, { status: 'failed' });

  expect((await server.postFeed('payments', [failure, failure])).duplicateCount).toBe(1);
});

it('rejects a payment over 24 hours in the future', async ({ server, topUp }) => {
  const payment = buildPayment(topUp, { occurredAt: buildInstant('15:01', '2025-03-05') });

  expect((await server.postFeed('payments', payment)).rejections).toMatchObject([
    { code: 'INVALID_RECORD' },
  ]);
});

it.for([
  [25_000, 1],
  [30_000, 0],
])(
  'logs a paid amount of %i as different %i times',
  async ([amount, expectedCount], { server, topUp }) => {
    await server.postFeed('payments', buildPayment(topUp, { amount }));

    expect(server.logLines.filter((line) => line.includes('Paid amount differs'))).toHaveLength(
      expectedCount,
    );
  },
);
