import type { Insertable } from 'kysely';
import { v7 as createTimeOrderedUuid } from 'uuid';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { TOGGLE_COLUMNS } from '../../infrastructure/database/tables/links.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import type { NotificationDetails } from './details.ts';
import { NOTIFICATION_KINDS } from './kinds.ts';
import { findRecipientsByChild, type Recipient } from './recipientQueries.ts';

export interface ChildEvent {
  childId: string;
  details: NotificationDetails;
}

export interface AddressedNotification {
  recipient: Recipient;
  details: NotificationDetails;
}

/** Writes an inbox item, and a push for each device, unless the recipient's toggle is off. */
export async function createNotifications(
  transaction: DatabaseTransaction,
  notifications: AddressedNotification[],
  now: Date,
): Promise<void> {
  const inboxRows: Insertable<Tables['notifications']>[] = [];
  const outboxRows: Insertable<Tables['pushOutbox']>[] = [];

  for (const { recipient, details } of notifications) {
    const { toggle } = NOTIFICATION_KINDS[details.type];
    if (toggle && !recipient[TOGGLE_COLUMNS[toggle]]) continue;

    const { parentId, childId, devices } = recipient;
    const id = createTimeOrderedUuid();
    inboxRows.push({ parentId, id, childId, detailsJson: JSON.stringify(details), createdAt: now });
    for (const { sessionId, platform } of devices) {
      outboxRows.push({ channel: platform, dueAt: now, sessionId, parentId, notificationId: id });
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
