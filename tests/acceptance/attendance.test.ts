import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app/interactions';
import { createChild, postFeed } from '../support/backend/client';
import { buildAttendanceRecord, buildInstant, LESSON, SCHOOL } from '../support/records';
import { launchAsParentOf } from './phone';

it("check 7: an entry at 07:58 arrives as a push and shows in today's row", async () => {
  const child = await createChild();
  await launchAsParentOf([child]);
  await pressControl('tab', 'Attendance');
  await screen.findByLabelText('Tuesday, 4 March, no records');

  await postFeed('attendance', buildAttendanceRecord('in', '07:58', { childId: child.id }));

  expect(await screen.findByText('Алия entered school at 07:58. Main')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Tuesday, 4 March, entry at 07:58, at school'),
  ).toHaveTextContent(/07:58/);
});

/** Creates a class of three in its own school, with one lesson from 14:00 and two children in. */
async function createClassWithoutFirstEntry() {
  const schoolId = randomUUID();
  await postFeed('schools', { ...SCHOOL, id: schoolId });
  const children = await Promise.all([1, 2, 3].map(() => createChild({ schoolId })));
  for (const [index, { id: childId }] of children.entries()) {
    await postFeed('lessons', { ...LESSON, childId, start: '14:00', end: '18:00' });
    await postFeed(
      'attendance',
      buildAttendanceRecord('in', '13:50', { childId, date: '2025-03-03' }),
    );
    if (index > 0) await postFeed('attendance', buildAttendanceRecord('in', '13:50', { childId }));
  }
  return children;
}

it('a heartbeat raises the missed-entry alert, and the late entry ends it', async () => {
  const [child] = await createClassWithoutFirstEntry();
  await launchAsParentOf([child]);

  await postFeed('heartbeats', { schoolId: child.schoolId, syncedThrough: buildInstant('15:00') });
  await screen.findByText('Алия: no entry recorded at 15:00. Lessons started at 14:00');
  await screen.findByText('No school entry recorded');
  await postFeed('attendance', buildAttendanceRecord('in', '15:00', { childId: child.id }));

  expect(
    await screen.findByText('Алия entered school at 15:00. 60 min after lessons started'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('At school since 15:00')).toBeOnTheScreen();
});
