import { calculateDiscount } from '@balam/contract/purchaseItems';
import type { Lunch, RefusedPurchase } from '@balam/contract/summary';
import { getTimePart } from '@balam/contract/wallClock';
import { sumBy } from 'es-toolkit';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { parseItems } from '../ledger/entries.ts';
import type { LedgerEntry } from '../ledger/queries.ts';
import type { RefusedPurchaseRow } from '../ledger/refusedPurchases.ts';

const LUNCH_START_TIME = '10:00';
const LUNCH_END_TIME = '16:00';

function isLunchPurchase({ type, occurredAt }: LedgerEntry, timeZone: string): boolean {
  const time = getTimePart(formatInstant(occurredAt, timeZone));
  return type === 'purchase' && time >= LUNCH_START_TIME && time < LUNCH_END_TIME;
}

/** `dayEntries` are those of one day, oldest first. */
export function buildLunch(dayEntries: LedgerEntry[], timeZone: string): Lunch | null {
  const purchases = dayEntries.filter((entry) => isLunchPurchase(entry, timeZone));
  const paidAt = purchases[0]?.occurredAt;
  if (!paidAt) return null;

  const refunds = dayEntries.filter(
    ({ type, kind, occurredAt }) =>
      type === 'refund' && kind === 'cafeteria' && occurredAt >= paidAt,
  );
  return {
    items: purchases.flatMap(parseItems),
    total: sumBy(purchases, ({ amount }) => -amount),
    discountTotal: sumBy(purchases, (entry) => calculateDiscount(parseItems(entry), -entry.amount)),
    refundedTotal: sumBy(refunds, ({ amount }) => amount),
    paidAt: formatInstant(paidAt, timeZone),
  };
}

/** Returns the day's `refusal`, unless one of `dayEntries` has credited the wallet since. */
export function buildRefusedPurchase(
  refusal: RefusedPurchaseRow,
  dayEntries: LedgerEntry[],
  timeZone: string,
): RefusedPurchase | null {
  const isCredited = dayEntries.some(
    ({ accountKind, amount, occurredAt }) =>
      accountKind === 'wallet' && amount > 0 && occurredAt >= refusal.occurredAt,
  );
  if (isCredited) return null;
  return {
    occurredAt: formatInstant(refusal.occurredAt, timeZone),
    items: parseItems(refusal),
    total: refusal.total,
  };
}
