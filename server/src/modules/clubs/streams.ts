import { clubRecordSchema, slotRecordSchema } from '@balam/contract/clubs';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';
import { rejectUpcomingBookings } from './bookingQueries.ts';
import { changeCatalogVersion, markClubSlotsDeleted } from './clubQueries.ts';

const DEFAULT_CLUB_TIME_ZONE = 'Europe/Moscow';

export const clubsStream = createUpsertStream({
  name: 'clubs',
  recordSchema: clubRecordSchema,
  table: 'clubs',
  keyColumns: ['id'],
  buildRow: (record) => ({
    ...record,
    timeZone: record.timeZone ?? DEFAULT_CLUB_TIME_ZONE,
    isDeleted: false,
  }),
  deletion: { setColumns: { isDeleted: true } },
  async onDeleted(records, { transaction, now }) {
    const clubIds = records.map(({ id }) => id);
    await markClubSlotsDeleted(transaction, clubIds);
    await rejectUpcomingBookings(transaction, 'clubId', clubIds, now);
  },
  onChanged: ({ transaction }) => changeCatalogVersion(transaction),
});

export const slotsStream = createUpsertStream({
  name: 'club-slots',
  recordSchema: slotRecordSchema,
  table: 'clubSlots',
  keyColumns: ['id'],
  reference: { column: 'clubId', table: 'clubs' },
  buildRow: (record) => ({ ...record, startsAt: new Date(record.startsAt), isDeleted: false }),
  deletion: { setColumns: { isDeleted: true } },
  onDeleted(records, { transaction, now }) {
    const slotIds = records.map(({ id }) => id);
    return rejectUpcomingBookings(transaction, 'slotId', slotIds, now);
  },
});
