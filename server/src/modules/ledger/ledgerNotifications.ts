import type { PurchaseItem } from '@balam/contract/purchaseItems';
import { truncate } from 'es-toolkit/compat';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { createNotifications } from '../notifications/creation.ts';
import type { NotificationDetails } from '../notifications/kinds/index.ts';
import { findRecipientsByChild } from '../notifications/recipientQueries.ts';
import type { AccountChange } from './accountChange.ts';
import type { Account } from './accountQueries.ts';
import { listFareAlerts, raiseWalletAlerts } from './balanceAlerts.ts';
import { isAppTopUp, parseItems } from './entries.ts';
import type { LedgerEntry } from './queries.ts';

export interface AppliedEntry {
  entry: LedgerEntry;
  /** The entry's account after the whole request. */
  account: Account;
}

/** Keeps a purchase of 100 items within the 4 KB limit of a push. */
const MAX_ITEM_NAMES_LENGTH = 120;

export function joinItemNames(items: PurchaseItem[]): string {
  return truncate(items.map((item) => item.name).join(', '), { length: MAX_ITEM_NAMES_LENGTH });
}

function describeEntry({ entry, account: { balance } }: AppliedEntry): NotificationDetails {
  const { id: transactionId, type, accountKind, amount, place } = entry;
  const facts = { at: entry.occurredAt.toISOString(), transactionId, accountKind };
  if (type === 'topup') return { type, ...facts, amount, balance, isFromApp: isAppTopUp(entry) };

  return {
    type: 'spend',
    ...facts,
    transactionType: type,
    amount: type === 'adjustment' ? amount : Math.abs(amount),
    subject: joinItemNames(parseItems(entry)) || place,
  };
}

export async function notifyAboutEntries(
  transaction: DatabaseTransaction,
  appliedEntries: AppliedEntry[],
  changes: AccountChange[],
  now: Date,
): Promise<void> {
  const recipientsByChild = await findRecipientsByChild(
    transaction,
    changes.map(({ account }) => account.childId),
  );
  const entryNotifications = appliedEntries.flatMap((appliedEntry) => {
    const details = describeEntry(appliedEntry);
    const recipients = recipientsByChild.get(appliedEntry.entry.childId) ?? [];
    return recipients.map((recipient) => ({ recipient, details }));
  });
  const walletAlerts = await raiseWalletAlerts(transaction, changes, recipientsByChild);
  const fareAlerts = listFareAlerts(changes, recipientsByChild);
  await createNotifications(
    transaction,
    [...entryNotifications, ...walletAlerts, ...fareAlerts],
    now,
  );
}
