import { expect } from 'vitest';
import { buildHeartbeatRecord, buildInstant } from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

it.for([
  [['14:00', '13:00'], '14:00'],
  [['18:00'], '15:00'],
])('keeps of the heartbeats %j the time %s', async ([times, expectedTime], { server, parent }) => {
  for (const time of times) await server.postFeed('heartbeats', buildHeartbeatRecord(time));

  expect((await parent.getBody('/children')).items[0].syncedThrough).toBe(
    buildInstant(expectedTime),
  );
});

it.for(['summary', 'attendance'])(
  'gives the %s response its heartbeat',
  async (path, { server, parent }) => {
    await server.postFeed('heartbeats', buildHeartbeatRecord('14:00'));

    expect((await parent.getBody(`${CHILD_URL}/${path}`)).syncedThrough).toBe(
      buildInstant('14:00'),
    );
  },
);

it('gives each record its own outcome', async ({ server }) => {
  const heartbeat = buildHeartbeatRecord('14:00');

  const result = await server.postFeed('heartbeats', [
    heartbeat,
    heartbeat,
    { ...heartbeat, schoolId: 'school-9' },
  ]);

  expect(result).toMatchObject({
    acceptedCount: 1,
    duplicateCount: 1,
    rejections: [{ index: 2, code: 'UNKNOWN_REFERENCE' }],
  });
});
