import type { Spending } from '@balam/contract/spending';
import { groupBy, sum } from 'es-toolkit';
import { getLocalDate, listMonthDates } from '../../infrastructure/schoolTime.ts';
import type { DatedMovement } from './queries.ts';

export const ESTIMATE_WINDOW_DAY_COUNT = 30;
const MIN_SPENDING_DAY_COUNT = 5;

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

export function buildSpending(
  month: string,
  movements: DatedMovement[],
  timeZone: string,
): Spending {
  const movementsByDate = groupByDate(movements, timeZone);
  return {
    month,
    cafeteriaTotal: sumSpending(movements, 'cafeteria'),
    transportTotal: sumSpending(movements, 'transport'),
    topUpTotal: Math.abs(sumSpending(movements, 'topup')),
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
    ({ accountKind, kind }) => accountKind === 'wallet' && kind !== 'topup',
  );
  const dailyTotals = Object.values(groupByDate(walletMovements, timeZone))
    .map((dayMovements) => sumSpending(dayMovements))
    .filter((total) => total > 0);
  if (dailyTotals.length < MIN_SPENDING_DAY_COUNT) return null;
  return Math.max(0, Math.floor((walletBalance * dailyTotals.length) / sum(dailyTotals)));
}
