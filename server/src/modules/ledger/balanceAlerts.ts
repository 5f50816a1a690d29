import { buildKeyCondition } from '../../infrastructure/database/conditions.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import type { LinkKey } from '../children/access.ts';
import type { AddressedNotification } from '../notifications/creation.ts';
import type { NotificationDetails } from '../notifications/kinds/index.ts';
import type { Recipient } from '../notifications/recipientQueries.ts';
import { isBelowMinFares, type AccountChange } from './accountChange.ts';
import type { Account } from './accountQueries.ts';

function describeLowBalance({ kind, balance }: Account, at: Date): NotificationDetails {
  return { type: 'lowBalance', at: at.toISOString(), accountKind: kind, amount: balance };
}

async function setLowBalanceAlerted(
  transaction: DatabaseTransaction,
  links: LinkKey[],
  isLowBalanceAlerted: boolean,
): Promise<void> {
  if (links.length === 0) return;
  await transaction
    .updateTable('parentChildren')
    .set({ isLowBalanceAlerted })
    .where(buildKeyCondition(['childId', 'parentId'], links))
    .execute();
}

/** Returns the wallet alerts that `changes` cause, and stores which parents have been alerted. */
export async function raiseWalletAlerts(
  transaction: DatabaseTransaction,
  changes: AccountChange[],
  recipientsByChild: Map<string, Recipient[]>,
): Promise<AddressedNotification[]> {
  const alerts: AddressedNotification[] = [];
  const rearmedRecipients: Recipient[] = [];

  for (const { account, peakBalance, latestOccurredAt } of changes) {
    if (account.kind !== 'wallet') continue;

    for (const recipient of recipientsByChild.get(account.childId) ?? []) {
      const { lowBalanceThreshold, isLowBalanceAlerted } = recipient;
      if (isLowBalanceAlerted && peakBalance <= lowBalanceThreshold) continue;

      if (account.balance < lowBalanceThreshold) {
        alerts.push({ recipient, details: describeLowBalance(account, latestOccurredAt) });
      } else if (isLowBalanceAlerted) {
        rearmedRecipients.push(recipient);
      }
    }
  }

  const alertedRecipients = alerts.map(({ recipient }) => recipient);
  await setLowBalanceAlerted(transaction, alertedRecipients, true);
  await setLowBalanceAlerted(transaction, rearmedRecipients, false);
  return alerts;
}

/** A ride raises no alert when a later entry of the same request has made up the fares. */
export function listFareAlerts(
  changes: AccountChange[],
  recipientsByChild: Map<string, Recipient[]>,
): AddressedNotification[] {
  return changes.flatMap(({ account, lowFareRide }) => {
    if (!lowFareRide || !isBelowMinFares(account.balance, lowFareRide)) return [];

    const details = describeLowBalance(account, lowFareRide.occurredAt);
    const recipients = recipientsByChild.get(account.childId) ?? [];
    return recipients.map((recipient) => ({ recipient, details }));
  });
}
