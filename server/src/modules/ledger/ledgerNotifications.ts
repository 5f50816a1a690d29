import { difference } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { createNotifications, type AddressedNotification } from '../notifications/creation.ts';
import type { NotificationDetails } from '../notifications/kinds/index.ts';
import { findRecipientsByChild } from '../notifications/recipientQueries.ts';
import { isAppTopUp, parseItems } from './entries.ts';
import { setLowBalanceAlerted, type LedgerEntry } from './queries.ts';

export interface AppliedEntry {
  entry: LedgerEntry;
  balanceAfter: number;
}

/** Keeps a purchase of 100 items within the 4 KB limit of a push. */
const MAX_ITEM_NAMES_LENGTH = 120;

function describeEntry(entry: LedgerEntry): NotificationDetails & { at: string } {
  const { id: transactionId, type, accountKind, place } = entry;
  const at = entry.occurredAt.toISOString();
  const amount = Math.abs(entry.amount);
  if (type === 'topup') {
    return { type, at, transactionId, accountKind, amount, isFromApp: isAppTopUp(entry) };
  }

  const itemNames = parseItems(entry)
    .map((item) => item.name)
    .join(', ');
  return {
    type: 'spend',
    at,
    transactionId,
    transactionType: type,
    amount,
    subject: truncate(itemNames || place, { length: MAX_ITEM_NAMES_LENGTH }),
  };
}

export async function notifyAboutEntries(
  transaction: DatabaseTransaction,
  appliedEntries: AppliedEntry[],
  now: Date,
): Promise<void> {
  const recipientsByChild = await findRecipientsByChild(
    transaction,
    appliedEntries.map(({ entry }) => entry.childId),
  );
  const previouslyAlerted = [...recipientsByChild.values()]
    .flat()
    .filter((recipient) => recipient.isLowBalanceAlerted);
  const alertedRecipients = new Set(previouslyAlerted);
  const notifications: AddressedNotification[] = [];

  for (const { entry, balanceAfter } of appliedEntries) {
    const details = describeEntry(entry);
    for (const recipient of recipientsByChild.get(entry.childId) ?? []) {
      notifications.push({ recipient, details });
      if (entry.accountKind !== 'wallet') continue;

      const threshold = recipient.lowBalanceThreshold;
      if (balanceAfter > threshold) {
        alertedRecipients.delete(recipient);
      } else if (balanceAfter < threshold && !alertedRecipients.has(recipient)) {
        alertedRecipients.add(recipient);
        notifications.push({
          recipient,
          details: { type: 'lowBalance', at: details.at, amount: balanceAfter },
        });
      }
    }
  }

  const currentlyAlerted = [...alertedRecipients];
  await setLowBalanceAlerted(transaction, difference(currentlyAlerted, previouslyAlerted), true);
  await setLowBalanceAlerted(transaction, difference(previouslyAlerted, currentlyAlerted), false);
  await createNotifications(transaction, notifications, now);
}
