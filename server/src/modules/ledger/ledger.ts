import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { isHistory } from '../children/openingBalances.ts';
import { applyEntry, type AccountChange } from './accountChange.ts';
import { findAccounts, getAccountKey, saveAccounts, type Account } from './accountQueries.ts';
import { notifyAboutEntries, type AppliedEntry } from './ledgerNotifications.ts';
import type { LedgerEntry } from './queries.ts';

/**
 * The only writer of transactions and balances. Applies `entries` in array order and notifies the
 * parents. The caller holds the row lock of each entry's child.
 */
export async function appendLedgerEntries(
  transaction: DatabaseTransaction,
  entries: LedgerEntry[],
  now: Date,
): Promise<void> {
  if (entries.length === 0) return;

  const accounts = await findAccounts(
    transaction,
    entries.map((entry) => entry.childId),
  );
  const changesByAccount = new Map<Account, AccountChange>();
  const appliedEntries: AppliedEntry[] = [];

  for (const entry of entries) {
    const account = accounts.get(getAccountKey(entry.childId, entry.accountKind));
    if (!account) throw new Error(`Child ${entry.childId} has no ${entry.accountKind} account`);
    if (isHistory(entry.occurredAt, account.openingBalancesAt)) continue;

    const change = changesByAccount.get(account) ?? {
      account,
      peakBalance: -Infinity,
      latestOccurredAt: entry.occurredAt,
    };
    applyEntry(change, entry);
    changesByAccount.set(account, change);
    appliedEntries.push({ entry, account });
  }

  await insertRows(transaction, 'transactions', entries);
  await saveAccounts(transaction, [...changesByAccount.keys()], now);
  await notifyAboutEntries(transaction, appliedEntries, [...changesByAccount.values()], now);
}
