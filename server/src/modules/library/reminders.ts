import { getTimePart, shiftDate } from '@balam/contract/wallClock';
import type { ServerContext } from '../../infrastructure/context.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import type { Job } from '../../infrastructure/jobs/scheduler.ts';
import { formatInstant, getLocalDate } from '../../infrastructure/schoolTime.ts';
import { lockChildren } from '../children/locking.ts';
import { notifyLinkedParents, type ChildEvent } from '../notifications/creation.ts';
import {
  listLoansToRemind,
  listSchoolTimeZones,
  markLoansReminded,
  type ReminderFilter,
} from './queries.ts';

const ADVANCE_NOTICE_DAY_COUNT = 3;
const DAYTIME_START = '09:00';
const DAYTIME_END = '20:00';

/** Returns whether it found any loan. */
async function createReminderBatch(
  transaction: DatabaseTransaction,
  filter: ReminderFilter,
  now: Date,
): Promise<boolean> {
  const candidates = await listLoansToRemind(transaction, filter);
  if (candidates.length === 0) return false;

  // Read again under the lock, because another instance can have sent the reminders meanwhile.
  const lockedChildIds = await lockChildren(
    transaction,
    candidates.map((loan) => loan.childId),
  );
  const remainingLoans = await listLoansToRemind(transaction, filter);
  const loans = remainingLoans.filter((loan) => lockedChildIds.has(loan.childId));
  const events = loans.map(({ childId, title, dueAt }): ChildEvent => ({
    childId,
    details: { type: 'libraryDue', title, dueAt },
  }));

  await markLoansReminded(
    transaction,
    loans.map((loan) => loan.id),
    filter.today,
  );
  await notifyLinkedParents(transaction, events, now);
  return true;
}

export async function sendLibraryReminders(
  { database, clock }: ServerContext,
  timeZone: string,
): Promise<void> {
  const today = getLocalDate(clock.getNow(), timeZone);
  const filter = { timeZone, today, dueDates: [today, shiftDate(today, ADVANCE_NOTICE_DAY_COUNT)] };

  let hasMoreLoans = true;
  while (hasMoreLoans) {
    hasMoreLoans = await runTransaction(database, (transaction) =>
      createReminderBatch(transaction, filter, clock.getNow()),
    );
  }
}

/** Runs hourly, so each time zone is reminded in its own morning and downtime is caught up. */
export const libraryReminderJob: Job = {
  name: 'send-library-reminders',
  cronPattern: '0 0 * * * *',
  async run(context) {
    for (const timeZone of await listSchoolTimeZones(context.database)) {
      const time = getTimePart(formatInstant(context.clock.getNow(), timeZone));
      if (time >= DAYTIME_START && time < DAYTIME_END) {
        await sendLibraryReminders(context, timeZone);
      }
    }
  },
};
