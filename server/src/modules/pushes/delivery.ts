import type { PushPlatform } from '@balam/contract/notifications';
import { addSeconds, differenceInSeconds, max, subSeconds } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { PushResult, PushSender } from '../../infrastructure/gateways/pushSender.ts';
import { DAILY, type Job } from '../../infrastructure/jobs/scheduler.ts';
import { calculateRetryTime, type BackoffPolicy } from '../../infrastructure/outbox/backoff.ts';
import type { OutboxConsumer } from '../../infrastructure/outbox/worker.ts';
import { PUSH_TITLE } from '../notifications/templates.ts';
import { renderNotification } from '../notifications/text.ts';
import {
  deleteInvalidPushToken,
  deletePushesDueBefore,
  listQueuedPushes,
  type QueuedPush,
} from './queries.ts';

/** After this a push is dropped; its inbox item stays. */
const PUSH_LIFETIME_SECONDS = secondsInDay;
const MAX_CONCURRENT_PUSH_COUNT = 1000;
const BACKOFF: BackoffPolicy = { initialDelayMs: 10_000, maxDelayMs: 300_000 };

async function deliverPush(
  { database, clock, logger }: ServerContext,
  sender: PushSender,
  push: QueuedPush,
): Promise<Date | null> {
  const startedAt = clock.getNow();
  const ttlSeconds = PUSH_LIFETIME_SECONDS - differenceInSeconds(startedAt, push.createdAt);
  if (ttlSeconds <= 0) return null;

  const { id, childId, token, language, attemptCount } = push;
  const { type, text } = renderNotification(push, language);
  const result = await sender
    .sendPush({ token, text, ttlSeconds, title: PUSH_TITLE[language], data: { id, type, childId } })
    .catch((error: unknown): PushResult => ({ status: 'retry', reason: String(error) }));

  switch (result.status) {
    case 'sent':
      return null;
    case 'tokenInvalid':
      await deleteInvalidPushToken(database, token, result.invalidSince ?? startedAt);
      return null;
    case 'refused':
      logger.error(
        { notificationId: id, reason: result.reason },
        'Push refused; check the platform configuration',
      );
      return null;
    case 'retry': {
      logger.warn(
        { notificationId: id, attemptCount, reason: result.reason },
        'Push failed and will be retried',
      );
      const now = clock.getNow();
      return max([
        calculateRetryTime(BACKOFF, attemptCount, now),
        addSeconds(now, Math.min(result.retryAfterSeconds ?? 0, ttlSeconds)),
      ]);
    }
  }
}

/** Each platform has its own consumer, so an outage of one does not delay the other. */
export function createPushConsumer(platform: PushPlatform, sender: PushSender): OutboxConsumer {
  return {
    table: 'pushOutbox',
    channel: platform,
    maxConcurrency: MAX_CONCURRENT_PUSH_COUNT,
    wakesOnFeedCommit: true,
    async loadDeliveries(context, rowIds) {
      const pushes = await listQueuedPushes(context.database, rowIds);
      return new Map(
        pushes.map((push) => [push.outboxRowId, () => deliverPush(context, sender, push)]),
      );
    },
  };
}

/** Bounds the outbox of a platform that no instance is configured for. */
export const expiredPushCleanupJob: Job = {
  name: 'delete-expired-pushes',
  cronPattern: DAILY,
  run: ({ database, clock }) =>
    deletePushesDueBefore(database, subSeconds(clock.getNow(), PUSH_LIFETIME_SECONDS)),
};
