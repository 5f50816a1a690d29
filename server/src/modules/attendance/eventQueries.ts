import { millisecondsInMinute } from 'date-fns/constants';
import { sql, type RawBuilder } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { InstantRange } from '../../infrastructure/schoolTime.ts';

export type EventRow = Tables['attendanceEvents'];

export function getEpochMinute(instant: Date | string): number {
  return Math.floor(new Date(instant).getTime() / millisecondsInMinute);
}

/** Takes a list of ids, because MySQL would read each child's whole history for a join. */
function buildEventCondition(
  childIds: string[],
  { start, end }: InstantRange,
): RawBuilder<boolean> {
  return sql`${buildInCondition('childId', childIds)}
    AND epochMinute >= ${getEpochMinute(start)} AND epochMinute < ${getEpochMinute(end)}`;
}

/** With `FORCE INDEX`, MySQL does not probe the index twice for each child to estimate the rows. */
export async function listEventRows(
  database: Database,
  childIds: string[],
  range: InstantRange,
): Promise<EventRow[]> {
  const { rows } = await sql<EventRow>`
    SELECT * FROM attendanceEvents FORCE INDEX (PRIMARY)
    WHERE ${buildEventCondition(childIds, range)}`.execute(database);
  return rows;
}

/** Maps each of `childIds` that has an event in `range` to the time of its first. */
export async function findFirstEventTimes(
  database: Database,
  childIds: string[],
  range: InstantRange,
): Promise<Map<string, Date>> {
  const rows = await database
    .selectFrom('attendanceEvents')
    .select(({ fn }) => ['childId', fn.min('occurredAt').as('occurredAt')])
    .where(buildEventCondition(childIds, range))
    .groupBy('childId')
    .execute();
  return new Map(rows.map(({ childId, occurredAt }) => [childId, occurredAt]));
}
