import { clubRecordSchema, slotRecordSchema } from '@balam/contract/clubs';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';
import { createOperatorConsumer } from '../../infrastructure/outbox/operatorOutbox.ts';
import { registerBookingRoutes } from './bookingRoutes.ts';
import { bookingsStream, sendBooking } from './bookingSync.ts';
import { registerClubRoutes } from './clubRoutes.ts';

const DEFAULT_CLUB_TIME_ZONE = 'Europe/Moscow';

const clubsStream = createUpsertStream({
  name: 'clubs',
  recordSchema: clubRecordSchema,
  table: 'clubs',
  keyColumns: ['id'],
  buildRow: (record) => ({ ...record, timeZone: record.timeZone ?? DEFAULT_CLUB_TIME_ZONE }),
});

const slotsStream = createUpsertStream({
  name: 'club-slots',
  recordSchema: slotRecordSchema,
  table: 'clubSlots',
  keyColumns: ['id'],
  reference: { column: 'clubId', table: 'clubs' },
  buildRow: (record) => ({ ...record, startsAt: new Date(record.startsAt) }),
});

export const clubsFeature: Feature = {
  feedStreams: [clubsStream, slotsStream, bookingsStream],
  createOutboxConsumers: () => [createOperatorConsumer('booking', sendBooking)],
  registerRoutes(app, context) {
    registerClubRoutes(app, context);
    registerBookingRoutes(app, context);
  },
};
