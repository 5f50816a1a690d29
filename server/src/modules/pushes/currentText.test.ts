import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildInstant,
  buildPurchaseRecord,
  CHILD,
  NOW,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it as baseIt } from '../../../../tests/support/server/fixtures.ts';

const ENTRY = buildAttendanceRecord('in', '07:58');
const EXIT = buildAttendanceRecord('out', '14:10');
const UNAVAILABLE = { status: 'retry', reason: '503' };

const it = baseIt.extend('device', { auto: true }, ({ parent }) =>
  parent.put('/me/push-token', { platform: 'ios', token: 'token-1' }),
);

/** Returns the texts of all pushes that the platform has accepted, in the order of sending. */
async function deliverPushes({ deliverDueRows, sendPush: { mock } }) {
  await deliverDueRows();
  return mock.calls
    .filter((_, index) => mock.settledResults[index].value?.status === 'sent')
    .map(([push]) => push.text.replaceAll('\u00a0', ' '));
}

it('names the latest event in the push of a late one', async ({ server }) => {
  await server.postFeed('attendance', [EXIT, ENTRY]);

  expect(await deliverPushes(server)).toEqual([
    'Алия left school at 14:10. Main',
    'Алия entered school at 07:58. Latest: exit at 14:10',
  ]);
});

it('says that the child is in when a retried exit arrives after the re-entry', async ({
  server,
}) => {
  server.sendPush.mockResolvedValueOnce(UNAVAILABLE);
  await server.postFeed('attendance', EXIT);
  await server.deliverDueRows();
  await server.postFeed('attendance', buildAttendanceRecord('in', '14:20'));
  await server.deliverDueRows();

  server.clock.advanceBy({ minutes: 1 });

  expect((await deliverPushes(server)).at(-1)).toBe(
    'Алия left school at 14:10. Latest: entry at 14:20',
  );
});

it("holds a push until another worker has sent the child's previous one", async ({ server }) => {
  let finishSending;
  server.sendPush.mockReturnValueOnce(new Promise((resolve) => (finishSending = resolve)));
  await server.postFeed('attendance', ENTRY);
  const slowWorker = server.deliverDueRows();
  await expect.poll(() => server.sendPush).toHaveBeenCalledOnce();
  await server.postFeed('attendance', EXIT);

  const textsMeanwhile = await deliverPushes(server);
  finishSending({ status: 'sent' });
  await slowWorker;
  server.clock.advanceBy({ seconds: 1 });

  expect(textsMeanwhile).toEqual([]);
  expect((await deliverPushes(server)).at(-1)).toBe('Алия left school at 14:10. Main');
});

it("has the event's date when it is delivered after midnight", async ({ server }) => {
  await server.postFeed('attendance', EXIT);

  server.clock.setNow(buildInstant('00:10', '2025-03-05'));

  expect(await deliverPushes(server)).toEqual(['Алия left school on 4 March at 14:10. Main']);
});

it("names today's entry in the push of yesterday's exit", async ({ server }) => {
  await server.postFeed('attendance', [
    ENTRY,
    buildAttendanceRecord('out', '16:00', { date: '2025-03-03' }),
  ]);

  expect(await deliverPushes(server)).toContain(
    'Алия left school on 3 March at 16:00. Latest: entry at 07:58',
  );
});

it("replaces the queued push of today's deleted event with a correction", async ({ server }) => {
  await server.postFeed('attendance', [ENTRY, EXIT]);

  await server.postFeed('attendance', { ...EXIT, deleted: true });

  expect(await deliverPushes(server)).toEqual([
    'Алия entered school at 07:58. Main',
    'Алия: an exit was recorded by mistake at 14:10. Latest: entry at 07:58',
  ]);
});

it('drops the correction of an event that was sent again', async ({ server }) => {
  await server.postFeed('attendance', [EXIT, { ...EXIT, deleted: true }, EXIT]);

  expect((await deliverPushes(server)).join()).not.toContain('mistake');
});

it('imports a month of events as read inbox items without a push', async ({ server, parent }) => {
  await server.postFeed(
    'attendance',
    range(10, 29).map((day) => buildAttendanceRecord('in', '07:58', { date: `2025-02-${day}` })),
  );

  expect(await deliverPushes(server)).toEqual([]);
  expect((await parent.getBody('/notifications')).items).toMatchObject(
    Array(19).fill({ read: true }),
  );
});

it('pushes the low balance that an old purchase causes, but not the purchase', async ({
  server,
}) => {
  await server.postFeed(
    'transactions',
    buildPurchaseRecord({ price: 40_000, occurredAt: buildInstant('12:10', '2025-02-20') }),
  );

  expect(await deliverPushes(server)).toEqual([expect.stringContaining('low balance')]);
});

it('names the latest event in the last push, under any arrival order and failed sends', async ({
  server,
}) => {
  const stepArbitrary = fc.record({
    direction: fc.constantFrom('in', 'out'),
    time: fc.tuple(fc.nat(3), fc.nat(2)).map(([minute, tens]) => `08:0${minute}:${tens}0`),
    delaySeconds: fc.constantFrom(0, 5, 30),
    runsWorker: fc.boolean(),
  });

  async function getLatestEvent() {
    const session = await server.signInParent();
    await server.database.deleteFrom('quotas').execute();
    return (await session.getBody(`${CHILD_URL}/summary`)).attendance.events.at(-1);
  }

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }),
    fc.array(fc.boolean(), { maxLength: 8 }),
    async (steps, failures) => {
      server.clock.setNow(NOW);
      await server.database.deleteFrom('signInCodes').execute();
      await server.database
        .deleteFrom('attendanceEvents')
        .where('childId', '=', CHILD.id)
        .execute();
      server.sendPush.mockReset();
      for (const fails of failures) {
        server.sendPush.mockResolvedValueOnce(fails ? UNAVAILABLE : { status: 'sent' });
      }

      for (const { direction, time, delaySeconds, runsWorker } of steps) {
        await server.postFeed('attendance', buildAttendanceRecord(direction, time, { gate: '' }));
        server.clock.advanceBy({ seconds: delaySeconds });
        if (runsWorker) await server.deliverDueRows();
      }
      while ((await server.listRows('pushOutbox')).length > 0) {
        server.clock.advanceBy({ minutes: 6 });
        await server.deliverDueRows();
      }

      const { direction, at } = await getLatestEvent();
      const expectedWords = direction === 'in' ? 'entered school|entry' : 'left school|exit';
      expect((await deliverPushes(server)).at(-1)).toMatch(
        new RegExp(`(${expectedWords}) at ${at.slice(11, 16)}$`),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
