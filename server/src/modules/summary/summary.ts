import type { Summary } from '@balam/contract/summary';
import { shiftDate } from '@balam/contract/wallClock';
import type { ServerContext } from '../../infrastructure/context.ts';
import { formatInstant, getDayRange, getLocalDate } from '../../infrastructure/schoolTime.ts';
import { loadAttendanceDays } from '../attendance/days.ts';
import type { LinkedChild } from '../children/access.ts';
import { getBalance } from '../ledger/accountQueries.ts';
import { listEntries, listMovements } from '../ledger/queries.ts';
import { findRefusedPurchase } from '../ledger/refusedPurchases.ts';
import { ESTIMATE_WINDOW_DAY_COUNT, estimateRemainingDayCount } from '../ledger/spending.ts';
import { listPendingTopUps } from '../top-ups/topUps.ts';
import { buildLunch, buildRefusedPurchase } from './lunch.ts';

export async function getSummary(
  { database, clock }: ServerContext,
  child: LinkedChild,
  parentId: number,
): Promise<Summary> {
  const { timeZone } = child;
  const date = getLocalDate(clock.getNow(), timeZone);
  const today = getDayRange(date, timeZone);
  const windowStart = getDayRange(shiftDate(date, -ESTIMATE_WINDOW_DAY_COUNT), timeZone).start;
  const [getDay, dayEntries, refusal, recentMovements, walletBalance, pendingTopUps] =
    await Promise.all([
      loadAttendanceDays(database, [child], { from: date, to: date }, clock.getNow()),
      listEntries(database, child.id, today),
      findRefusedPurchase(database, child.id, date),
      listMovements(database, child.id, { start: windowStart, end: today.start }),
      getBalance(database, child.id, 'wallet'),
      listPendingTopUps(database, child, parentId),
    ]);

  return {
    date,
    syncedThrough: child.syncedThrough && formatInstant(child.syncedThrough, timeZone),
    attendance: getDay(child, date),
    lunch: buildLunch(dayEntries, timeZone),
    refusedPurchase: refusal ? buildRefusedPurchase(refusal, dayEntries, timeZone) : null,
    pendingTopUps,
    estimatedRemainingDayCount: estimateRemainingDayCount(walletBalance, recentMovements, timeZone),
  };
}
