import {
  cancelAbsenceRoute,
  getAttendanceRoute,
  planAbsenceRoute,
} from '@balam/contract/attendance';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { buildDay, buildMonth } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { TODAY } from '@/tests/support/records';

const LATER_DAYS = ['2025-03-05', '2025-03-06', '2025-03-07'].map((date) => buildDay([], { date }));

let app;
beforeEach(() => {
  app = createTestApp();
  app.api.setHandler(planAbsenceRoute, () => setTodayStatus('plannedAbsence'));
  app.api.setHandler(cancelAbsenceRoute, () => setTodayStatus('missed'));
});

function setTodayStatus(status) {
  const today = buildDay([], { status });
  app.setFirstChild({ today });
  app.api.setResponse(getAttendanceRoute, buildMonth([today, ...LATER_DAYS]));
}

async function openFromWarning() {
  setTodayStatus('missed');
  await app.launchSignedIn();
  await pressButton('My child is at home');
  await screen.findByLabelText('4 March');
}

it('replaces the warning on Home when today is marked', async () => {
  await openFromWarning();

  await pressButton('Mark as at home');

  expect(await screen.findByText('At home today')).toBeOnTheScreen();
});

it('confirms the mark after the screen has closed', async () => {
  await openFromWarning();

  await pressButton('Mark as at home');

  expect(await screen.findByText('Aliya is marked as at home: 4 March')).toBeOnTheScreen();
});

it("marks a later range from a day's sheet, whichever end is tapped first", async () => {
  setTodayStatus('unknown');
  await app.launchSignedIn();
  await pressControl('tab', 'Attendance');
  await pressButton(/^Tuesday/);
  await pressButton('My child is at home');

  await pressButton('7 March');
  await pressButton('5 March');
  await pressButton('Mark as at home');

  await screen.findByText(/is marked as at home/);
  expect(app.api.listRequests(planAbsenceRoute)).toMatchObject([
    { url: '/children/child-1/planned-absences', body: { from: '2025-03-05', to: '2025-03-07' } },
  ]);
});

it('undoes the mark', async () => {
  setTodayStatus('plannedAbsence');
  await app.launchSignedIn();
  await pressButton('Change or undo');

  await pressButton('Remove the mark');

  await screen.findByText('No school entry recorded');
  expect(app.api.listRequests(cancelAbsenceRoute)).toMatchObject([
    { query: { from: TODAY, to: TODAY } },
  ]);
});

it('disables the calendar while the mark is being sent', async () => {
  app.api.setHandler(planAbsenceRoute, () => new Promise(() => {}));
  await openFromWarning();

  await pressButton('Mark as at home');

  expect(screen.getByLabelText('5 March')).toBeDisabled();
});

it('clears an error when other days are chosen', async () => {
  app.api.setError(planAbsenceRoute, 429, { code: 'RATE_LIMITED', message: 'Too many attempts' });
  await openFromWarning();
  await pressButton('Mark as at home');
  await screen.findByText('Too many attempts');

  await pressButton('5 March');

  expect(screen.queryByText('Too many attempts')).not.toBeOnTheScreen();
});

it('shows the saved mark and no error after a lost response', async () => {
  app.api.setLostResponse(planAbsenceRoute, () => setTodayStatus('plannedAbsence'));
  await openFromWarning();

  await pressButton('Mark as at home');

  await screen.findByLabelText('4 March · at home');
  expect(screen.queryByText(/No answer came/)).not.toBeOnTheScreen();
});

it('says that the outcome is unknown while the data cannot be reloaded', async () => {
  app.api.setLostResponse(planAbsenceRoute, () => {
    app.api.isReachable = false;
  });
  await openFromWarning();

  await pressButton('Mark as at home');

  expect(await screen.findByText(/No answer came/)).toBeOnTheScreen();
});

it('says that nothing was saved when the reloaded data lacks the mark', async () => {
  app.api.setLostResponse(planAbsenceRoute, () => {});
  await openFromWarning();

  await pressButton('Mark as at home');

  expect(await screen.findByText(/has not appeared/)).toBeOnTheScreen();
});
