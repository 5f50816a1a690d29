import { pick } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { createNotifications, type AddressedNotification } from '../notifications/creation.ts';
import type { NotificationDetails } from '../notifications/details.ts';
import { findRecipientsByChild, type Recipient } from '../notifications/recipientQueries.ts';
import { parseItems } from './entries.ts';
import type { LedgerEntry } from './queries.ts';

export interface AppliedEntry {
  entry: LedgerEntry;
  balanceAfter: number;
}

/** Keeps a purchase of 100 items within the 4 KB limit of a push. */
const MAX_SUBJECT_LENGTH = 120;

function describeEntry(entry: LedgerEntry): NotificationDetails & { at: string } {
  const { type, accountKind, place } = entry;
  const at = entry.occurredAt.toISOString();
  const amount = Math.abs(entry.amount);
  if (type === 'topup') return { type, at, accountKind, amount };

  const itemNames = parseItems(entry)
    .map((item) => item.name)
    .join(', ');
  return {
    type: 'spend',
    at,
    transactionType: type,
    amount,
    subject: truncate(itemNames || place, { length: MAX_SUBJECT_LENGTH }),
  };
}

/** An alerted parent is re-armed above the threshold; any other is alerted below it. */
function hasCrossedThreshold(
  { isLowBalanceAlerted, lowBalanceThreshold }: Recipient,
  walletBalance: number,
): boolean {
  return isLowBalanceAlerted
    ? walletBalance > lowBalanceThreshold
    : walletBalance < lowBalanceThreshold;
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
  const notifications: AddressedNotification[] = [];
  const changedRecipients = new Set<Recipient>();

  for (const { entry, balanceAfter } of appliedEntries) {
    const details = describeEntry(entry);
    for (const recipient of recipientsByChild.get(entry.childId) ?? []) {
      notifications.push({ recipient, details });
      if (entry.accountKind !== 'wallet' || !hasCrossedThreshold(recipient, balanceAfter)) continue;

      recipient.isLowBalanceAlerted = recipient.isLowBalanceAlerted ? 0 : 1;
      changedRecipients.add(recipient);
      if (recipient.isLowBalanceAlerted) {
        notifications.push({
          recipient,
          details: { type: 'lowBalance', at: details.at, amount: balanceAfter },
        });
      }
    }
  }

  // Every link exists, so the upsert is a multi-row update of one column.
  const links = [...changedRecipients].map((recipient) => ({
    ...pick(recipient, ['childId', 'parentId', 'lowBalanceThreshold']),
    isLowBalanceAlerted: Boolean(recipient.isLowBalanceAlerted),
    linkedAt: now,
  }));
  await upsertRows(transaction, 'parentChildren', links, ['isLowBalanceAlerted']);
  await createNotifications(transaction, notifications, now);
}
