import { listGradesRoute, listHomeworkRoute, listLessonsRoute } from '@balam/contract/diary';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';
import { GRADE, HOMEWORK, LESSON } from '@/tests/support/records';

beforeEach(async () => {
  const app = createTestApp();
  app.api.setResponse(listGradesRoute, {
    items: [{ ...GRADE, value: 'н' }],
    averages: [{ subject: GRADE.subject, average: null }],
  });
  app.api.setResponse(listLessonsRoute, { items: [LESSON] });
  app.api.setHandler(listHomeworkRoute, ({ query }) => ({
    items: [{ ...HOMEWORK, date: query.from }],
  }));
  await app.launchSignedIn();
  await pressControl('tab', 'Diary');
});

it('shows a lesson under its own date on a phone in New York', async () => {
  await pressControl('tab', 'Schedule');

  expect(await screen.findByText('Tuesday, 4 March')).toBeOnTheScreen();
});

it('moves to the next week', async () => {
  await pressControl('tab', 'Homework');

  await pressButton('Next week');

  expect(await screen.findByText('Monday, 10 March')).toBeOnTheScreen();
});

it('says which school year the averages cover', async () => {
  await pressControl('radio', 'By subject');

  expect(await screen.findByText('Averages for the 2024–2025 school year')).toBeOnTheScreen();
});

it('shows a dash for a subject without numeric marks', async () => {
  await pressControl('radio', 'By subject');

  expect(await screen.findByText('—')).toBeOnTheScreen();
});
