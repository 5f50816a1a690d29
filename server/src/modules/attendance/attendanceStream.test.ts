import { chunk, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildAttendanceRecords,
  buildInstant,
  buildLessonRecords,
  CHILD,
  TODAY,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

it('merges events of one direction and minute into the latest', async ({ server, parent }) => {
  const result = await server.postFeed('attendance', [
    buildAttendanceRecord('in', '07:58:05'),
    buildAttendanceRecord('in', '07:58:40', { gate: 'Gym' }),
  ]);

  expect(result).toMatchObject({ acceptedCount: 1, duplicateCount: 1 });
  expect((await parent.getAttendanceDay()).events).toEqual([
    { direction: 'in', at: buildInstant('07:58:40'), gate: 'Gym' },
  ]);
});

it('rejects an unknown child', async ({ server }) => {
  const { rejections } = await server.postFeed(
    'attendance',
    buildAttendanceRecord('in', '07:58', { childId: 'child-9' }),
  );

  expect(rejections).toMatchObject([{ code: 'UNKNOWN_REFERENCE' }]);
});

it.for(['2000-01-01T07:58:00+03:00', buildInstant('15:15:01')])(
  'rejects an event at %s alone, naming the clock',
  async (at, { server }) => {
    const result = await server.postFeed('attendance', [
      buildAttendanceRecord('out', '14:10', { at }),
      buildAttendanceRecord('in', '15:15'),
    ]);

    expect(result).toMatchObject({
      acceptedCount: 1,
      rejections: [
        { code: 'INVALID_RECORD', message: expect.stringContaining("turnstile's clock") },
      ],
    });
  },
);

it('ends in, out, in within a minute with an entry notification', async ({ server, parent }) => {
  await server.postFeed(
    'attendance',
    buildAttendanceRecords('in 07:58:05, out 07:58:20, in 07:58:50'),
  );

  const { items } = await parent.getBody('/notifications');

  expect(items.map(({ type }) => type)).toEqual(['entry', 'exit', 'entry']);
});

it('removes the event with the child, direction and minute of a deletion', async ({
  server,
  parent,
}) => {
  await server.postFeed('attendance', buildAttendanceRecords('in 14:10:05, out 14:10:30'));

  await server.postFeed('attendance', {
    childId: CHILD.id,
    direction: 'out',
    at: buildInstant('14:10'),
    deleted: true,
  });

  expect((await parent.getAttendanceDay()).events).toMatchObject([{ direction: 'in' }]);
});

it('creates nothing for the deletion of an unseen event', async ({ server, parent }) => {
  const result = await server.postFeed(
    'attendance',
    buildAttendanceRecord('out', '14:10', { deleted: true }),
  );

  expect(result.duplicateCount).toBe(1);
  expect(await parent.listNotificationTexts('exit')).toEqual([]);
});

it.for([
  [TODAY, 'Алия: an exit was recorded by mistake at 14:10. The school has removed this record'],
  ['2025-03-03', 'Алия left school on 3 March at 14:10. Main'],
])(
  'after a deletion on %s has the newest notification "%s"',
  async ([date, expectedText], { server, parent }) => {
    const exit = buildAttendanceRecord('out', '14:10', { date });

    await server.postFeed('attendance', [exit, { ...exit, deleted: true }]);

    expect((await parent.listNotificationTexts('exit'))[0]).toBe(expectedText);
  },
);

it.for([
  ['in 08:41', '26 min after lessons started'],
  ['in 07:58, out 10:20', 'Lessons end at 13:20'],
  ['in 07:58, out 10:20, in 10:45', 'Main'],
  ['in 07:58, out 13:20', 'Main'],
])('gives the last of %s the detail "%s"', async ([events, expectedDetail], { server, parent }) => {
  await server.postFeed('lessons', buildLessonRecords());

  await server.postFeed('attendance', buildAttendanceRecords(events));

  expect((await parent.getBody('/notifications')).items[0].detail).toBe(expectedDetail);
});

it('rejects an instant without an offset', async ({ server }) => {
  const { rejections } = await server.postFeed(
    'attendance',
    buildAttendanceRecord('in', '07:58', { at: '2025-03-04T07:58:00' }),
  );

  expect(rejections).toMatchObject([
    { code: 'INVALID_RECORD', message: expect.stringContaining('with an offset') },
  ]);
});

it('gives the same day for late, duplicated, reordered and concurrent events', async ({
  server,
  parent,
}) => {
  const recordArbitrary = fc
    .tuple(fc.constantFrom('in', 'out'), fc.nat(3), fc.nat(5), fc.constantFrom('Main', 'Gym'))
    .map(([direction, minute, tensOfSeconds, gate]) =>
      buildAttendanceRecord(direction, `08:0${minute}:${tensOfSeconds}0`, { gate }),
    );
  const deliveryArbitrary = fc
    .array(recordArbitrary, { minLength: 1, maxLength: 12 })
    .chain((records) =>
      fc.tuple(
        fc.constant(records),
        fc.shuffledSubarray([...records, ...records], { minLength: records.length * 2 }),
      ),
    );

  async function ingestBatches(batches) {
    await server.database.deleteFrom('attendanceEvents').where('childId', '=', CHILD.id).execute();
    const results = await Promise.all(batches.map((batch) => server.postFeed('attendance', batch)));
    return {
      day: await parent.getAttendanceDay(),
      acceptedCount: sumBy(results, (result) => result.acceptedCount),
    };
  }

  await fc.assert(
    fc.asyncProperty(deliveryArbitrary, async ([records, shuffledRecords]) => {
      const expected = await ingestBatches([records]);

      expect(await ingestBatches(chunk(shuffledRecords, 3))).toEqual(expected);
    }),
    { seed: 1, numRuns: 40 },
  );
});
