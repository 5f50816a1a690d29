import type { Booking, NewBooking } from '@balam/contract/bookings';
import { differenceInYears, parseISO } from 'date-fns';
import { v7 as createTimeOrderedUuid } from 'uuid';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { enqueueOperatorCall } from '../../infrastructure/outbox/operatorOutbox.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { requireLinkedChild, type LinkedChild } from '../children/access.ts';
import { changeBookingStatus, listActiveBookings, listParentBookings } from './bookingQueries.ts';
import { findClub, lockSlot } from './clubQueries.ts';
import {
  AGE_OUT_OF_RANGE,
  ALREADY_BOOKED,
  BOOKING_NOT_CANCELLABLE,
  SLOT_FULL,
  SLOT_NOT_FOUND,
  SLOT_STARTED,
} from './errors.ts';

async function getBooking(
  database: Database,
  parentId: number,
  bookingId: string,
): Promise<Booking> {
  const [booking] = await listParentBookings(database, parentId, bookingId);
  if (!booking) throw new ApiError(NOT_FOUND);
  return booking;
}

/** The slot stays locked until the commit, so its last place goes to one request. */
async function lockBookableSlot(
  transaction: DatabaseTransaction,
  slotId: string,
  child: LinkedChild,
  now: Date,
): Promise<void> {
  const slot = await lockSlot(transaction, slotId);
  const club = slot && (await findClub(transaction, slot.clubId));
  if (!slot || !club) throw new ApiError(SLOT_NOT_FOUND);
  if (slot.startsAt <= now) throw new ApiError(SLOT_STARTED);

  const age = differenceInYears(
    parseISO(getLocalDate(slot.startsAt, club.timeZone)),
    parseISO(child.birthDate),
  );
  if (age < club.ageMin || age > club.ageMax) throw new ApiError(AGE_OUT_OF_RANGE);

  const bookings = await listActiveBookings(transaction, [slotId]);
  if (bookings.some(({ childId }) => childId === child.id)) throw new ApiError(ALREADY_BOOKED);
  if (slot.booked + bookings.length >= slot.capacity) throw new ApiError(SLOT_FULL);
}

export async function createBooking(
  { database, clock }: ServerContext,
  parentId: number,
  { slotId, childId }: NewBooking,
): Promise<Booking> {
  const child = await requireLinkedChild(database, parentId, childId);
  const id = createTimeOrderedUuid();
  const now = clock.getNow();

  await runTransaction(database, async (transaction) => {
    await lockBookableSlot(transaction, slotId, child, now);
    await insertRows(transaction, 'bookings', [
      { id, slotId, childId, parentId, status: 'requested', createdAt: now },
    ]);
    await enqueueOperatorCall(transaction, 'booking', id, now);
  });
  return getBooking(database, parentId, id);
}

export async function cancelBooking(
  { database, clock }: ServerContext,
  parentId: number,
  bookingId: string,
): Promise<Booking> {
  const booking = await getBooking(database, parentId, bookingId);
  await runTransaction(database, async (transaction) => {
    const isCancelled = await changeBookingStatus(
      transaction,
      bookingId,
      ['requested'],
      'cancelled',
    );
    if (!isCancelled) throw new ApiError(BOOKING_NOT_CANCELLABLE);
    await enqueueOperatorCall(transaction, 'booking', bookingId, clock.getNow());
  });
  return { ...booking, status: 'cancelled' };
}
