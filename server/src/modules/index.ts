import type { ServerContext } from '../context.ts';
import type { Feature } from '../feature.ts';
import type { OutboxConsumer } from '../outbox/worker.ts';
import { attendanceFeature } from './attendance/index.ts';
import { authFeature } from './auth/index.ts';
import { bookingsFeature } from './bookings/index.ts';
import { childrenFeature } from './children/index.ts';
import { clubsFeature } from './clubs/index.ts';
import { diaryFeature } from './diary/index.ts';
import { foodBansFeature } from './food-bans/index.ts';
import { healthFeature } from './health/index.ts';
import { ledgerFeature } from './ledger/index.ts';
import { libraryFeature } from './library/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { profileFeature } from './profile/index.ts';
import { storiesFeature } from './stories/index.ts';
import { summaryFeature } from './summary/index.ts';
import { topUpsFeature } from './top-ups/index.ts';

export const FEATURES: Feature[] = [
  healthFeature,
  authFeature,
  profileFeature,
  childrenFeature,
  attendanceFeature,
  ledgerFeature,
  summaryFeature,
  notificationsFeature,
  topUpsFeature,
  foodBansFeature,
  diaryFeature,
  libraryFeature,
  clubsFeature,
  bookingsFeature,
  storiesFeature,
];

export const FEED_STREAMS = FEATURES.flatMap((feature) => feature.feedStreams ?? []);
export const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);

export function listOutboxConsumers(context: ServerContext): OutboxConsumer[] {
  return FEATURES.flatMap((feature) => feature.createOutboxConsumers?.(context) ?? []);
}
