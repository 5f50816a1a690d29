import { sql } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';

export async function findChildren(
  database: Database,
  childIds: string[],
): Promise<Map<string, Tables['children']>> {
  const children = await database
    .selectFrom('children')
    .selectAll()
    .where(buildInCondition('id', childIds))
    .execute();
  return new Map(children.map((child) => [child.id, child]));
}

/** Keeps the children's attendance events on their school's clock. Runs before they change time zone. */
export async function saveFormerTimeZones(database: Database, childIds: string[]): Promise<void> {
  await sql`
    UPDATE children
    JOIN schools ON schools.id = children.schoolId
    JOIN attendanceEvents ON attendanceEvents.childId = children.id
    SET formerTimeZone = timeZone
    WHERE ${buildInCondition('children.id', childIds)} AND formerTimeZone IS NULL`.execute(
    database,
  );
}

/** Maps each known id among `schoolIds` to that school's time zone. */
export async function findSchoolTimeZones(
  database: Database,
  schoolIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('schools')
    .select(['id', 'timeZone'])
    .where(buildInCondition('id', schoolIds))
    .execute();
  return new Map(rows.map(({ id, timeZone }) => [id, timeZone]));
}

/** Maps each known id among `childIds` to the time zone of the child's school. */
export async function findChildTimeZones(
  database: Database,
  childIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('children')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .select(['children.id', 'timeZone'])
    .where(buildInCondition('children.id', childIds))
    .execute();
  return new Map(rows.map(({ id, timeZone }) => [id, timeZone]));
}

/** Lists the children of a school who have not left it by `date`. */
export function listEnrolledChildren(
  database: Database,
  schoolId: string,
  date: string,
): Promise<Pick<Tables['children'], 'id' | 'className'>[]> {
  return database
    .selectFrom('children')
    .select(['id', 'className'])
    .where('schoolId', '=', schoolId)
    .where((builder) => builder('leftAt', 'is', null).or('leftAt', '>', date))
    .execute();
}
