import type { Summary } from '@balam/contract/summary';
import { shiftDate } from '@balam/contract/wallClock';
import type { ServerContext } from '../../infrastructure/context.ts';
import { formatInstant, getDayRange, getLocalDate } from '../../infrastructure/schoolTime.ts';
import { loadAttendanceDays } from '../attendance/days.ts';
import type { LinkedChild } from '../children/access.ts';
import { buildTransaction } from '../ledger/history.ts';
import { getWalletBalance, listMovements, listPurchases } from '../ledger/queries.ts';
import { ESTIMATE_WINDOW_DAY_COUNT, estimateRemainingDayCount } from '../ledger/spending.ts';
import { listPendingTopUps } from '../top-ups/queries.ts';
import { buildTopUp } from '../top-ups/topUps.ts';
import { buildLunch } from './lunch.ts';

export async function getSummary(
  { database, clock }: ServerContext,
  child: LinkedChild,
  parentId: number,
): Promise<Summary> {
  const { timeZone } = child;
  const date = getLocalDate(clock.getNow(), timeZone);
  const today = getDayRange(date, timeZone);
  const windowStart = getDayRange(shiftDate(date, -ESTIMATE_WINDOW_DAY_COUNT), timeZone).start;
  const [getDay, purchases, recentMovements, walletBalance, pendingTopUps] = await Promise.all([
    loadAttendanceDays(database, [child], { from: date, to: date }, clock.getNow()),
    listPurchases(database, child.id, today),
    listMovements(database, child.id, { start: windowStart, end: today.start }),
    getWalletBalance(database, child.id),
    listPendingTopUps(database, child.id),
  ]);

  return {
    date,
    syncedThrough: child.syncedThrough && formatInstant(child.syncedThrough, timeZone),
    attendance: getDay(child, date),
    lunch: buildLunch(purchases.map((entry) => buildTransaction(entry, timeZone))),
    pendingTopUps: pendingTopUps.map((row) => buildTopUp(row, parentId, timeZone)),
    estimatedRemainingDayCount: estimateRemainingDayCount(walletBalance, recentMovements, timeZone),
  };
}
