import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { createNotifications, type AddressedNotification } from '../notifications/creation.ts';
import { findRecipientsByChild } from '../notifications/recipientQueries.ts';
import type { TopUpRow } from './queries.ts';

/**
 * Tells the creator of each of `topUps`, which were pending and have failed, that nothing was
 * credited, unless they dismissed it. The caller holds the children's row locks.
 */
export async function notifyAboutFailures(
  transaction: DatabaseTransaction,
  topUps: TopUpRow[],
  now: Date,
): Promise<void> {
  const visibleTopUps = topUps.filter(({ isDismissed }) => !isDismissed);
  const recipientsByChild = await findRecipientsByChild(
    transaction,
    visibleTopUps.map(({ childId }) => childId),
  );
  const notifications = visibleTopUps.flatMap(
    ({ parentId, childId, accountKind, amount, failureReason }): AddressedNotification[] =>
      (recipientsByChild.get(childId) ?? [])
        .filter((recipient) => recipient.parentId === parentId)
        .map((recipient) => ({
          recipient,
          details: { type: 'topup', isFromApp: true, accountKind, amount, failureReason },
        })),
  );
  await createNotifications(transaction, notifications, now);
}
