import { listDates } from '@balam/contract/dateRange';
import { getTimePart, shiftDate } from '@balam/contract/wallClock';
import { uniqBy } from 'es-toolkit';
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
  listChildrenToRemind,
  listLoansToRemind,
  listSchoolTimeZones,
  markLoansReminded,
  type ReminderFilter,
} from './queries.ts';

type ReminderContext = Pick<ServerContext, 'database' | 'clock'>;

const ADVANCE_NOTICE_DAY_COUNT = 3;
const DAYTIME_START = '09:00';
const DAYTIME_END = '20:00';

/** Sends each child's parents one reminder for all of the child's books that match `filter`. */
async function remindChildren(
  transaction: DatabaseTransaction,
  filter: ReminderFilter,
  childIds: string[],
  now: Date,
): Promise<void> {
  // The loans are read under the lock, because another instance can be sending the same reminders.
  await lockChildren(transaction, childIds);
  const loans = await listLoansToRemind(transaction, filter, childIds);
  const events = uniqBy(loans, (loan) => loan.childId).map(
    ({ childId, title, dueAt }): ChildEvent => {
      const otherBookCount = loans.filter((loan) => loan.childId === childId).length - 1;
      return { childId, details: { type: 'libraryDue', title, dueAt, otherBookCount } };
    },
  );

  const loanIds = loans.map((loan) => loan.id);
  await markLoansReminded(transaction, loanIds, getLocalDate(now, filter.timeZone));
  await notifyLinkedParents(transaction, events, now);
}

async function sendReminders(
  { database, clock }: ReminderContext,
  filter: ReminderFilter,
): Promise<void> {
  let lastChildId: string | undefined = '';
  while (lastChildId !== undefined) {
    const childIds = await listChildrenToRemind(database, filter, lastChildId);
    await runTransaction(database, (transaction) =>
      remindChildren(transaction, filter, childIds, clock.getNow()),
    );
    lastChildId = childIds.at(-1);
  }
}

/** Sends the due date's reminders, and every advance notice that has not gone out yet. */
export async function sendLibraryReminders(
  context: ReminderContext,
  timeZone: string,
): Promise<void> {
  const today = getLocalDate(context.clock.getNow(), timeZone);
  for (const dueAt of listDates({ from: today, to: shiftDate(today, ADVANCE_NOTICE_DAY_COUNT) })) {
    const reminderDate = dueAt === today ? today : shiftDate(dueAt, -ADVANCE_NOTICE_DAY_COUNT);
    await sendReminders(context, { timeZone, dueAt, reminderDate });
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
