import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  CHILD,
  OTHER_CHILD,
  SCHOOL,
  TODAY,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { loadAttendanceDays } from './days.ts';

async function getDayStatus(database, { id }, date = TODAY) {
  const child = { id, timeZone: SCHOOL.timeZone, syncedThrough: null };
  const getDay = await loadAttendanceDays(database, [child], { from: date, to: date }, new Date());
  return getDay(child, date).status;
}

it('gives each of several concurrent reads its own child and date', async ({ server }) => {
  await server.postFeed('attendance', [
    buildAttendanceRecord('in', '07:58', { childId: OTHER_CHILD.id }),
    buildAttendanceRecord('in', '07:58', { date: '2025-02-20' }),
  ]);

  const statuses = await Promise.all([
    getDayStatus(server.database, CHILD),
    getDayStatus(server.database, OTHER_CHILD),
    getDayStatus(server.database, CHILD, '2025-02-20'),
  ]);

  expect(statuses).toEqual(['noLessons', 'attended', 'attended']);
});

it("keeps a transaction's read apart from a concurrent one", async ({ server: { database } }) => {
  const statuses = await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('attendanceMarks')
      .values({ childId: CHILD.id, date: TODAY, mark: 'plannedAbsence' })
      .execute();
    return Promise.all([getDayStatus(database, CHILD), getDayStatus(transaction, CHILD)]);
  });

  expect(statuses).toEqual(['noLessons', 'plannedAbsence']);
});
