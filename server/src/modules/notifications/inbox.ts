import type { InboxPage } from '@balam/contract/notifications';
import { z } from 'zod';
import type { Database } from '../../infrastructure/database/connection.ts';
import { buildPage, decodeCursor } from '../../infrastructure/http/pagination.ts';
import type { Session } from '../../infrastructure/http/session.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { countUnreadNotifications, listInboxRows } from './inboxQueries.ts';
import { renderNotification } from './text.ts';

const sortKeySchema = z.uuid();

export async function getInboxPage(
  database: Database,
  { parentId, language }: Session,
  cursor?: string,
): Promise<InboxPage> {
  const beforeId = cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema);
  const [rows, unreadCount] = await Promise.all([
    listInboxRows(database, parentId, beforeId),
    countUnreadNotifications(database, parentId),
  ]);
  const page = buildPage(
    rows,
    (row) => row.id,
    (row) => ({
      id: row.id,
      childId: row.childId,
      createdAt: formatInstant(row.createdAt, row.timeZone),
      read: Boolean(row.isRead),
      ...renderNotification(row, language),
    }),
  );
  return { ...page, unreadCount };
}
