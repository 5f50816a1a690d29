import type { Insertable } from 'kysely';
import { v7 as createTimeOrderedUuid } from 'uuid';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { TOGGLE_COLUMNS } from '../../infrastructure/database/tables/links.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { getNotificationKind, type NotificationDetails } from './kinds/index.ts';
import { calculatePushTtlSeconds } from './pushLifetime.ts';
import { findRecipientsByChild, type Recipient } from './recipientQueries.ts';

export interface ChildEvent {
  childId: string;
  details: NotificationDetails;
}

export interface AddressedNotification {
  recipient: Recipient;
  details: NotificationDetails;
  ignoresToggle?: boolean;
  /** Pushes with one key reach a device one after another. */
  orderingKey?: string;
}

/**
 * Writes an inbox item, and a push for each device, unless the recipient's toggle is off. An event
 * whose push has already expired gets only an item that is marked as read.
 */
export async function createNotifications(
  transaction: DatabaseTransaction,
  notifications: AddressedNotification[],
  now: Date,
): Promise<void> {
  const inboxRows: Insertable<Tables['notifications']>[] = [];
  const outboxRows: Insertable<Tables['pushOutbox']>[] = [];

  for (const { recipient, details, ignoresToggle, orderingKey = null } of notifications) {
    const { toggle } = getNotificationKind(details.type);
    if (toggle && !recipient[TOGGLE_COLUMNS[toggle]] && !ignoresToggle) continue;

    const { parentId, childId, devices } = recipient;
    const id = createTimeOrderedUuid();
    const isExpired = calculatePushTtlSeconds(details, now, now) <= 0;
    const detailsJson = JSON.stringify(details);
    inboxRows.push({ parentId, id, childId, detailsJson, createdAt: now, isRead: isExpired });
    if (isExpired) continue;

    for (const { sessionId, platform: channel } of devices) {
      outboxRows.push({
        channel,
        dueAt: now,
        sessionId,
        parentId,
        notificationId: id,
        orderingKey,
      });
    }
  }

  await insertRows(transaction, 'notifications', inboxRows);
  await insertRows(transaction, 'pushOutbox', outboxRows);
}

/** Notifies every parent linked to each event's child. The caller holds the children's row locks. */
export async function notifyLinkedParents(
  transaction: DatabaseTransaction,
  events: ChildEvent[],
  now: Date,
): Promise<void> {
  if (events.length === 0) return;

  const recipientsByChild = await findRecipientsByChild(
    transaction,
    events.map((event) => event.childId),
  );
  const notifications = events.flatMap(({ childId, details }) =>
    (recipientsByChild.get(childId) ?? []).map((recipient) => ({ recipient, details })),
  );
  await createNotifications(transaction, notifications, now);
}
