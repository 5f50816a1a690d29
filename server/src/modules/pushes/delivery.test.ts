import { expect, onTestFinished } from 'vitest';
import {
  buildAttendanceRecord,
  buildPurchaseRecord,
  CHILD,
} from '../../../../tests/support/records.ts';
import { it as baseIt, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE } from '../../../../tests/support/server/testServer.ts';
import { startBackgroundTasks } from '../../backgroundTasks.ts';

const ENTRY = buildAttendanceRecord('in', '07:58');
const DEVICE = { platform: 'android', token: 'token-1' };

/** Every test starts with one push queued for DEVICE. */
const it = baseIt.extend('queuedPush', { auto: true }, async ({ server, parent }) => {
  await parent.put('/me/push-token', DEVICE);
  await server.postFeed('attendance', ENTRY);
});

async function countAttemptsAfter(server, duration) {
  server.clock.advanceBy(duration);
  await server.deliverDueRows();
  return server.sendPush.mock.calls.length;
}

it("sends the text in the parent's current language", async ({ server, parent }) => {
  await parent.patch('/me', { language: 'ru' });

  await server.deliverDueRows();

  expect(server.sendPush).toHaveBeenCalledExactlyOnceWith({
    token: 'token-1',
    title: 'Балам',
    text: 'Алия: вход в школу в 07:58. Main',
    ttlSeconds: 61_080,
    data: {
      id: expect.any(String),
      type: 'entry',
      childId: CHILD.id,
      occurredAt: ENTRY.at,
      transactionId: null,
      transactionType: null,
      accountKind: null,
      isFailedTopUp: false,
    },
  });
});

it('sends a push once from concurrent workers', async ({ server }) => {
  await runConcurrently(4, server.deliverDueRows);

  expect(await countAttemptsAfter(server, { hours: 1 })).toBe(1);
});

it('sends to each device of a parent', async ({ server }) => {
  await countAttemptsAfter(server, { minutes: 1 });
  await (await server.signInParent()).put('/me/push-token', { platform: 'ios', token: 'token-2' });
  server.sendPush.mockClear();

  await server.postFeed('attendance', buildAttendanceRecord('out', '14:10'));
  await server.deliverDueRows();

  expect(server.sendPush.mock.calls.map(([push]) => push.token).sort()).toEqual([
    'token-1',
    'token-2',
  ]);
});

it('retries with a doubling delay until the outage ends', async ({ server }) => {
  server.sendPush
    .mockRejectedValueOnce(new Error('ECONNREFUSED'))
    .mockResolvedValueOnce({ status: 'retry', reason: '503' });

  const attemptCounts = [];
  for (const seconds of [0, 9, 4, 19, 6, 3600]) {
    attemptCounts.push(await countAttemptsAfter(server, { seconds }));
  }

  expect(attemptCounts).toEqual([1, 1, 2, 2, 3, 3]);
});

it('honours Retry-After', async ({ server }) => {
  server.sendPush.mockResolvedValueOnce({ status: 'retry', reason: '429', retryAfterSeconds: 120 });
  await server.deliverDueRows();

  expect(await countAttemptsAfter(server, { seconds: 119 })).toBe(1);
  expect(await countAttemptsAfter(server, { seconds: 1 })).toBe(2);
});

it('drops a push 24 hours after its event and keeps its inbox item', async ({ server }) => {
  expect(await countAttemptsAfter(server, { hours: 16, minutes: 58 })).toBe(0);
  expect(await server.listRows('pushOutbox')).toEqual([]);
  expect(await server.listRows('notifications')).toHaveLength(1);
});

it('deletes pushes that no worker took for a day', async ({ server }) => {
  server.clock.advanceBy({ hours: 25 });

  await server.runJob('delete-expired-pushes');

  expect(await server.listRows('pushOutbox')).toEqual([]);
});

it('deletes an invalid token', async ({ server }) => {
  server.sendPush.mockResolvedValue({ status: 'tokenInvalid' });

  await server.deliverDueRows();

  expect(await server.listRows('pushTokens')).toEqual([]);
});

it('keeps a token that was registered after it became invalid', async ({ server }) => {
  server.sendPush.mockResolvedValue({
    status: 'tokenInvalid',
    invalidSince: new Date('2025-01-01'),
  });

  await server.deliverDueRows();

  expect(await server.listRows('pushTokens')).toHaveLength(1);
});

it('drops a queued push after logout', async ({ server, parent }) => {
  await server.anonymous.post('/auth/logout', { refreshToken: parent.refreshToken });

  await server.deliverDueRows();

  expect(server.sendPush).not.toHaveBeenCalled();
});

it('drops a queued push when another parent registers the device', async ({ server }) => {
  await (await server.signInParent(OTHER_PHONE)).put('/me/push-token', DEVICE);

  await server.deliverDueRows();

  expect(server.sendPush).not.toHaveBeenCalled();
});

it('sends later pushes while one delivery hangs', async ({ server }) => {
  let finishDelivery;
  server.sendPush.mockReturnValueOnce(new Promise((resolve) => (finishDelivery = resolve)));
  const backgroundTasks = startBackgroundTasks(server.context);
  onTestFinished(() => {
    finishDelivery({ status: 'sent' });
    return backgroundTasks.stop();
  });
  await expect.poll(() => server.sendPush).toHaveBeenCalledOnce();

  await server.postFeed('transactions', buildPurchaseRecord());

  await expect.poll(() => server.sendPush).toHaveBeenCalledTimes(2);
});

it('sends each queued push with its own text', async ({ server }) => {
  await server.postFeed('transactions', buildPurchaseRecord());

  await server.deliverDueRows();

  expect(server.sendPush.mock.calls.map(([push]) => push.data.type).sort()).toEqual([
    'entry',
    'spend',
  ]);
});

it('does not claim a push for a platform without a sender', async ({ server }) => {
  delete server.pushSenders.android;

  await server.deliverDueRows();

  expect(await server.listRows('pushOutbox')).toMatchObject([{ attemptCount: 0 }]);
});

it("delivers a push after the server's credentials were refused for ten minutes", async ({
  server,
}) => {
  server.sendPush.mockResolvedValue({ status: 'unauthorized', reason: '403' });
  for (let minute = 0; minute < 10; minute++) await countAttemptsAfter(server, { minutes: 1 });
  server.sendPush.mockClear().mockResolvedValue({ status: 'sent' });

  expect(await countAttemptsAfter(server, { minutes: 6 })).toBe(1);
});

it('does not retry a push whose payload is refused', async ({ server }) => {
  server.sendPush.mockResolvedValue({ status: 'refused', reason: '400' });
  await server.deliverDueRows();

  expect(await countAttemptsAfter(server, { hours: 1 })).toBe(1);
});

it('drops a push to an unrecognized token and keeps the token', async ({ server }) => {
  server.sendPush.mockResolvedValue({ status: 'tokenUnrecognized' });

  await server.deliverDueRows();

  expect(await server.listRows('pushOutbox')).toEqual([]);
  expect(await server.listRows('pushTokens')).toHaveLength(1);
});

it('logs an unrecognized token apart from a refusal', async ({ server }) => {
  server.sendPush.mockResolvedValue({ status: 'tokenUnrecognized' });

  await server.deliverDueRows();

  expect(server.logLines.filter((line) => line.includes('"msg":"Push'))).toEqual([
    expect.stringContaining('the device token is not recognized'),
  ]);
});
