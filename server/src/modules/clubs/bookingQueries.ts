import { ACTIVE_STATUSES, type Booking, type BookingStatus } from '@balam/contract/bookings';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';

/** Lists the bookings of the parent's linked children, whoever made them. */
export async function listParentBookings(
  database: Database,
  parentId: number,
  bookingId?: string,
): Promise<Booking[]> {
  let query = database
    .selectFrom('parentChildren')
    .innerJoin('bookings', 'bookings.childId', 'parentChildren.childId')
    .innerJoin('clubSlots', 'clubSlots.id', 'bookings.slotId')
    .innerJoin('clubs', 'clubs.id', 'clubSlots.clubId')
    .innerJoin('children', 'children.id', 'bookings.childId')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .selectAll('bookings')
    .select([
      'clubs.name as clubName',
      'address',
      'startsAt',
      'clubs.timeZone as clubTimeZone',
      'schools.timeZone as schoolTimeZone',
    ])
    .where('parentChildren.parentId', '=', parentId);
  if (bookingId !== undefined) query = query.where('bookings.id', '=', bookingId);

  const rows = await query.orderBy('bookings.id', 'desc').execute();
  return rows.map(({ clubTimeZone, schoolTimeZone, ...row }) => ({
    ...row,
    parentId: row.parentId?.toString() ?? null,
    createdAt: formatInstant(row.createdAt, schoolTimeZone),
    startsAt: formatInstant(row.startsAt, clubTimeZone),
  }));
}

export function findBooking(
  database: Database,
  bookingId: string,
): Promise<Tables['bookings'] | undefined> {
  return database.selectFrom('bookings').selectAll().where('id', '=', bookingId).executeTakeFirst();
}

export function listActiveBookings(
  database: Database,
  slotIds: string[],
): Promise<Tables['bookings'][]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where(buildInCondition('slotId', slotIds))
    .where(buildInCondition('status', ACTIVE_STATUSES))
    .execute();
}

/** Sets `status` only when the current one is among `fromStatuses`, and returns whether it did. */
export async function changeBookingStatus(
  database: Database,
  bookingId: string,
  fromStatuses: BookingStatus[],
  status: BookingStatus,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('bookings')
    .set({ status })
    .where('id', '=', bookingId)
    .where(buildInCondition('status', fromStatuses))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Rejects the active bookings of the clubs or slots with `ids`, except those that have started. */
export async function rejectUpcomingBookings(
  database: Database,
  column: 'clubId' | 'slotId',
  ids: string[],
  now: Date,
): Promise<void> {
  const bookings = await database
    .selectFrom('bookings')
    .innerJoin('clubSlots', 'clubSlots.id', 'bookings.slotId')
    .select('bookings.id')
    .where(buildInCondition(column, ids))
    .where('startsAt', '>', now)
    .execute();
  const bookingIds = bookings.map(({ id }) => id);
  await database
    .updateTable('bookings')
    .set({ status: 'rejected' })
    .where(buildInCondition('id', bookingIds))
    .where(buildInCondition('status', ACTIVE_STATUSES))
    .execute();
}
