import { calculateItemsTotal } from '@balam/contract/purchaseItems';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { isHistory } from '../children/openingBalances.ts';
import type { Refusal } from '../food-bans/refusals.ts';
import { notifyLinkedParents } from '../notifications/creation.ts';
import type { NotificationDetails } from '../notifications/kinds/index.ts';
import { joinItemNames } from './ledgerNotifications.ts';

export type RefusedPurchaseRow = Tables['refusedPurchases'];

export function findRefusedPurchase(
  database: Database,
  childId: string,
  date: string,
): Promise<RefusedPurchaseRow | undefined> {
  return database
    .selectFrom('refusedPurchases')
    .selectAll()
    .where('childId', '=', childId)
    .where('date', '=', date)
    .executeTakeFirst();
}

/**
 * Keeps the day's last refusal for insufficient funds, and alerts the parents to the first that
 * arrives. The caller holds the child's row lock.
 */
export async function recordInsufficientFunds(
  transaction: DatabaseTransaction,
  refusal: Refusal,
  now: Date,
): Promise<void> {
  const { childId, items } = refusal;
  const occurredAt = new Date(refusal.occurredAt);
  const { timeZone, openingBalancesAt } = await transaction
    .selectFrom('children')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .select(['timeZone', 'openingBalancesAt'])
    .where('children.id', '=', childId)
    .executeTakeFirstOrThrow();
  if (isHistory(occurredAt, openingBalancesAt)) return;

  const date = getLocalDate(occurredAt, timeZone);
  const storedRow = await findRefusedPurchase(transaction, childId, date);
  if (storedRow && storedRow.occurredAt > occurredAt) return;

  const total = calculateItemsTotal(items);
  const row = { childId, date, occurredAt, total, itemsJson: JSON.stringify(items) };
  await upsertRows(transaction, 'refusedPurchases', [row], ['occurredAt', 'total', 'itemsJson']);
  if (storedRow) return;

  const details: NotificationDetails = {
    type: 'lowBalance',
    at: occurredAt.toISOString(),
    amount: total,
    refusedItemNames: joinItemNames(items),
  };
  await notifyLinkedParents(transaction, [{ childId, details }], now);
}
