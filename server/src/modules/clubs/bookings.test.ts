import { expect } from 'vitest';
import {
  buildInstant,
  CHILD,
  CLUB,
  NOW,
  OTHER_CHILD,
  SLOT,
} from '../../../../tests/support/records.ts';
import { it as baseIt } from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import { OTHER_PHONE } from '../../../../tests/support/server/testServer.ts';

function postBooking(parent, child = CHILD) {
  return parent.post('/bookings', { slotId: SLOT.id, childId: child.id });
}

async function listStatuses(parent) {
  return (await parent.getBody('/bookings')).items.map((booking) => booking.status);
}

const it = baseIt
  .extend('slot', { auto: true }, async ({ server }) => {
    await server.postFeed('clubs', CLUB);
    await server.postFeed('club-slots', SLOT);
  })
  .extend('booking', async ({ parent }) => (await postBooking(parent)).body);

it('gives the last place to one of two parents', async ({ server, parent }) => {
  const secondParent = await server.signInParent(OTHER_PHONE, [OTHER_CHILD]);

  const responses = await Promise.all([
    postBooking(parent),
    postBooking(secondParent, OTHER_CHILD),
  ]);

  expect(responses.map(({ body }) => body.message ?? body.status).sort()).toEqual([
    'No places left',
    'requested',
  ]);
});

it.for([
  ['SLOT_FULL', { booked: 10 }],
  ['SLOT_STARTED', { startsAt: NOW }],
  ['AGE_OUT_OF_RANGE', { startsAt: buildInstant('00:30', '2028-03-04') }],
])('refuses with %s and creates nothing', async ([code, slotChanges], { server, parent }) => {
  await server.postFeed('club-slots', { ...SLOT, ...slotChanges });

  expect(await postBooking(parent)).toMatchObject({ status: 422, body: { code } });
  expect(await listStatuses(parent)).toEqual([]);
});

it('accepts a child on the last day of the age range', async ({ server, parent }) => {
  await server.postFeed('club-slots', { ...SLOT, startsAt: buildInstant('23:30', '2028-03-03') });

  expect((await postBooking(parent)).status).toBe(201);
});

it("refuses the other parent's second booking of a slot", async ({ parent, otherParent }) => {
  await postBooking(parent);

  expect((await postBooking(otherParent)).body.code).toBe('ALREADY_BOOKED');
});

it('returns 404 for booking an unlinked child', async ({ parent }) => {
  expect((await postBooking(parent, OTHER_CHILD)).status).toBe(404);
});

it("returns 404 for cancelling an unlinked child's booking", async ({ server, booking }) => {
  const unlinkedParent = await server.signInParent(OTHER_PHONE);

  expect((await unlinkedParent.post(`/bookings/${booking.id}/cancel`)).status).toBe(404);
});

it('frees the place on cancellation', async ({ parent, booking }) => {
  await parent.post(`/bookings/${booking.id}/cancel`);

  await postBooking(parent);

  expect(await listStatuses(parent)).toEqual(['requested', 'cancelled']);
});

it('does not cancel a confirmed booking', async ({ server, parent, booking }) => {
  await server.postFeed('bookings', { id: booking.id, status: 'confirmed' });

  expect((await parent.post(`/bookings/${booking.id}/cancel`)).body.code).toBe(
    'BOOKING_NOT_CANCELLABLE',
  );
});

it('rejects a confirmation of a cancelled booking', async ({ server, parent, booking }) => {
  await parent.post(`/bookings/${booking.id}/cancel`);

  expect(
    (await server.postFeed('bookings', { id: booking.id, status: 'confirmed' })).rejections,
  ).toMatchObject([{ code: 'CONFLICT' }]);
});

it.for(['refused', 'conflict'])(
  'rejects a request that the operator answers with %s',
  async (answer, { server, parent }) => {
    server.operatorGateway.sendBooking.mockResolvedValue(answer);
    await postBooking(parent);

    await server.deliverDueRows();

    expect(await listStatuses(parent)).toEqual(['rejected']);
  },
);

it.for([
  ['confirmed', 'conflict'],
  ['cancelled', 'refused'],
  ['cancelled', 'accepted'],
])(
  'leaves a booking %s when the operator answers its cancellation with %s',
  async ([expectedStatus, answer], { server, parent, booking }) => {
    server.operatorGateway.sendBooking.mockResolvedValue(answer);
    await parent.post(`/bookings/${booking.id}/cancel`);

    await server.deliverDueRows();

    expect(await listStatuses(parent)).toEqual([expectedStatus]);
  },
);

it('does not confirm a booking that is cancelled while its request gets a conflict', async ({
  server,
  parent,
  booking,
}) => {
  server.operatorGateway.sendBooking.mockImplementationOnce(async () => {
    await parent.post(`/bookings/${booking.id}/cancel`);
    return 'conflict';
  });

  await server.deliverDueRows();

  expect(await listStatuses(parent)).toEqual(['cancelled']);
});

it('does not confirm a cancelled booking whose slot is deleted concurrently', async ({
  server,
  parent,
  booking,
}) => {
  server.operatorGateway.sendBooking.mockResolvedValue('conflict');
  await parent.post(`/bookings/${booking.id}/cancel`);

  await runBehindRowLock(server.database, server.deliverDueRows, {
    table: 'clubSlots',
    id: SLOT.id,
    writeConcurrently: (transaction) =>
      transaction.updateTable('clubSlots').set({ isDeleted: true }).execute(),
  });

  expect(await listStatuses(parent)).toEqual(['cancelled']);
});

it('sends a cancellation again when it arrived before the request', async ({
  server,
  parent,
  booking,
}) => {
  server.operatorGateway.sendBooking.mockImplementationOnce(async () => {
    await parent.post(`/bookings/${booking.id}/cancel`);
    await server.deliverDueRows();
    return 'accepted';
  });
  await server.deliverDueRows();
  server.clock.advanceBy({ seconds: 3 });

  await server.deliverDueRows();

  expect(server.operatorGateway.sendBooking.mock.calls.map(([, { status }]) => status)).toEqual([
    'requested',
    'cancelled',
    'cancelled',
  ]);
});
