import { listGradesRoute, listHomeworkRoute, listLessonsRoute } from '@balam/contract/diary';
import { screen } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, GRADE, HOMEWORK, LESSON } from '@/tests/support/records';

let app;
beforeEach(async () => {
  app = createTestApp();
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

  expect(await screen.findByText('Today · Tuesday, 4 March')).toBeOnTheScreen();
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

it('lists the marks of all spellings of a subject beside its average', async () => {
  app.api.setResponse(listGradesRoute, {
    items: [
      { ...GRADE, value: '5-' },
      { ...GRADE, id: 'grade-2', subject: 'математика', value: '5/4' },
    ],
    averages: [{ subject: GRADE.subject, average: 4.7 }],
  });

  await pressControl('radio', 'By subject');

  expect(await screen.findByText('5-, 5/4')).toBeOnTheScreen();
});

it('stays on the next week at the midnight that ends this one', async () => {
  await pressButton('Next week');

  setPhoneTime(buildInstant('00:00', '2025-03-10'));
  await changeAppState('active');

  expect(screen.getByText('10 – 16 March')).toBeOnTheScreen();
});

it('shows a grade that was corrected while Home was open', async () => {
  await pressControl('radio', 'By subject');
  await screen.findByText('—');
  await pressControl('tab', 'Home');
  app.api.setResponse(listGradesRoute, {
    items: [{ ...GRADE, value: 4 }],
    averages: [{ subject: GRADE.subject, average: 4 }],
  });

  await pressControl('tab', 'Diary');

  expect(await screen.findByText('4.0')).toBeOnTheScreen();
});
