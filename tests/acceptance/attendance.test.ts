import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app/interactions';
import { createChild, postFeed } from '../support/backend/client';
import { buildAttendanceRecord } from '../support/records';
import { launchAsParentOf } from './phone';

it("check 7: an entry at 07:58 arrives as a push and shows in today's row", async () => {
  const child = await createChild();
  await launchAsParentOf([child]);
  await pressControl('tab', 'Attendance');
  await screen.findByLabelText('Tuesday, 4 March, no records');

  await postFeed('attendance', buildAttendanceRecord('in', '07:58', { childId: child.id }));

  expect(await screen.findByText('Алия entered school at 07:58')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Tuesday, 4 March, entry at 07:58, at school'),
  ).toHaveTextContent(/07:58/);
});
