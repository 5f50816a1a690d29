import type { Feature } from '../feature.ts';
import { attendanceFeature } from './attendance/index.ts';
import { authFeature } from './auth/index.ts';
import { childrenFeature } from './children/index.ts';
import { healthFeature } from './health/index.ts';
import { ledgerFeature } from './ledger/index.ts';
import { profileFeature } from './profile/index.ts';
import { summaryFeature } from './summary/index.ts';

export const FEATURES: Feature[] = [
  healthFeature,
  authFeature,
  profileFeature,
  childrenFeature,
  attendanceFeature,
  ledgerFeature,
  summaryFeature,
];

export const FEED_STREAMS = FEATURES.flatMap((feature) => feature.feedStreams ?? []);
export const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
