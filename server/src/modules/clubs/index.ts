import { clubRecordSchema, slotRecordSchema } from '@balam/contract/clubs';
import type { Feature } from '../../feature.ts';
import { createUpsertStream } from '../feed/upsertStream.ts';
import { registerClubRoutes } from './routes.ts';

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
  registerRoutes: registerClubRoutes,
  feedStreams: [clubsStream, slotsStream],
};
