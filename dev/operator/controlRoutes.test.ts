import getPort from 'get-port';
import { expect, vi } from 'vitest';
import { buildInstant, TODAY } from '../../tests/support/records.ts';
import { it as baseIt } from '../../tests/support/server/fixtures.ts';
import { postTopUp } from '../../tests/support/server/topUps.ts';
import { LOOPBACK_HOST } from '../httpApps.ts';
import { SAMPLE_CHILDREN, SAMPLE_SCHOOL } from '../sample-data/children.ts';
import { sendPastHeartbeats, sendSampleChild } from '../sample-data/sendSampleData.ts';
import { startStack } from '../stack.ts';

const [, CHILD_RECORD] = SAMPLE_CHILDREN;
const SAMPLE_CHILD = { ...CHILD_RECORD, cardNumber: '10000000' };

const it = baseIt.extend('stack', async ({ server: { database, clock } }, { onCleanup }) => {
  const ports = {
    api: await getPort(),
    simulator: await getPort(),
    phoneServices: await getPort(),
  };
  const stack = await startStack({ database, clock, ports, publicHost: LOOPBACK_HOST });
  onCleanup(stack.stop);
  await stack.simulator.postFeed('schools', [SAMPLE_SCHOOL]);
  await sendSampleChild(stack.simulator, { ...SAMPLE_CHILD }, { weekCount: 1 });
  return stack;
});

function postForm({ urls }, path, fields) {
  const body = new URLSearchParams({
    childId: SAMPLE_CHILD.id,
    date: TODAY,
    time: '14:59',
    menuItemId: 'm17',
    ...fields,
  });
  return fetch(urls.simulator + path, { method: 'POST', body });
}

async function submitForm(stack, path, fields) {
  expect((await postForm(stack, path, fields)).status).toBe(200);
}

async function pressButtons(stack, actions) {
  for (const action of actions) await submitForm(stack, '/events', { action });
}

async function linkSampleChild(server) {
  server.operatorGateway.verifyCard.mockResolvedValue(SAMPLE_CHILD.id);
  return server.signInParent(undefined, [SAMPLE_CHILD]);
}

async function getListedChild(parent) {
  return (await parent.getBody('/children')).items[0];
}

it.for(['00:20', '08:20', '15:00', '23:30'])(
  'raises a missed-entry alert on a Sunday at %s',
  async (time, { server, stack }) => {
    server.clock.setNow(buildInstant(time, '2025-03-09'));
    const parent = await linkSampleChild(server);

    await submitForm(stack, '/events', { action: 'withholdEntry' });

    expect(await parent.listNotificationTexts('missedEntry')).toHaveLength(1);
  },
);

it('deletes the event of the chosen minute', async ({ server, stack }) => {
  const parent = await linkSampleChild(server);
  await submitForm(stack, '/events', { action: 'exit' });

  await submitForm(stack, '/events', { action: 'deleteEvent' });

  expect((await getListedChild(parent)).today.lastExitAt).not.toBe(buildInstant('14:59'));
});

it('holds events and delays the data while the feed is stopped', async ({ server, stack }) => {
  const parent = await linkSampleChild(server);

  await submitForm(stack, '/feed/stop');
  await submitForm(stack, '/events', { action: 'exit' });

  expect((await getListedChild(parent)).syncedThrough).toBe(buildInstant('14:40'));
  expect(await parent.listNotificationTexts('exit')).toEqual([]);
});

it('sends the held events when the feed resumes', async ({ server, stack }) => {
  const parent = await linkSampleChild(server);
  await submitForm(stack, '/feed/stop');
  await submitForm(stack, '/events', { action: 'exit' });

  await submitForm(stack, '/feed/resume');

  expect(await parent.listNotificationTexts('exit')).toHaveLength(1);
});

it('has an early, a missed and a late day in the sample data', async ({ server, stack }) => {
  const parent = await linkSampleChild(server);
  await sendPastHeartbeats(stack.simulator, 1);

  const { days } = await parent.getBody(`/children/${SAMPLE_CHILD.id}/attendance?month=2025-02`);

  expect(days.slice(23, 26)).toMatchObject([
    { earlyExitMinutes: expect.any(Number) },
    { status: 'missed' },
    { lateMinutes: expect.any(Number) },
  ]);
});

it.for([
  [['subsidisedPurchase', 'halfPortion', 'refund'], 0],
  [['refusal', 'importHistory', 'importHistory', 'checkWallet'], 0],
  [['doublePurchase', 'adjustWallet', 'checkWallet'], -9500],
  [['reuseCard', 'purchase', 'restoreCard', 'changeSchool', 'purchase', 'removeDish'], -19_000],
])('changes the wallet after %j by %i', async ([actions, expectedChange], { server, stack }) => {
  const parent = await linkSampleChild(server);
  const { wallet } = (await getListedChild(parent)).balances;

  await pressButtons(stack, actions);

  expect((await getListedChild(parent)).balances.wallet).toBe(wallet + expectedChange);
});

it('shows the conflict of a wallet that differs', async ({ stack }) => {
  await pressButtons(stack, ['doublePurchase']);

  const response = await postForm(stack, '/events', { action: 'checkWallet' });

  expect(await response.text()).toContain('balance must equal');
});

it('rides down to a transport alert', async ({ server, stack }) => {
  const parent = await linkSampleChild(server);

  await pressButtons(stack, ['lowFareRide']);

  expect(await parent.listNotificationTexts('lowBalance')).toEqual([
    expect.stringContaining('60 ₽'),
  ]);
});

it.for([
  ['decline', { status: 'failed', failureReason: 'declined' }],
  ['expire', { status: 'failed', failureReason: 'expired' }],
  ['succeedLate', { status: 'succeeded' }],
])('ends an unfinished payment with %s as %j', async ([ending, expected], { server, stack }) => {
  const parent = await linkSampleChild(server);
  server.operatorGateway.createPayment.mockImplementation(
    stack.context.operatorGateway.createPayment,
  );
  const { body: topUp } = await postTopUp(parent, { childId: SAMPLE_CHILD.id });

  await submitForm(stack, '/payment-endings', { ending });

  await vi.waitFor(
    async () => expect(await parent.getBody(`/topups/${topUp.id}`)).toMatchObject(expected),
    { timeout: 10_000 },
  );
});

it('fails calls while the API is down', async ({ stack }) => {
  await submitForm(stack, '/api-switch');

  await expect(stack.context.operatorGateway.getPayment('top-up-1')).rejects.toThrow(
    'OPERATOR_UNAVAILABLE',
  );
});

it('answers the cancellation of a booking that it has confirmed with a conflict', async ({
  stack,
}) => {
  await postForm(stack, '/booking-answers', { id: 'booking-1', status: 'confirmed' });

  const answer = await stack.context.operatorGateway.sendBooking('booking-1', {
    slotId: 'slot-1',
    childId: SAMPLE_CHILD.id,
    status: 'cancelled',
  });

  expect(answer).toBe('conflict');
});
