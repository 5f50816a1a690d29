import { expect, vi } from 'vitest';
import { NOW } from '../../../../tests/support/records.ts';
import { it as baseIt, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import {
  buildPayment,
  getWalletBalance,
  postTopUp,
} from '../../../../tests/support/server/topUps.ts';
import { ApiError, OPERATOR_UNAVAILABLE } from '../../infrastructure/http/errors.ts';

const it = baseIt.extend('topUp', async ({ parent }) => (await postTopUp(parent)).body);

async function runPolls(server, ...delays) {
  for (const delay of delays) {
    server.clock.advanceBy(delay);
    await server.deliverDueRows();
  }
}

/** Runs each of the next `pollCount` polls when it is due, and returns the seconds before each. */
async function listPollDelays(server, pollCount) {
  const delays = [];
  while (delays.length < pollCount) {
    const [{ dueAt }] = await server.listRows('operatorOutbox');
    delays.push((dueAt - server.clock.getNow()) / 1000);
    server.clock.setNow(dueAt);
    await server.deliverDueRows();
  }
  return delays;
}

async function listTopUpTexts(server) {
  return (await server.signInParent()).listNotificationTexts('topup');
}

it('polls until the operator confirms a payment whose callback was lost', async ({
  server,
  parent,
  topUp,
}) => {
  server.operatorGateway.getPayment
    .mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE))
    .mockResolvedValueOnce({ topUpId: topUp.id, status: 'pending' })
    .mockResolvedValue(buildPayment(topUp));

  await runPolls(server, { seconds: 10 }, { minutes: 1 }, { minutes: 1 });

  expect(await getWalletBalance(parent)).toBe(80_000);
});

it('credits and notifies once when it coincides with the callback', async ({
  server,
  parent,
  topUp,
}) => {
  server.operatorGateway.getPayment.mockResolvedValue(buildPayment(topUp));
  server.clock.advanceBy({ seconds: 30 });

  await Promise.all([
    server.deliverDueRows(),
    runConcurrently(4, () => server.postFeed('payments', buildPayment(topUp))),
  ]);

  expect(await getWalletBalance(parent)).toBe(80_000);
  expect(await parent.listNotificationTexts('topup')).toEqual([
    'Алия: wallet topped up by 300 ₽ at 15:00. Now 800 ₽',
  ]);
});

it('does not poll a top-up whose callback has arrived', async ({ server, topUp }) => {
  await server.postFeed('payments', buildPayment(topUp));
  server.clock.advanceBy({ seconds: 10 });

  await server.deliverDueRows();

  expect(server.operatorGateway.getPayment).not.toHaveBeenCalled();
});

it.for([
  ['an accepted', 0, NOW],
  ['a rejected', 1, '2030-01-01T00:00:00Z'],
])(
  'after %s answer leaves %i calls queued',
  async ([, expectedCount, occurredAt], { server, topUp }) => {
    server.operatorGateway.getPayment.mockResolvedValue(buildPayment(topUp, { occurredAt }));
    server.clock.advanceBy({ seconds: 10 });

    await server.deliverDueRows();

    expect(await server.listRows('operatorOutbox')).toHaveLength(expectedCount);
  },
);

it('does not treat a pending answer as a rejected record', async ({ server, parent }) => {
  await postTopUp(parent);
  server.clock.advanceBy({ seconds: 10 });

  await server.deliverDueRows();

  expect(server.logLines.join()).not.toContain('Feed record rejected');
});

it('credits a failed payment that succeeds without a callback', async ({
  server,
  parent,
  topUp,
}) => {
  const failure = buildPayment(topUp, { status: 'failed' });
  await server.postFeed('payments', failure);
  server.operatorGateway.getPayment
    .mockResolvedValueOnce(failure)
    .mockResolvedValue(buildPayment(topUp));

  await runPolls(server, { seconds: 10 }, { minutes: 1 });

  expect(await getWalletBalance(parent)).toBe(80_000);
});

