import type { PushPlatform } from '@balam/contract/notifications';
import { addSeconds, max, subSeconds } from 'date-fns';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Push, PushResult, PushSender } from '../../infrastructure/gateways/pushSender.ts';
import { DAILY, type Job } from '../../infrastructure/jobs/scheduler.ts';
import { calculateRetryTime, type BackoffPolicy } from '../../infrastructure/outbox/backoff.ts';
import type { Delivery, OutboxConsumer } from '../../infrastructure/outbox/worker.ts';
import { addChildNames } from '../notifications/childNames.ts';
import { calculatePushTtlSeconds, PUSH_LIFETIME_SECONDS } from '../notifications/pushLifetime.ts';
import { renderNotification } from '../notifications/rendering.ts';
import { composeCurrentTexts } from './currentText.ts';
import {
  deleteInvalidPushToken,
  deletePushesDueBefore,
  findBlockedRowIds,
  listQueuedPushes,
} from './queries.ts';

const PUSH_TITLE = { ru: 'Балам', tt: 'Балам', en: 'Balam' };
const MAX_CONCURRENT_PUSH_COUNT = 1000;
const BACKOFF: BackoffPolicy = { initialDelayMs: 10_000, maxDelayMs: 300_000 };
const BLOCKED_BACKOFF: BackoffPolicy = { initialDelayMs: 100, maxDelayMs: 2000 };

async function sendPush(
  { database, clock, logger }: ServerContext,
  sender: PushSender,
  push: Push,
  attemptCount: number,
): Promise<Date | null> {
  const {
    token,
    ttlSeconds,
    data: { id },
  } = push;
  const startedAt = clock.getNow();
  const result = await sender
    .sendPush(push)
    .catch((error: unknown): PushResult => ({ status: 'retry', reason: String(error) }));

  switch (result.status) {
    case 'sent':
      return null;
    case 'tokenInvalid':
      await deleteInvalidPushToken(database, token, result.invalidSince ?? startedAt);
      return null;
    case 'tokenUnrecognized':
      logger.warn({ notificationId: id }, 'Push dropped; the device token is not recognized');
      return null;
    case 'refused':
      logger.error({ notificationId: id, reason: result.reason }, 'Push refused and dropped');
      return null;
    case 'unauthorized':
      logger.error(
        { notificationId: id, reason: result.reason },
        'Push refused; check the platform credentials',
      );
      return calculateRetryTime(BACKOFF, attemptCount, clock.getNow());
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

/** Renders each push now, and omits one that has expired or is no longer true. */
async function loadPushDeliveries(
  context: ServerContext,
  sender: PushSender,
  rowIds: number[],
): Promise<Map<number, Delivery>> {
  const { database } = context;
  const now = context.clock.getNow();
  const rows = await addChildNames(database, await listQueuedPushes(database, rowIds));
  const notifications = rows.map((row) => ({
    row,
    child: { id: row.childId, timeZone: row.timeZone, syncedThrough: row.syncedThrough },
    ...renderNotification(row, row.language, now),
  }));
  const [blockedRowIds, texts] = await Promise.all([
    findBlockedRowIds(database, rows, now),
    composeCurrentTexts(database, notifications, now),
  ]);

  const deliveries = new Map<number, Delivery>();
  for (const [index, { row, details, data }] of notifications.entries()) {
    const text = texts[index];
    const ttlSeconds = calculatePushTtlSeconds(details, row.createdAt, now);
    if (!text || ttlSeconds <= 0) continue;

    const push = { token: row.token, title: PUSH_TITLE[row.language], text, data, ttlSeconds };
    deliveries.set(row.outboxRowId, async () =>
      blockedRowIds.has(row.outboxRowId)
        ? calculateRetryTime(BLOCKED_BACKOFF, row.attemptCount, now)
        : sendPush(context, sender, push, row.attemptCount),
    );
  }
  return deliveries;
}

/** Each platform has its own consumer, so an outage of one does not delay the other. */
export function createPushConsumer(platform: PushPlatform, sender: PushSender): OutboxConsumer {
  return {
    table: 'pushOutbox',
    channel: platform,
    maxConcurrency: MAX_CONCURRENT_PUSH_COUNT,
    wakesOnFeedCommit: true,
    loadDeliveries: (context, rowIds) => loadPushDeliveries(context, sender, rowIds),
  };
}

/** Bounds the outbox of a platform that no instance is configured for. */
export const expiredPushCleanupJob: Job = {
  name: 'delete-expired-pushes',
  cronPattern: DAILY,
  run: ({ database, clock }) =>
    deletePushesDueBefore(database, subSeconds(clock.getNow(), PUSH_LIFETIME_SECONDS)),
};
