import type { InboxItem, InboxPage } from '@balam/contract/notifications';
import { z } from 'zod';
import type { ServerContext } from '../../infrastructure/context.ts';
import { buildPage, decodeCursor } from '../../infrastructure/http/pagination.ts';
import type { Session } from '../../infrastructure/http/session.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { addChildNames } from './childNames.ts';
import { countUnreadNotifications, listInboxRows } from './inboxQueries.ts';
import { composeText, renderNotification } from './rendering.ts';

const sortKeySchema = z.uuid();

export async function getInboxPage(
  { database, clock }: ServerContext,
  { parentId, language }: Session,
  cursor?: string,
): Promise<InboxPage> {
  const beforeId = cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema);
  const [rows, unreadCount] = await Promise.all([
    listInboxRows(database, parentId, beforeId),
    countUnreadNotifications(database, parentId),
  ]);
  const page = buildPage(
    await addChildNames(database, rows),
    (row) => row.id,
    (row): InboxItem => {
      const notification = renderNotification(row, language, clock.getNow());
      return {
        title: notification.title,
        detail: notification.detail,
        text: composeText(notification),
        createdAt: formatInstant(row.createdAt, row.timeZone),
        read: Boolean(row.isRead),
        ...notification.data,
      };
    },
  );
  return { ...page, unreadCount };
}
