import { ACTIVE_STATUSES, bookingRecordSchema, type BookingRecord } from '@balam/contract/bookings';
import type { Database } from '../../infrastructure/database/connection.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import {
  rejectConflict,
  rejectUnknownReference,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import {
  enqueueOperatorCall,
  type OperatorCall,
} from '../../infrastructure/outbox/operatorOutbox.ts';
import { changeBookingStatus, findBooking } from './bookingQueries.ts';
import { lockSlot } from './clubQueries.ts';

/** Makes a cancelled booking confirmed, unless its slot has been deleted since. */
function revertCancellation(database: Database, bookingId: string, slotId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    if (await lockSlot(transaction, slotId)) {
      await changeBookingStatus(transaction, bookingId, ['cancelled'], 'confirmed');
    }
  });
}

export const sendBooking: OperatorCall = async (
  { database, clock, operatorGateway },
  bookingId,
) => {
  const booking = await findBooking(database, bookingId);
  if (booking?.status !== 'requested' && booking?.status !== 'cancelled') return 'done';

  const { slotId, childId, status } = booking;
  try {
    const result = await operatorGateway.sendBooking(bookingId, { slotId, childId, status });
    if (status === 'cancelled' && result === 'conflict') {
      await revertCancellation(database, bookingId, slotId);
    } else if (result !== 'accepted') {
      await changeBookingStatus(database, bookingId, ['requested'], 'rejected');
    }
    return 'done';
  } finally {
    // A cancellation can overtake this request, so the operator gets it again afterwards.
    const currentBooking = await findBooking(database, bookingId);
    if (status === 'requested' && currentBooking?.status === 'cancelled') {
      await enqueueOperatorCall(database, 'booking', bookingId, clock.getNow());
    }
  }
};

async function applyBookingRecord(
  transaction: DatabaseTransaction,
  { id, status }: BookingRecord,
): Promise<RecordOutcome> {
  const fromStatuses = ACTIVE_STATUSES.filter((activeStatus) => activeStatus !== status);
  if (await changeBookingStatus(transaction, id, fromStatuses, status)) return 'accepted';

  const booking = await findBooking(transaction, id);
  if (!booking) return rejectUnknownReference('id', id);
  if (booking.status === status) return 'duplicate';
  return rejectConflict({
    field: 'status',
    requirement: `must not change a ${booking.status} booking`,
    value: status,
  });
}

export const bookingsStream: FeedStream<BookingRecord> = {
  name: 'bookings',
  recordSchema: bookingRecordSchema,
  async ingestRecords(records, { transaction }) {
    const outcomes: RecordOutcome[] = [];
    for (const record of records) outcomes.push(await applyBookingRecord(transaction, record));
    return outcomes;
  },
};
