import type { AttendanceEvent } from '@balam/contract/attendance';
import { buildKeyCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { formatInstant, type InstantRange } from '../../infrastructure/schoolTime.ts';
import type { LinkedChild } from '../children/access.ts';
import { getEpochMinute } from './rules.ts';

export type AttendanceRow = Tables['attendanceEvents'];

/** Returns the events in `range` in ascending order, with `in` first on a tie. */
export async function listAttendanceEvents(
  database: Database,
  child: LinkedChild,
  range: InstantRange,
): Promise<AttendanceEvent[]> {
  const rows = await database
    .selectFrom('attendanceEvents')
    .select(['direction', 'occurredAt', 'gate'])
    .where('childId', '=', child.id)
    .where('epochMinute', '>=', getEpochMinute(range.start))
    .where('epochMinute', '<', getEpochMinute(range.end))
    .orderBy('occurredAt')
    .orderBy('direction')
    .execute();
  return rows.map(({ direction, occurredAt, gate }) => ({
    direction,
    at: formatInstant(occurredAt, child.timeZone),
    gate,
  }));
}

/** Returns the stored events with the child, minute and direction of any of `rows`. */
export function listMatchingRows(
  database: Database,
  rows: AttendanceRow[],
): Promise<AttendanceRow[]> {
  return database
    .selectFrom('attendanceEvents')
    .selectAll()
    .where(buildKeyCondition(['childId', 'epochMinute', 'direction'], rows))
    .execute();
}
