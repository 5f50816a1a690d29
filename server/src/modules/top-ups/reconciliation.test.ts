import { expect } from 'vitest';
import { NOW } from '../../../../tests/support/records.ts';
import { it as baseIt, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import {
  buildPayment,
  getWalletBalance,
  postTopUp,
} from '../../../../tests/support/server/topUps.ts';
import { ApiError, OPERATOR_UNAVAILABLE } from '../../infrastructure/http/errors.ts';

const it = baseIt.extend('topUp', async ({ parent }) => (await postTopUp(parent)).body);

it('polls until the operator confirms a payment whose callback was lost', async ({
  server,
  parent,
  topUp,
}) => {
  server.operatorGateway.getPayment
    .mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE))
    .mockResolvedValueOnce({ topUpId: topUp.id, status: 'pending' })
    .mockResolvedValue(buildPayment(topUp));

  for (let passCount = 0; passCount < 3; passCount++) {
    server.clock.advanceBy({ seconds: 10 });
    await server.deliverDueRows();
  }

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
    'Алия: wallet topped up by 300 ₽ at 15:00',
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
