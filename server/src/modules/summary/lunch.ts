import type { Lunch } from '@balam/contract/summary';
import { calculateItemsTotal, type Transaction } from '@balam/contract/transactions';
import { getTimePart } from '@balam/contract/wallClock';

const LUNCH_START_TIME = '10:00';
const LUNCH_END_TIME = '16:00';

function isLunchPurchase({ occurredAt }: Transaction): boolean {
  const time = getTimePart(occurredAt);
  return time >= LUNCH_START_TIME && time < LUNCH_END_TIME;
}

/** `purchases` are those of one day, oldest first. */
export function buildLunch(purchases: Transaction[]): Lunch | null {
  const lunchPurchases = purchases.filter(isLunchPurchase);
  const [firstPurchase] = lunchPurchases;
  if (!firstPurchase) return null;

  const items = lunchPurchases.flatMap((purchase) => purchase.items);
  return { items, total: calculateItemsTotal(items), paidAt: firstPurchase.occurredAt };
}
