import type { LoanRecord } from '@balam/contract/library';
import { sql, type RawBuilder } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';

export interface ReminderFilter {
  timeZone: string;
  dueAt: string;
  /** The date from which this reminder is due. A loan reminded since then has had it. */
  reminderDate: string;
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

function buildReminderCondition({ dueAt, reminderDate }: ReminderFilter): RawBuilder<boolean> {
  return sql`returnedAt IS NULL AND dueAt = ${dueAt}
    AND (lastReminderDate IS NULL OR lastReminderDate < ${reminderDate})`;
}

/** Returns the next batch of children, in id order after `afterChildId`, who are due the reminder. */
export async function listChildrenToRemind(
  database: Database,
  filter: ReminderFilter,
  afterChildId: string,
): Promise<string[]> {
  // The fixed index and join order let each batch continue where the previous one ended. With
  // `returnedAt` in ORDER BY, MySQL would sort all remaining loans for every batch.
  const { rows } = await sql<{ childId: string }>`
    SELECT STRAIGHT_JOIN childId FROM libraryLoans FORCE INDEX (reminders)
    JOIN children ON children.id = childId JOIN schools ON schools.id = schoolId
    WHERE ${buildReminderCondition(filter)} AND childId > ${afterChildId} AND timeZone = ${filter.timeZone}
    ORDER BY childId LIMIT ${REMINDER_BATCH_SIZE}`.execute(database);
  return rows.map(({ childId }) => childId);
}

export function listLoansToRemind(
  database: Database,
  filter: ReminderFilter,
  childIds: string[],
): Promise<LoanRecord[]> {
  return database
    .selectFrom('libraryLoans')
    .selectAll()
    .where(buildReminderCondition(filter))
    .where(buildInCondition('childId', childIds))
    .orderBy('title')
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
