import { getAttendanceRoute } from '@balam/contract/attendance';
import { screen, within } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { buildDay, buildMonth } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, TODAY } from '@/tests/support/records';

const MONDAY = '2025-03-03';

async function openAttendance(days) {
  const app = createTestApp();
  app.setFirstChild({ today: days.find(({ date }) => date === TODAY) ?? buildDay() });
  app.api.setResponse(getAttendanceRoute, buildMonth(days));
  await app.launchSignedIn();
  await pressControl('tab', 'Attendance');
  await screen.findByText('Attended');
  return app;
}

it('lists the days up to today, newest first', async () => {
  await openAttendance([
    buildDay([], { date: MONDAY }),
    buildDay(),
    buildDay([], { date: '2025-03-05' }),
  ]);

  const labels = screen
    .getAllByRole('button', { name: /March/ })
    .map((row) => row.props.accessibilityLabel);

  expect(labels).toEqual(['Tuesday, 4\u00a0March, no records', 'Monday, 3\u00a0March, no records']);
});

it("shows the school's time without seconds on a phone in New York", async () => {
  await openAttendance([buildDay(['in 07:58:59'])]);

  expect(within(screen.getByLabelText(/^Tuesday/)).getByText('07:58')).toBeOnTheScreen();
});

it('shows a dash in both columns of a day without events', async () => {
  await openAttendance([buildDay()]);

  expect(within(screen.getByLabelText(/^Tuesday/)).getAllByText('—')).toHaveLength(2);
});

it.each([
  ['Tuesday, 4 March, entry at 07:58, at school', buildDay(['in 07:58'])],
  ['Monday, 3 March, entry at 07:58, no exit', buildDay(['in 07:58'], { date: MONDAY })],
  ['Tuesday, 4 March, exit at 14:10, record missing', buildDay(['out 14:10'])],
  [
    'Monday, 3 March, entry at 07:58, exit at 10:00, no final exit, 3 records',
    buildDay(['in 07:58', 'out 10:00', 'in 10:45'], { date: MONDAY }),
  ],
  [
    'Tuesday, 4 March, entry at 08:41, 26 min late, at school',
    buildDay(['in 08:41'], { lateMinutes: 26 }),
  ],
  [
    'Tuesday, 4 March, entry at 08:00, exit at 10:20, early, 2 h 20 min',
    buildDay(['in 08:00', 'out 10:20'], { durationMinutes: 140, earlyExitMinutes: 180 }),
  ],
  ['Tuesday, 4 March, no entry', buildDay([], { status: 'missed' })],
  ['Tuesday, 4 March, at home', buildDay([], { status: 'plannedAbsence' })],
  ['Tuesday, 4 March, no records', buildDay([], { status: 'noLessons' })],
  [
    'Tuesday, 4 March, entry at 07:52, exit at 14:35, 6 h 13 min, 4 records',
    buildDay(['in 07:52', 'out 11:05', 'in 11:35', 'out 14:35'], { durationMinutes: 373 }),
  ],
])('reads a row as "%s"', async (expectedLabel, day) => {
  await openAttendance([day]);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('stops saying "at school" when the data is over 2 minutes old', async () => {
  const app = await openAttendance([buildDay(['in 07:58'])]);

  app.setOnline(false);
  setPhoneTime(buildInstant('15:05'));

  expect(
    await screen.findByLabelText('Tuesday, 4 March, entry at 07:58, as of 15:00'),
  ).toBeOnTheScreen();
});

it('marks a day that began after the last fetch as not loaded', async () => {
  await openAttendance([buildDay(), buildDay([], { date: '2025-03-05' })]);

  setPhoneTime(buildInstant('09:00', '2025-03-05'));

  expect(await screen.findByLabelText('Wednesday, 5 March, no data')).toBeOnTheScreen();
});

it('does not report a missing exit from data fetched during that day', async () => {
  await openAttendance([buildDay(['in 07:58']), buildDay([], { date: '2025-03-05' })]);

  setPhoneTime(buildInstant('09:00', '2025-03-05'));

  await screen.findByLabelText(/^Wednesday/);
  expect(
    await screen.findByLabelText('Tuesday, 4 March, entry at 07:58, as of 15:00'),
  ).toBeOnTheScreen();
});

it('opens a sheet with every event and its gate', async () => {
  await openAttendance([buildDay(['in 07:52', 'out 11:05', 'in 11:35'])]);

  await pressButton(/^Tuesday/);

  expect(await screen.findAllByText('Main gate')).toHaveLength(3);
});

it('requests the previous month', async () => {
  const app = await openAttendance([buildDay()]);

  await pressButton('Previous month');

  await screen.findByText('Attended');
  expect(app.api.listRequests(getAttendanceRoute).at(-1).query).toEqual({ month: '2025-02' });
});

it('offers no month after the current one', async () => {
  await openAttendance([buildDay()]);

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it.each([/^Lessons 08:15–13:20/, 'The turnstile recorded no entry'])(
  'shows %s in the sheet of a day with two exits',
  async (expectedText) => {
    await openAttendance([buildDay(['in 08:00', 'out 08:05', 'out 14:00'])]);

    await pressButton(/^Tuesday/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('stays on December at the midnight that ends it', async () => {
  setPhoneTime(buildInstant('23:59', '2025-12-31'));
  await openAttendance([]);

  setPhoneTime(buildInstant('00:00', '2026-01-01'));

  await screen.findByRole('button', { name: 'Next month', disabled: false });
  expect(screen.getByText('December 2025')).toBeOnTheScreen();
});
