import type { ServerContext } from './infrastructure/context.ts';
import type { Feature } from './infrastructure/feature.ts';
import type { OutboxConsumer } from './infrastructure/outbox/worker.ts';
import { accountDeletionFeature } from './modules/account-deletion/index.ts';
import { attendanceFeature } from './modules/attendance/index.ts';
import { authFeature } from './modules/auth/index.ts';
import { childrenFeature } from './modules/children/index.ts';
import { clubsFeature } from './modules/clubs/index.ts';
import { diaryFeature } from './modules/diary/index.ts';
import { foodBansFeature } from './modules/food-bans/index.ts';
import { healthFeature } from './modules/health/index.ts';
import { ledgerFeature } from './modules/ledger/index.ts';
import { libraryFeature } from './modules/library/index.ts';
import { linksFeature } from './modules/links/index.ts';
import { notificationsFeature } from './modules/notifications/index.ts';
import { profileFeature } from './modules/profile/index.ts';
import { pushesFeature } from './modules/pushes/index.ts';
import { storiesFeature } from './modules/stories/index.ts';
import { summaryFeature } from './modules/summary/index.ts';
import { topUpsFeature } from './modules/top-ups/index.ts';

export const FEATURES: Feature[] = [
  healthFeature,
  profileFeature,
  authFeature,
  childrenFeature,
  notificationsFeature,
  diaryFeature,
  attendanceFeature,
  pushesFeature,
  foodBansFeature,
  ledgerFeature,
  topUpsFeature,
  linksFeature,
  summaryFeature,
  libraryFeature,
  clubsFeature,
  storiesFeature,
  accountDeletionFeature,
];

export const FEED_STREAMS = FEATURES.flatMap((feature) => feature.feedStreams ?? []);
export const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);

export function listOutboxConsumers(context: ServerContext): OutboxConsumer[] {
  return FEATURES.flatMap((feature) => feature.createOutboxConsumers?.(context) ?? []);
}
