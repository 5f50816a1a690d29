import { listDates, type DateRange } from '@balam/contract/dateRange';
import { insertMissingRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { lockChildren } from '../children/locking.ts';

type Mark = Tables['attendanceMarks'];

export function listMarks(
  database: Database,
  childIds: string[],
  { from, to }: DateRange,
): Promise<Mark[]> {
  return database
    .selectFrom('attendanceMarks')
    .selectAll()
    .where(buildInCondition('childId', childIds))
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
}

export function planAbsence(database: Database, childId: string, range: DateRange): Promise<void> {
  const marks = listDates(range).map((date): Mark => ({ childId, date, mark: 'plannedAbsence' }));
  return runTransaction(database, async (transaction) => {
    await lockChildren(transaction, [childId]);
    await insertMissingRows(transaction, 'attendanceMarks', marks);
  });
}

export async function cancelAbsence(
  database: Database,
  childId: string,
  { from, to }: DateRange,
): Promise<void> {
  await database
    .deleteFrom('attendanceMarks')
    .where('childId', '=', childId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('mark', '=', 'plannedAbsence')
    .execute();
}
