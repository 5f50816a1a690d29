import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { PAGE_QUERY_LIMIT } from '../../infrastructure/http/pagination.ts';
import type { LinkKey } from '../children/access.ts';
import type { NotificationSource } from './rendering.ts';

export function listInboxRows(
  database: Database,
  parentId: number,
  beforeId?: string,
): Promise<(NotificationSource & { isRead: number })[]> {
  let page = database.selectFrom('notifications').selectAll().where('parentId', '=', parentId);
  if (beforeId !== undefined) page = page.where('id', '<', beforeId);

  // The page is limited before the join, so the cost does not grow with the inbox.
  return database
    .selectFrom(page.orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT).as('page'))
    .innerJoin('children', 'children.id', 'page.childId')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .select(['page.id', 'parentId', 'childId', 'detailsJson', 'createdAt', 'isRead', 'timeZone'])
    .orderBy('page.id', 'desc')
    .execute();
}

export async function countUnreadNotifications(
  database: Database,
  parentId: number,
): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select(database.fn.countAll<number>().as('unreadCount'))
    .where('parentId', '=', parentId)
    .where('isRead', '=', 0)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function markNotificationsRead(
  database: Database,
  parentId: number,
  selection: { ids: string[] } | { newestId: string },
): Promise<void> {
  const query = database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('parentId', '=', parentId);
  await (
    'ids' in selection
      ? query.where(buildInCondition('id', selection.ids))
      : query.where('id', '<=', selection.newestId)
  ).execute();
}

/** Also cancels their queued pushes, because a push is rendered from its inbox item. */
export async function deleteNotifications(
  database: Database,
  { parentId, childId }: LinkKey,
): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('parentId', '=', parentId)
    .where('childId', '=', childId)
    .execute();
}
