import type { Summary } from '@balam/contract/summary';
import type { ServerContext } from '../../context.ts';
import { getDayRange, getLocalDate } from '../../schoolTime.ts';
import { listAttendanceEvents } from '../attendance/queries.ts';
import { buildAttendanceDay } from '../attendance/rules.ts';
import type { LinkedChild } from '../children/access.ts';
import { buildTransaction } from '../ledger/history.ts';
import { listPurchases } from '../ledger/queries.ts';
import { buildLunch } from './lunch.ts';

export async function getSummary(
  { database, clock }: ServerContext,
  child: LinkedChild,
): Promise<Summary> {
  const date = getLocalDate(clock.getNow(), child.timeZone);
  const today = getDayRange(date, child.timeZone);
  const [events, purchases] = await Promise.all([
    listAttendanceEvents(database, child, today),
    listPurchases(database, child.id, today),
  ]);

  return {
    date,
    attendance: buildAttendanceDay(date, events),
    lunch: buildLunch(purchases.map((entry) => buildTransaction(entry, child.timeZone))),
  };
}
