import { describe, expect } from 'vitest';
import { CHILD, CLUB, SLOT } from '../../../../tests/support/records.ts';
import { it as baseIt } from '../../../../tests/support/server/fixtures.ts';

const it = baseIt.extend('booking', { auto: true }, async ({ server, parent }) => {
  await server.postFeed('clubs', CLUB);
  await server.postFeed('club-slots', SLOT);
  await parent.post('/bookings', { slotId: SLOT.id, childId: CHILD.id });
});

describe.for([
  ['clubs', { id: CLUB.id, deleted: true }],
  ['club-slots', { id: SLOT.id, deleted: true }],
])('a deletion in %s', ([stream, deletion]) => {
  it('rejects an upcoming booking', async ({ server, parent }) => {
    await server.postFeed(stream, deletion);

    expect((await parent.getBody('/bookings')).items).toMatchObject([{ status: 'rejected' }]);
  });

  it('keeps a booking that has started', async ({ server }) => {
    server.clock.setNow(SLOT.startsAt);

    await server.postFeed(stream, deletion);

    expect(await server.listRows('bookings')).toMatchObject([{ status: 'requested' }]);
  });

  it('makes the slot unbookable', async ({ server, parent }) => {
    await server.postFeed(stream, deletion);

    expect(await parent.post('/bookings', { slotId: SLOT.id, childId: CHILD.id })).toMatchObject({
      status: 404,
      body: { code: 'NOT_FOUND', message: 'This lesson is no longer on the schedule' },
    });
  });

  it('leaves the club without the slot when the club is sent again', async ({ server, parent }) => {
    await server.postFeed(stream, deletion);
    await server.postFeed('clubs', CLUB);

    expect((await parent.getBody(`/clubs/${CLUB.id}`)).slots).toEqual([]);
  });
});
