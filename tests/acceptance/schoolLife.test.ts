import { screen, waitFor } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/common/theme/colors';
import {
  changeAppState,
  openFromMoreTab,
  pressButton,
  pressControl,
} from '../support/app/interactions';
import { createChild, postFeed, runJob } from '../support/backend/client';
import { buildGradeRecords, CLUB, LOAN, SLOT } from '../support/records';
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

it('counts the marks 5-, 5-, 4+ and 2 as 4.0 and shows them as received', async () => {
  const child = await createChild();
  await postFeed('grades', ...buildGradeRecords(['5-', '5-', '4+', 2], { childId: child.id }));
  await launchAsParentOf([child]);

  await pressControl('tab', 'Diary');
  await pressControl('radio', 'By subject');

  expect(await screen.findByText('4.0')).toBeOnTheScreen();
  expect(screen.getByText('5-, 5-, 4+, 2')).toBeOnTheScreen();
});

it('refuses and removes a slot that was deleted while the form was open', async () => {
  const child = await createChild();
  const club = { ...CLUB, id: child.id, name: `Бокс ${child.id}` };
  const slot = { ...SLOT, id: child.id, clubId: club.id };
  await postFeed('clubs', club);
  await postFeed('club-slots', slot);
  await launchAsParentOf([child]);
  await openFromMoreTab('Clubs');
  await pressButton(club.name);
  await pressButton('Sign up');
  await pressControl('radio', 'Thursday, 6 March, 16:00');

  await postFeed('club-slots', { id: slot.id, deleted: true });
  await pressButton('Sign up');

  expect(await screen.findByText('No lessons are scheduled yet')).toBeOnTheScreen();
  expect(screen.getByText('This lesson is no longer on the schedule')).toBeOnTheScreen();
});

it('marks a story that was read offline as seen once the phone is online', async () => {
  const phone = await launchAsParentOf([await createChild()]);
  await screen.findByText(/^Полезный перекус/);
  phone.isInAirplaneMode = true;
  await pressButton(/^Полезный перекус/);
  await pressButton('Close');
  await screen.findByText(/No connection/);

  phone.isInAirplaneMode = false;
  await changeAppState('active');

  await waitFor(async () => {
    const { items } = (await phone.client.get('/stories')).data;
    expect(items.filter(({ isSeen }) => isSeen)).toMatchObject([
      { title: expect.stringMatching(/^Полезный перекус/) },
    ]);
  });
});
