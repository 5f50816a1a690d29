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

it("sees a failure that commits while it waits for the child's lock", async ({ server, topUp }) => {
  const result = await runBehindRowLock(
    server.database,
    () => server.postFeed('payments', buildPayment(topUp, { status: 'failed' })),
    {
      writeConcurrently: (transaction) =>
        transaction
          .updateTable('topUps')
          .set({ status: 'failed' })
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

it.for([
  ['amount must equal the credited 30000, received 500000', { amount: 500_000 }],
  [
    "status must stay succeeded after the credit of 2025-03-04T12:00:00.000Z, received 'failed'",
    { status: 'failed', occurredAt: buildInstant('15:00:01') },
  ],
])(
  'rejects a record after a success with "%s"',
  async ([message, overrides], { server, topUp }) => {
    await server.postFeed('payments', buildPayment(topUp));

    const { rejections } = await server.postFeed('payments', buildPayment(topUp, overrides));

    expect(rejections).toEqual([{ index: 0, code: 'CONFLICT', message }]);
  },
);

it('counts a repeated success and an earlier failure as duplicates', async ({ server, topUp }) => {
  const records = ['succeeded', 'succeeded', 'failed'].map((status) =>
    buildPayment(topUp, { status }),
  );

  expect((await server.postFeed('payments', records)).duplicateCount).toBe(2);
});

it('rejects a success with an amount of 0', async ({ server, topUp }) => {
  const { rejections } = await server.postFeed('payments', buildPayment(topUp, { amount: 0 }));

  expect(rejections).toMatchObject([{ code: 'INVALID_RECORD' }]);
});

it('tells only its creator that a declined top-up credited nothing', async ({
  server,
  parent,
  otherParent,
  topUp,
}) => {
  await server.postFeed('payments', buildPayment(topUp, { status: 'failed', amount: 0 }));

  expect(await parent.listNotificationTexts('topup')).toEqual([
    'Алия: a payment of 300 ₽ did not go through at 15:00. Nothing was credited',
  ]);
  expect(await otherParent.listNotificationTexts('topup')).toEqual([]);
});

it.for([
  ['failed', true],
  ['succeeded', false],
])(
  'gives the inbox item of a %s top-up isFailedTopUp %s',
  async ([status, isFailedTopUp], { server, parent, topUp }) => {
    await server.postFeed('payments', buildPayment(topUp, { status }));

    expect((await parent.getBody('/notifications')).items).toMatchObject([{ isFailedTopUp }]);
  },
);

it('reports no failure that the same request overrides', async ({ server, parent, topUp }) => {
  await server.postFeed('payments', [
    buildPayment(topUp, { status: 'failed' }),
    buildPayment(topUp),
  ]);

  expect(await parent.listNotificationTexts('topup')).toEqual([
    expect.stringContaining('topped up'),
  ]);
  expect((await parent.getBody(`/topups/${topUp.id}`)).failureReason).toBeNull();
});
