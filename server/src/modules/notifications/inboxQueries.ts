// The primary key and `readState` both start with `parentId`. Each query names its index, because
// through the other one MySQL reads the parent's whole inbox.
import { MAX_UNREAD_COUNT } from '@balam/contract/notifications';
import { sql } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { PAGE_QUERY_LIMIT } from '../../infrastructure/http/pagination.ts';
import type { LinkKey } from '../children/access.ts';
import type { NotificationSource } from './rendering.ts';

type InboxRow = NotificationSource & { isRead: number };

export async function listInboxRows(
  database: Database,
  parentId: number,
  beforeId?: string,
): Promise<InboxRow[]> {
  const { rows } = await sql<InboxRow>`
    SELECT STRAIGHT_JOIN notifications.id, parentId, childId, detailsJson, createdAt, isRead, timeZone
    FROM notifications FORCE INDEX (PRIMARY)
    JOIN children ON children.id = childId
    JOIN schools FORCE INDEX (PRIMARY) ON schools.id = schoolId
    WHERE parentId = ${parentId} AND ${beforeId ? sql`notifications.id < ${beforeId}` : true}
    ORDER BY notifications.id DESC LIMIT ${PAGE_QUERY_LIMIT}`.execute(database);
  return rows;
}

export async function countUnreadNotifications(
  database: Database,
  parentId: number,
): Promise<number> {
  const { rows } = await sql<{ unreadCount: number }>`
    SELECT COUNT(*) AS unreadCount FROM (
      SELECT 1 FROM notifications FORCE INDEX (readState)
      WHERE parentId = ${parentId} AND isRead = FALSE LIMIT ${MAX_UNREAD_COUNT}
    ) AS unread`.execute(database);
  return rows[0]?.unreadCount ?? 0;
}

export async function markNotificationsRead(
  database: Database,
  parentId: number,
  ids: string[],
): Promise<void> {
  await sql`
    UPDATE notifications FORCE INDEX (PRIMARY) SET isRead = TRUE
    WHERE parentId = ${parentId} AND ${buildInCondition('id', ids)}`.execute(database);
}

/** Marks the item `newestId` and all older ones as read. */
export async function markInboxRead(
  database: Database,
  parentId: number,
  newestId: string,
): Promise<void> {
  await sql`
    UPDATE notifications FORCE INDEX (readState) SET isRead = TRUE
    WHERE parentId = ${parentId} AND isRead = FALSE AND id <= ${newestId}`.execute(database);
}

/** Also cancels their queued pushes, because a push is rendered from its inbox item. */
export async function deleteNotifications(
  database: Database,
  { parentId, childId }: LinkKey,
): Promise<void> {
  await sql`
    DELETE notifications FROM notifications FORCE INDEX (readState)
    WHERE parentId = ${parentId} AND ${buildInCondition('isRead', [false, true])}
      AND childId = ${childId}`.execute(database);
}
