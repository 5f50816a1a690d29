import type { DateRange } from '@balam/contract/dateRange';
import type { Grade, Homework, Lesson } from '@balam/contract/diary';
import { sql, type RawBuilder } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { NO_LESSON_INDEX } from '../../infrastructure/database/tables/diary.ts';

function buildRangeCondition(childId: string, { from, to }: DateRange): RawBuilder<boolean> {
  return sql`childId = ${childId} AND date BETWEEN ${from} AND ${to}`;
}

export async function listGrades(
  database: Database,
  childId: string,
  range: DateRange,
): Promise<Grade[]> {
  const rows = await database
    .selectFrom('grades')
    .selectAll()
    .where(buildRangeCondition(childId, range))
    .orderBy('date')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, value: Number(row.value) || row.value }));
}

export function listLessons(
  database: Database,
  childId: string,
  range: DateRange,
): Promise<Lesson[]> {
  return database
    .selectFrom('lessons')
    .selectAll()
    .where(buildRangeCondition(childId, range))
    .orderBy('date')
    .orderBy('index')
    .execute();
}

export async function listHomework(
  database: Database,
  childId: string,
  range: DateRange,
): Promise<Homework[]> {
  const rows = await database
    .selectFrom('homework')
    .selectAll()
    .where(buildRangeCondition(childId, range))
    .orderBy('date')
    .orderBy('lessonIndex')
    .orderBy('subject')
    .execute();
  return rows.map((row) => ({
    ...row,
    lessonIndex: row.lessonIndex === NO_LESSON_INDEX ? null : row.lessonIndex,
  }));
}

/** The `HH:mm` start of a child's first lesson on a date, and the end of the last. */
export type LessonHours = Pick<Lesson, 'childId' | 'date' | 'start' | 'end'>;

export function listLessonHours(
  database: Database,
  childIds: string[],
  { from, to }: DateRange,
): Promise<LessonHours[]> {
  return database
    .selectFrom('lessons')
    .select(({ fn }) => ['childId', 'date', fn.min('start').as('start'), fn.max('end').as('end')])
    .where(buildInCondition('childId', childIds))
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy(['childId', 'date'])
    .execute();
}
