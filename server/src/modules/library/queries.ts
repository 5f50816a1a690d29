import type { LoanRecord } from '@balam/contract/library';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';

export interface ReminderFilter {
  timeZone: string;
  today: string;
  dueDates: string[];
}

const REMINDER_BATCH_SIZE = 500;

export function listUnreturnedLoans(database: Database, childId: string): Promise<LoanRecord[]> {
  return database
    .selectFrom('libraryLoans')
    .selectAll()
    .where('childId', '=', childId)
    .where('returnedAt', 'is', null)
    .orderBy('dueAt')
    .orderBy('title')
    .execute();
}

export async function listSchoolTimeZones(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('schools').select('timeZone').distinct().execute();
  return rows.map((row) => row.timeZone);
}

/** Returns one batch of the loans that have not had today's reminder. */
export function listLoansToRemind(
  database: Database,
  { timeZone, today, dueDates }: ReminderFilter,
): Promise<LoanRecord[]> {
  return database
    .selectFrom('libraryLoans')
    .innerJoin('children', 'children.id', 'libraryLoans.childId')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .selectAll('libraryLoans')
    .where('timeZone', '=', timeZone)
    .where(buildInCondition('dueAt', dueDates))
    .where('returnedAt', 'is', null)
    .where((builder) => builder('lastReminderDate', 'is', null).or('lastReminderDate', '<', today))
    .orderBy('libraryLoans.id')
    .limit(REMINDER_BATCH_SIZE)
    .execute();
}

export async function markLoansReminded(
  database: Database,
  loanIds: string[],
  today: string,
): Promise<void> {
  await database
    .updateTable('libraryLoans')
    .set({ lastReminderDate: today })
    .where(buildInCondition('id', loanIds))
    .execute();
}
