import { listChildrenRoute } from '@balam/contract/children';
import { getSummaryRoute } from '@balam/contract/summary';
import { act, screen } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { ALIYA, buildDay, buildSummary, LUNCH } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant } from '@/tests/support/records';

const AT_SCHOOL_SUMMARY = buildSummary({ attendance: buildDay(['in 07:58']), lunch: LUNCH });

let app;
beforeEach(() => {
  app = createTestApp();
});

it.each([
  [[], 'No entry recorded today'],
  [['in 07:58'], 'At school since 07:58'],
  [['in 07:58', 'out 12:05', 'in 12:40'], 'At school since 12:40'],
  [['out 08:00:30', 'in 08:00:50'], 'At school since 08:00'],
  [['in 07:58', 'out 14:10'], 'Left school at 14:10'],
])('describes %j as "%s"', async (eventDescriptions, expectedStatus) => {
  app.api.setResponse(getSummaryRoute, buildSummary({ attendance: buildDay(eventDescriptions) }));

  await app.launchSignedIn();

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

it('shows a negative balance with a minus sign', async () => {
  app.api.setResponse(listChildrenRoute, {
    items: [{ ...ALIYA, balances: { wallet: -4500, transport: 0 } }],
  });

  await app.launchSignedIn();

  expect(await screen.findByText('−45 ₽')).toBeOnTheScreen();
});

it("shows the items and time of today's lunch", async () => {
  app.api.setResponse(getSummaryRoute, AT_SCHOOL_SUMMARY);

  await app.launchSignedIn();

  expect(await screen.findByText('Buckwheat with chicken')).toBeOnTheScreen();
  expect(screen.getByText('12:10')).toBeOnTheScreen();
});

it('says when no lunch was paid', async () => {
  await app.launchSignedIn();

  expect(await screen.findByText('No lunch paid today')).toBeOnTheScreen();
});

it("hides yesterday's entry and lunch after the school's midnight", async () => {
  app.api.setResponse(getSummaryRoute, AT_SCHOOL_SUMMARY);
  await app.launchSignedIn();
  await screen.findByText('At school since 07:58');

  setPhoneTime(buildInstant('00:00', '2025-03-05'));

  await screen.findByText('No data for today yet');
  await screen.findByText('Will appear after the next update');
  expect(screen.queryByText(/07:58|Buckwheat/)).not.toBeOnTheScreen();
});

it("ignores the previous child's late response", async () => {
  let resolveSummary;
  const lateSummary = new Promise((resolve) => {
    resolveSummary = resolve;
  });
  app.api.setHandler(getSummaryRoute, ({ url }) =>
    url.includes(ALIYA.id) ? lateSummary : buildSummary(),
  );
  await app.launchSignedIn();
  await pressControl('radio', 'Timur');
  await screen.findByText('No entry recorded today');

  await act(async () => resolveSummary(AT_SCHOOL_SUMMARY));

  expect(screen.queryByText(/07:58/)).not.toBeOnTheScreen();
});

it('refreshes when the app returns to the foreground', async () => {
  await app.launchSignedIn();
  await screen.findByText('No entry recorded today');
  app.api.setResponse(getSummaryRoute, AT_SCHOOL_SUMMARY);

  await changeAppState('active');

  expect(await screen.findByText('At school since 07:58')).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  app.api.setError(listChildrenRoute, 500, {
    code: 'INTERNAL_ERROR',
    message: 'Internal server error',
  });
  await app.launchSignedIn();
  await screen.findByText('Something went wrong. Try again');
  app.api.setResponse(listChildrenRoute, { items: [ALIYA] });

  await pressButton('Try again');

  expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
});
