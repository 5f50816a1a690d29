import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app/interactions';
import { createPupil, postFeed } from '../support/backend/client';
import { buildAttendanceRecord } from '../support/records';
import { launchAsParentOf } from './phone';

it("check 7: an entry at 07:58 arrives as a push and shows in today's row", async () => {
  const pupil = await createPupil();
  await launchAsParentOf([pupil]);
  await pressControl('tab', 'Attendance');
  await screen.findByLabelText('Tuesday, 4 March, no passages');

  await postFeed('attendance', buildAttendanceRecord('in', '07:58', { childId: pupil.id }));

  expect(await screen.findByText('Алия entered school at 07:58')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Tuesday, 4 March, entry at 07:58, at school'),
  ).toHaveTextContent(/07:58/);
});
