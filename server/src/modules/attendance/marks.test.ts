import { expect } from 'vitest';
import { buildAttendanceRecord, SIBLING, TODAY } from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

const ABSENCES_URL = `${CHILD_URL}/planned-absences`;
const THREE_DAYS = { from: TODAY, to: '2025-03-06' };

async function listPlannedDates(parent) {
  const { days } = await parent.getBody(`${CHILD_URL}/attendance`);
  return days.filter(({ status }) => status === 'plannedAbsence').map(({ date }) => date);
}

it('shares overlapping inclusive ranges between parents', async ({ parent, otherParent }) => {
  await parent.put(ABSENCES_URL, THREE_DAYS);
  await otherParent.put(ABSENCES_URL, { from: TODAY, to: TODAY });

  expect(await listPlannedDates(otherParent)).toEqual([TODAY, '2025-03-05', '2025-03-06']);
});

it('removes only the given days', async ({ parent }) => {
  await parent.put(ABSENCES_URL, THREE_DAYS);

  await parent.delete(`${ABSENCES_URL}?from=2025-03-05&to=2025-03-05`);

  expect(await listPlannedDates(parent)).toEqual([TODAY, '2025-03-06']);
});

it("keeps the days when a sibling's are removed", async ({ parent }) => {
  await parent.put(ABSENCES_URL, THREE_DAYS);

  await parent.delete(
    `/children/${SIBLING.id}/planned-absences?${new URLSearchParams(THREE_DAYS)}`,
  );

  expect(await listPlannedDates(parent)).toHaveLength(3);
});

it('reports a planned day with an event as attended', async ({ server, parent }) => {
  await parent.put(ABSENCES_URL, THREE_DAYS);

  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58'));

  expect((await parent.getAttendanceDay()).status).toBe('attended');
});

it.for([
  ['2025-05-02', 204],
  ['2025-05-03', 400],
  ['2025-03-03', 400],
])('answers a range from today to %s with %i', async ([to, expectedStatus], { parent }) => {
  expect((await parent.put(ABSENCES_URL, { from: TODAY, to })).status).toBe(expectedStatus);
});