it.for([
  ['pending', [10, 20, 40, 80, 120, 120]],
  ['failed', [10, 20, 40, 80, 160, 320, 640, 1280, 2560, 3600]],
])(
  'polls a %s payment after %j seconds, before jitter',
  async ([status, expectedDelays], { server, topUp, onTestFinished }) => {
    const random = vi.spyOn(Math, 'random').mockReturnValue(0);
    onTestFinished(() => random.mockRestore());
    server.operatorGateway.getPayment.mockResolvedValue(buildPayment(topUp, { status }));

    expect(await listPollDelays(server, expectedDelays.length)).toEqual(expectedDelays);
  },
);

it.for([
  ['404', null],
  ['pending', { status: 'pending' }],
])(
  'fails a top-up and stops polling when the answer after 24 hours is %s',
  async ([, answer], { server, parent }) => {
    await postTopUp(parent);
    server.operatorGateway.getPayment.mockResolvedValue(answer);

    await runPolls(server, { hours: 24 });

    expect(await server.listRows('topUps')).toMatchObject([{ status: 'failed' }]);
    expect(await server.listRows('operatorOutbox')).toEqual([]);
    expect(await listTopUpTexts(server)).toEqual([
      'Алия: a payment of 300 ₽ expired at 15:00. Nothing was credited',
    ]);
  },
);

it.for([
  ['a 404 before 24 hours', { hours: 23, minutes: 59 }, async () => null],
  [
    'an outage after 24 hours',
    { hours: 25 },
    () => Promise.reject(new ApiError(OPERATOR_UNAVAILABLE)),
  ],
])('keeps polling a pending top-up on %s', async ([, delay, getPayment], { server, topUp }) => {
  server.operatorGateway.getPayment.mockImplementation(getPayment);

  await runPolls(server, delay);

  expect(await server.listRows('topUps')).toMatchObject([{ status: 'pending' }]);
  expect(await server.listRows('operatorOutbox')).toMatchObject([{ subjectId: topUp.id }]);
});

it.for(['failed', 'pending'])(
  'stops polling a declined top-up that is %s after 24 hours',
  async (status, { server, topUp }) => {
    await server.postFeed('payments', buildPayment(topUp, { status: 'failed' }));
    server.operatorGateway.getPayment.mockResolvedValue(buildPayment(topUp, { status }));

    await runPolls(server, { hours: 24 });

    expect(await server.listRows('operatorOutbox')).toEqual([]);
    expect(await server.listRows('topUps')).toMatchObject([{ failureReason: 'declined' }]);
  },
);

it.for(['failed', 'pending'])(
  'fails a %s top-up without a payment page and notifies no one',
  async (status, { server, parent }) => {
    server.operatorGateway.createPayment.mockRejectedValue(new ApiError(OPERATOR_UNAVAILABLE));
    server.operatorGateway.getPayment.mockImplementation(async (id) =>
      buildPayment({ id }, { status }),
    );
    await postTopUp(parent);

    await runPolls(server, { hours: 24 });

    expect(await server.listRows('topUps')).toMatchObject([{ status: 'failed' }]);
    expect(await listTopUpTexts(server)).toEqual([]);
  },
);

it('credits a success that arrives after the expiry', async ({ server, topUp }) => {
  await runPolls(server, { hours: 24 });

  await server.postFeed('payments', buildPayment(topUp));

  expect(await getWalletBalance(await server.signInParent())).toBe(80_000);
});

it("does not expire a top-up that succeeds while it waits for the child's lock", async ({
  server,
  topUp,
}) => {
  await runBehindRowLock(server.database, () => runPolls(server, { hours: 24 }), {
    writeConcurrently: (transaction) =>
      transaction
        .updateTable('topUps')
        .set({ status: 'succeeded' })
        .where('id', '=', topUp.id)
        .execute(),
  });

  expect(await server.listRows('topUps')).toMatchObject([{ status: 'succeeded' }]);
});
