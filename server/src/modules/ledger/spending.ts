import { groupIntoMap } from '@balam/contract/grouping';
import { calculateItemsTotal, calculateTotalQuantity } from '@balam/contract/purchaseItems';
import type { Spending, TopItem } from '@balam/contract/spending';
import { groupBy, orderBy, sum } from 'es-toolkit';
import { getLocalDate, listMonthDates } from '../../infrastructure/schoolTime.ts';
import { parseItems } from './entries.ts';
import type { DatedMovement, LedgerEntry } from './queries.ts';

export const ESTIMATE_WINDOW_DAY_COUNT = 30;
const MIN_SPENDING_DAY_COUNT = 5;
const TOP_ITEM_COUNT = 5;

/** Debits count as positive and refunds as negative. */
function sumSpending(movements: DatedMovement[], kind?: DatedMovement['kind']): number {
  return movements
    .filter((movement) => !kind || movement.kind === kind)
    .reduce((total, { amount }) => total - amount, 0);
}

function groupByDate(
  movements: DatedMovement[],
  timeZone: string,
): Record<string, DatedMovement[]> {
  return groupBy(movements, ({ occurredAt }) => getLocalDate(occurredAt, timeZone));
}

/** `entries` are oldest first, so a renamed dish has its latest name. */
function listTopItems(entries: LedgerEntry[]): TopItem[] {
  const linesByDish = groupIntoMap(entries.flatMap(parseItems), (line) => line.menuItemId);
  const items = [...linesByDish].map(([menuItemId, lines]) => ({
    menuItemId,
    name: lines.at(-1)?.name ?? '',
    qty: calculateTotalQuantity(lines),
    total: calculateItemsTotal(lines),
  }));
  return orderBy(items, ['total'], ['desc']).slice(0, TOP_ITEM_COUNT);
}

export function buildSpending(month: string, entries: LedgerEntry[], timeZone: string): Spending {
  const movementsByDate = groupByDate(entries, timeZone);
  return {
    month,
    cafeteriaTotal: sumSpending(entries, 'cafeteria'),
    transportTotal: sumSpending(entries, 'transport'),
    topUpTotal: Math.abs(sumSpending(entries, 'topup')),
    topItems: listTopItems(entries),
    days: listMonthDates(month).map((date) => ({
      date,
      cafeteria: sumSpending(movementsByDate[date] ?? [], 'cafeteria'),
      transport: sumSpending(movementsByDate[date] ?? [], 'transport'),
    })),
  };
}

/** Divides `walletBalance` by the mean wallet spending of the days that had any. */
export function estimateRemainingDayCount(
  walletBalance: number,
  movements: DatedMovement[],
  timeZone: string,
): number | null {
  const walletMovements = movements.filter(
    ({ accountKind, kind }) =>
      accountKind === 'wallet' && (kind === 'cafeteria' || kind === 'transport'),
  );
  const dailyTotals = Object.values(groupByDate(walletMovements, timeZone))
    .map((dayMovements) => sumSpending(dayMovements))
    .filter((total) => total > 0);
  if (dailyTotals.length < MIN_SPENDING_DAY_COUNT) return null;
  return Math.max(0, Math.floor((walletBalance * dailyTotals.length) / sum(dailyTotals)));
}
