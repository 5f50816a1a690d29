import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/common/theme/colors';
import {
  changeAppState,
  openFromMoreTab,
  pressButton,
  pressControl,
} from '../support/app/interactions';
import { createChild, postFeed, runJob } from '../support/backend/client';
import { buildGradeRecords, LOAN, SLOT } from '../support/records';
import { launchAsParentOf } from './phone';

it('check 8: the By subject view survives a restart and shows the correct average', async () => {
  const child = await createChild();
  await postFeed('grades', ...buildGradeRecords([5, 4, 'н'], { childId: child.id }));
  const phone = await launchAsParentOf([child]);
  await pressControl('tab', 'Diary');
  await pressControl('radio', 'By subject');

  await phone.restartApp();
  await pressControl('tab', 'Diary');

  expect(await screen.findByRole('radio', { name: 'By subject' })).toBeChecked();
  expect(await screen.findByText('4.5')).toBeOnTheScreen();
});

it('check 9: a loan due in 3 days sends a push, and its row is red once overdue', async () => {
  const child = await createChild();
  const loan = { ...LOAN, id: child.id, childId: child.id };
  await launchAsParentOf([child]);
  await postFeed('library-loans', loan);

  await runJob('send-library-reminders');
  await pressButton(/“Шүрәле” is due back on 7 March/);
  expect(await screen.findByText('Due 7 March 2025')).toHaveStyle({ color: LIGHT_COLORS.text });

  await postFeed('library-loans', { ...loan, dueAt: '2025-03-03' });
  await changeAppState('active');
  expect(await screen.findByText('Overdue, was due 3 March 2025')).toHaveStyle({
    color: LIGHT_COLORS.error,
  });
});

it('check 10: with location denied, clubs are in name order with a note', async () => {
  const phone = await launchAsParentOf([await createChild()]);
  phone.services.location.result = { errorCode: 'denied' };

  await openFromMoreTab('Clubs');

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  const names = await screen.findAllByText(/^(Изостудия|Плавание|Шахматный)/);
  expect(names.map((name) => name.props.children)).toEqual([
    'Изостудия «Акварель»',
    'Плавание «Дулкын»',
    'Шахматный клуб «Ладья»',
  ]);
});

it('check 11: a full slot is refused with "No places left" and creates no booking', async () => {
  await postFeed('club-slots', { ...SLOT, clubId: 'sample-chess', booked: SLOT.capacity });
  const { client } = await launchAsParentOf([await createChild()]);
  await openFromMoreTab('Clubs');
  await pressButton('Шахматный клуб «Ладья»');
  await pressButton('Sign up');

  await pressControl('radio', 'Thursday, 6 March, 16:00');
  await pressButton('Sign up');

  expect(await screen.findByText('No places left')).toBeOnTheScreen();
  expect((await client.get('/bookings')).data.items).toEqual([]);
});
