import type { AccountKind } from '@balam/contract/primitives';
import { insertRows, upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { notifyAboutEntries, type AppliedEntry } from './ledgerNotifications.ts';
import { listAccounts, type Account, type LedgerEntry } from './queries.ts';

function getAccountKey(childId: string, kind: AccountKind): string {
  return `${kind} ${childId}`;
}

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

  const childIds = entries.map((entry) => entry.childId);
  const accounts = await listAccounts(transaction, childIds);
  const accountsByKey = new Map(
    accounts.map((account) => [getAccountKey(account.childId, account.kind), account]),
  );
  const changedAccounts = new Set<Account>();
  const appliedEntries: AppliedEntry[] = [];

  for (const entry of entries) {
    const account = accountsByKey.get(getAccountKey(entry.childId, entry.accountKind));
    if (!account) throw new Error(`Child ${entry.childId} has no ${entry.accountKind} account`);
    account.balance += entry.amount;
    account.updatedAt = now;
    changedAccounts.add(account);
    appliedEntries.push({ entry, balanceAfter: account.balance });
  }

  await insertRows(transaction, 'transactions', entries);
  await upsertRows(transaction, 'accounts', [...changedAccounts], ['balance', 'updatedAt']);
  await notifyAboutEntries(transaction, appliedEntries, now);
}
