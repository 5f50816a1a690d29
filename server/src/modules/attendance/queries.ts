import type { AttendanceEvent } from '@balam/contract/attendance';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables/index.ts';
import { formatInstant, type InstantRange } from '../../schoolTime.ts';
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

/** Returns the stored events of the same children within the time span of `rows`. */
export function listOverlappingRows(
  database: Database,
  rows: AttendanceRow[],
): Promise<AttendanceRow[]> {
  const epochMinutes = rows.map((row) => row.epochMinute);
  return database
    .selectFrom('attendanceEvents')
    .selectAll()
    .where(
      'childId',
      'in',
      rows.map((row) => row.childId),
    )
    .where('epochMinute', '>=', Math.min(...epochMinutes))
    .where('epochMinute', '<=', Math.max(...epochMinutes))
    .execute();
}
