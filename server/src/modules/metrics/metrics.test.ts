import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildBalanceRecord,
  buildHeartbeatRecord,
  buildPurchaseRecord,
  CHILD,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import { connectThroughProxy } from '../../../../tests/support/server/proxiedDatabase.ts';
import { createTestServer } from '../../../../tests/support/server/testServer.ts';
import { buildPayment, postTopUp } from '../../../../tests/support/server/topUps.ts';
import { DAILY, scheduleJob } from '../../infrastructure/jobs/scheduler.ts';
import { createMetrics } from '../../infrastructure/metrics.ts';
import { createMetricsApp } from './metricsApp.ts';

const DEVICE = { platform: 'ios', token: 'token-1' };

/** Returns each sample's value by its name, without the `balam_` prefix, and labels. */
async function scrapeMetrics({ context }, backgroundSamples = []) {
  const { body } = await createMetricsApp(context, async () => backgroundSamples).inject(
    '/metrics',
  );
  const samples = [...body.matchAll(/^balam_(.+) (\S+)$/gm)];
  return Object.fromEntries(samples.map(([, name, value]) => [name, Number(value)]));
}

it('counts requests by route pattern, and puts no URL in a label', async ({ server, parent }) => {
  await parent.get(`${CHILD_URL}/summary`);
  await parent.get(`/${CHILD.cardNumber}`);

  const samples = await scrapeMetrics(server);

  expect(samples).toMatchObject({
    'http_request_duration_seconds_count{method="GET",route="/children/:id/summary",status="200"}': 1,
    'http_request_duration_seconds_count{method="GET",route="unmatched",status="404"}': 1,
  });
  expect(Object.keys(samples).join()).not.toMatch(new RegExp(`${CHILD.id}|${CHILD.cardNumber}`));
});

it('counts records by stream and outcome', async ({ server }) => {
  const purchase = buildPurchaseRecord({ id: 't1' });
  server.context.metrics.feedRecords.reset();

  await server.postFeed('transactions', [
    purchase,
    purchase,
    purchase,
    { ...purchase, items: null },
  ]);

  expect(await scrapeMetrics(server)).toMatchObject({
    'feed_records_total{stream="transactions",outcome="accepted"}': 1,
    'feed_records_total{stream="transactions",outcome="duplicate"}': 2,
    'feed_records_total{stream="transactions",outcome="INVALID_RECORD"}': 1,
  });
});

it('counts a balance conflict', async ({ server }) => {
  await server.postFeed('balances', buildBalanceRecord(1));

  expect(await scrapeMetrics(server)).toMatchObject({
    'feed_records_total{stream="balances",outcome="CONFLICT"}': 1,
  });
});

it('reports 0 for an outcome that has not occurred', async ({ server }) => {
  expect(await scrapeMetrics(server)).toMatchObject({
    'feed_records_total{stream="payments",outcome="CONFLICT"}': 0,
  });
});

it('counts push results, and times the accepted push from its event', async ({
  server,
  parent,
}) => {
  await parent.put('/me/push-token', DEVICE);
  server.sendPush
    .mockRejectedValueOnce(new Error('ECONNREFUSED'))
    .mockResolvedValueOnce({ status: 'unauthorized', reason: '403' });
  await server.postFeed('attendance', buildAttendanceRecord('out', '14:59:53'));

  for (let attemptCount = 0; attemptCount < 3; attemptCount++) {
    await server.deliverDueRows();
    server.clock.advanceBy({ minutes: 1 });
  }

  expect(await scrapeMetrics(server)).toMatchObject({
    'push_results_total{platform="ios",result="unreachable"}': 1,
    'push_results_total{platform="ios",result="unauthorized"}': 1,
    'push_results_total{platform="ios",result="sent"}': 1,
    'event_to_push_seconds_sum{platform="ios",type="exit"}': 127,
  });
});

it('reports the size and age of each outbox channel', async ({ server, parent }) => {
  await parent.put('/me/push-token', DEVICE);
  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58'));
  server.clock.advanceBy({ seconds: 40 });
  await server.postFeed('attendance', buildAttendanceRecord('out', '14:10'));
  await postTopUp(parent);

  expect(await scrapeMetrics(server)).toMatchObject({
    'outbox_rows{channel="ios"}': 2,
    'outbox_age_seconds{channel="ios"}': 40,
    'outbox_rows{channel="android"}': 0,
    'outbox_rows{channel="payment"}': 1,
    'outbox_age_seconds{channel="payment"}': 0,
  });
});

it.for([
  ['14:50:00', 0],
  ['14:49:59', 1],
])(
  'with a last heartbeat of %s, reports %d delayed schools',
  async ([time, expected], { server }) => {
    await server.postFeed('heartbeats', buildHeartbeatRecord(time));

    expect(await scrapeMetrics(server)).toMatchObject({ delayed_schools: expected });
  },
);

it("counts the pending top-ups, the control group's included", async ({ server, parent }) => {
  server.clock.advanceBy({ seconds: 90 });
  await postTopUp(parent);
  const { body: paidTopUp } = await postTopUp(parent, {}, 'key-2');
  await server.postFeed('payments', buildPayment(paidTopUp));

  expect(await scrapeMetrics(server)).toMatchObject({
    pending_topups: 2,
    pending_topup_age_seconds: 90,
  });
});

it('counts the failures of a job', async ({ server }) => {
  const job = { name: 'failing', cronPattern: DAILY, run: () => Promise.reject(new Error()) };

  await scheduleJob(job, server.context).stop();

  expect(await scrapeMetrics(server)).toMatchObject({ 'job_failures_total{name="failing"}': 1 });
});

it("adds the background thread's counts to those of the API", async ({ server }) => {
  const { feedRecords, registry } = createMetrics();
  feedRecords.inc({ stream: 'payments', outcome: 'UNKNOWN_REFERENCE' }, 2);
  await server.postFeed('payments', buildPayment({ id: 'unknown' }));

  expect(await scrapeMetrics(server, await registry.getMetricsAsJSON())).toMatchObject({
    'feed_records_total{stream="payments",outcome="UNKNOWN_REFERENCE"}': 3,
  });
});

it('answers a scrape while MySQL is down', async () => {
  const { database, proxy } = await connectThroughProxy();

  proxy.close();

  expect(await scrapeMetrics(createTestServer(database))).toMatchObject({ database_up: 0 });
});
