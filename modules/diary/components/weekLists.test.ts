import { listGradesRoute, listHomeworkRoute, listLessonsRoute } from '@balam/contract/diary';
import { screen } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, HOMEWORK, LESSON } from '@/tests/support/records';

const FRIDAY = '2025-03-07';
const SUNDAY = '2025-03-09';
const NEXT_MONDAY = '2025-03-10';
const SCHOOL_DATES = ['2025-03-03', FRIDAY, NEXT_MONDAY, '2025-03-11'];

let app;

function buildItems(item, { from, to }) {
  const dates = SCHOOL_DATES.filter((date) => date >= from && date <= to);
  return { items: dates.map((date) => ({ ...item, date })) };
}

async function openDiaryTab(tab, date) {
  setPhoneTime(buildInstant('19:00', date));
  app = createTestApp();
  app.api.setResponse(listGradesRoute, { items: [], averages: [] });
  app.api.setHandler(listLessonsRoute, ({ query }) => buildItems(LESSON, query));
  app.api.setHandler(listHomeworkRoute, ({ query }) => buildItems(HOMEWORK, query));
  await app.launchSignedIn();
  await pressControl('tab', 'Diary');
  await pressControl('tab', tab);
  await screen.findByText(/^Today ·/);
}

function listDayTitles() {
  return screen
    .getAllByText(/day, \d+ March$/)
    .map((title) => title.props.children.replaceAll('\u00a0', ' '));
}

describe.each([
  ['Schedule', 'No lessons'],
  ['Homework', 'No homework'],
])('%s', (tab, emptyText) => {
  it('starts at today on Friday, and says that tomorrow is empty', async () => {
    await openDiaryTab(tab, FRIDAY);

    expect(listDayTitles()).toEqual(['Today · Friday, 7 March', 'Tomorrow · Saturday, 8 March']);
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  it("shows next week's Monday as tomorrow on Sunday", async () => {
    await openDiaryTab(tab, SUNDAY);

    expect(listDayTitles()).toEqual(['Today · Sunday, 9 March', 'Tomorrow · Monday, 10 March']);
  });
});

it('shows the earlier days of the week on request', async () => {
  await openDiaryTab('Schedule', FRIDAY);

  await pressButton('Show earlier days');

  expect(listDayTitles()[0]).toBe('Monday, 3 March');
});

it('shows a week as empty when only the Monday after it has lessons', async () => {
  await openDiaryTab('Schedule', FRIDAY);

  await pressButton('Previous week');

  expect(await screen.findByText('Try another week.')).toBeOnTheScreen();
});

it('keeps the week and moves the mark at the midnight that ends it', async () => {
  await openDiaryTab('Schedule', SUNDAY);

  setPhoneTime(buildInstant('00:00', NEXT_MONDAY));
  await changeAppState('active');

  expect(screen.getByText('3 – 10 March')).toBeOnTheScreen();
  expect(listDayTitles()).toEqual(['Today · Monday, 10 March']);
});

it('returns to today when the app is resumed on another day, also offline', async () => {
  await openDiaryTab('Schedule', FRIDAY);
  await pressButton('Previous week');
  await changeAppState('background');
  app.setOnline(false);

  setPhoneTime(buildInstant('19:00', SUNDAY));
  await changeAppState('active');

  expect(await screen.findByText('Tomorrow · Monday, 10 March')).toBeOnTheScreen();
  expect(screen.getByText('1. Математика')).toBeOnTheScreen();
});
