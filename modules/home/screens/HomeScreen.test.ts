import { listChildrenRoute } from '@balam/contract/children';
import { getSummaryRoute } from '@balam/contract/summary';
import { act, screen } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { ALIYA, buildDay, buildSummary, LUNCH } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant } from '@/tests/support/records';

const LUNCH_SUMMARY = buildSummary({ lunch: LUNCH });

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
  app.setFirstChild({ today: buildDay(eventDescriptions) });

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
  app.api.setResponse(getSummaryRoute, LUNCH_SUMMARY);

  await app.launchSignedIn();

  expect(await screen.findByText('Buckwheat with chicken')).toBeOnTheScreen();
  expect(screen.getByText('12:10')).toBeOnTheScreen();
});

it('says when no lunch was paid', async () => {
  await app.launchSignedIn();

  expect(await screen.findByText('No lunch paid today')).toBeOnTheScreen();
});

it("hides yesterday's entry and lunch after the school's midnight", async () => {
  app.setFirstChild({ today: buildDay(['in 07:58']) });
  app.api.setResponse(getSummaryRoute, LUNCH_SUMMARY);
  await app.launchSignedIn();
  await screen.findByText('At school since 07:58');

  setPhoneTime(buildInstant('00:00', '2025-03-05'));

  await screen.findByText('No data for today yet');
  await screen.findByText('Will appear when the data arrives');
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
  await pressControl('radio', /^Timur/);
  await screen.findByText('No entry recorded today');

  await act(async () => resolveSummary(LUNCH_SUMMARY));

  expect(screen.queryByText(/Buckwheat/)).not.toBeOnTheScreen();
});

it('refreshes when the app returns to the foreground', async () => {
  await app.launchSignedIn();
  await screen.findByText('No entry recorded today');
  app.setFirstChild({ today: buildDay(['in 07:58']) });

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

describe('when heartbeats have stopped for 20 minutes', () => {
  beforeEach(async () => {
    const syncedThrough = buildInstant('07:20');
    setPhoneTime(buildInstant('07:40'));
    app.setFirstChild({ syncedThrough });
    app.api.setResponse(getSummaryRoute, buildSummary({ syncedThrough }));
    await app.launchSignedIn();
  });

  it('says that the data is delayed, and as of when', async () => {
    expect(await screen.findByText('Data from the school is delayed')).toBeOnTheScreen();
    expect(screen.getByText('No entry recorded as of 07:20')).toBeOnTheScreen();
  });

  it('does not claim that no lunch was paid', async () => {
    expect(await screen.findByText(/^Not paid as of 07:20/)).toBeOnTheScreen();
  });
});
