import { groupIntoMap } from '@balam/contract/grouping';
import { pushPlatformSchema } from '@balam/contract/notifications';
import type { Language } from '@balam/contract/primitives';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { deleteInBatches } from '../../infrastructure/database/batchedDeletion.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { lockSession } from '../auth/sessionQueries.ts';
import type { NotificationSource } from '../notifications/rendering.ts';

export interface QueuedPush extends NotificationSource {
  outboxRowId: number;
  attemptCount: number;
  sessionId: number;
  orderingKey: string | null;
  token: string;
  language: Language;
  syncedThrough: Date | null;
}

/** Omits a row whose device token or inbox item was deleted after the row was queued. */
export function listQueuedPushes(
  database: Database,
  outboxRowIds: number[],
): Promise<QueuedPush[]> {
  return database
    .selectFrom('pushOutbox')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'pushOutbox.sessionId')
    .innerJoin('parents', 'parents.id', 'pushOutbox.parentId')
    .innerJoin('notifications', (join) =>
      join
        .onRef('notifications.parentId', '=', 'pushOutbox.parentId')
        .onRef('notifications.id', '=', 'pushOutbox.notificationId'),
    )
    .innerJoin('children', 'children.id', 'notifications.childId')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .select(['pushOutbox.id as outboxRowId', 'pushOutbox.sessionId', 'attemptCount', 'orderingKey'])
    .select(['notifications.id', 'notifications.createdAt', 'childId', 'detailsJson'])
    .select(['token', 'language', 'pushOutbox.parentId', 'timeZone', 'syncedThrough'])
    .where(buildInCondition('pushOutbox.id', outboxRowIds))
    .execute();
}

/**
 * Returns the outbox row ids of those of `pushes` that have an earlier push in flight with their
 * session and ordering key. That one was rendered from older data, so it must not arrive last.
 */
export async function findBlockedRowIds(
  database: Database,
  pushes: QueuedPush[],
  now: Date,
): Promise<Set<number>> {
  const claimedIds = new Set(pushes.map((push) => push.outboxRowId));
  const orderingKeys = compact(pushes.map((push) => push.orderingKey));
  // MySQL would otherwise scan a backlog of up to several thousand rows.
  const { rows: leasedRows } = await sql<{ id: number; sessionId: number; orderingKey: string }>`
    SELECT id, sessionId, orderingKey FROM pushOutbox FORCE INDEX (orderingKey)
    WHERE ${buildInCondition('orderingKey', orderingKeys)} AND isLeased AND dueAt > ${now}`.execute(
    database,
  );
  const rowsBySession = groupIntoMap(
    leasedRows.filter(({ id }) => !claimedIds.has(id)),
    (row) => row.sessionId,
  );

  const blockedPushes = pushes.filter(({ sessionId, orderingKey, outboxRowId }) =>
    rowsBySession
      .get(sessionId)
      ?.some((row) => row.orderingKey === orderingKey && row.id < outboxRowId),
  );
  return new Set(blockedPushes.map((push) => push.outboxRowId));
}

/** Replaces the session's previous token, and takes the token from any other session. */
export async function savePushToken(database: Database, row: Tables['pushTokens']): Promise<void> {
  // The app registers the same token again each day, which takes one statement.
  const { numUpdatedRows } = await database
    .updateTable('pushTokens')
    .set({ platform: row.platform, registeredAt: row.registeredAt })
    .where('sessionId', '=', row.sessionId)
    .where('token', '=', row.token)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;

  await runTransaction(database, async (transaction) => {
    if (!(await lockSession(transaction, row.sessionId))) return;
    await transaction.deleteFrom('pushTokens').where('sessionId', '=', row.sessionId).execute();
    await transaction.deleteFrom('pushTokens').where('token', '=', row.token).execute();
    await insertRows(transaction, 'pushTokens', [row]);
  });
}

/** Keeps a token that was registered again after `invalidSince`. */
export async function deleteInvalidPushToken(
  database: Database,
  token: string,
  invalidSince: Date,
): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where('token', '=', token)
    .where('registeredAt', '<=', invalidSince)
    .execute();
}

export function deletePushesDueBefore(database: Database, dueAt: Date): Promise<void> {
  return deleteInBatches(
    database
      .deleteFrom('pushOutbox')
      .where(buildInCondition('channel', pushPlatformSchema.options))
      .where('dueAt', '<', dueAt),
  );
}
