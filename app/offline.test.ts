import { getAttendanceRoute } from '@balam/contract/attendance';
import { listChildrenRoute } from '@balam/contract/children';
import { getUnreadCountRoute } from '@balam/contract/notifications';
import { getSummaryRoute } from '@balam/contract/summary';
import { screen, waitFor } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import {
  ALIYA,
  buildDay,
  buildMonth,
  buildSummary,
  LUNCH,
  TIMUR,
} from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant } from '@/tests/support/records';

const HOME_ROUTES = [listChildrenRoute, getSummaryRoute, getUnreadCountRoute];

let app;
beforeEach(async () => {
  app = createTestApp();
  app.setFirstChild({ today: buildDay(['in 07:58']) });
  app.api.setHandler(getSummaryRoute, ({ url }) =>
    buildSummary(url.includes(ALIYA.id) ? { lunch: LUNCH } : {}),
  );
  await app.launchSignedIn();
  await screen.findByText('At school since 07:58');
});

async function restartOffline(instant) {
  setPhoneTime(instant);
  app.setOnline(false);
  await app.restart();
}

async function restartWithUnansweredRequests() {
  const handlers = HOME_ROUTES.map(() => jest.fn(() => new Promise(() => {})));
  HOME_ROUTES.forEach((route, index) => app.api.setHandler(route, handlers[index]));
  await app.restart();
  return handlers;
}

it('draws Home from the cache before any request is answered', async () => {
  await restartWithUnansweredRequests();

  expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
  expect(screen.getByText('Buckwheat with chicken')).toBeOnTheScreen();
});

it('refreshes a cached Home in one round of parallel requests', async () => {
  const handlers = await restartWithUnansweredRequests();

  await waitFor(() =>
    expect(handlers.map((handler) => handler.mock.calls.length)).toEqual([1, 1, 1]),
  );
});

it('states only the last recorded event an hour later', async () => {
  await restartOffline(buildInstant('16:00'));

  expect(await screen.findByText('Last recorded: entry at 07:58')).toBeOnTheScreen();
});

it("shows the true update time, on the phone's clock, a day later", async () => {
  await restartOffline(buildInstant('15:00', '2025-03-05'));

  expect(await screen.findByText('No connection. Last updated 4 March at 07:00')).toBeOnTheScreen();
});

it("does not show yesterday's entry or lunch as today's", async () => {
  await restartOffline(buildInstant('09:00', '2025-03-05'));

  await screen.findByText('No data for today yet');
  expect(screen.queryByText(/07:58|Buckwheat/)).not.toBeOnTheScreen();
});

it('says that a screen was never cached', async () => {
  app.setOnline(false);

  await pressControl('tab', 'Attendance');

  expect(await screen.findByText(/This is not saved on your phone yet/)).toBeOnTheScreen();
});

it('keeps an unmounted query available offline after a refresh', async () => {
  await pressControl('radio', /^Timur/);
  await screen.findByText('No entry recorded today');
  await changeAppState('active');
  app.setOnline(false);

  await pressControl('radio', /^Aliya/);

  expect(await screen.findByText('Buckwheat with chicken')).toBeOnTheScreen();
});

it('refreshes and enables top-up when the network returns', async () => {
  app.setOnline(false);
  await screen.findByText(/No connection/);
  app.api.setResponse(listChildrenRoute, {
    items: [{ ...ALIYA, balances: { wallet: 40_500, transport: 0 } }, TIMUR],
  });

  app.setOnline(true);

  await screen.findByText('405 ₽');
  expect(screen.getByRole('button', { name: 'Top up' })).toBeEnabled();
});

it('removes the data of a child who is no longer linked', async () => {
  app.api.setResponse(listChildrenRoute, { items: [TIMUR] });

  await changeAppState('active');

  await screen.findByText('No entry recorded today');
  expect(JSON.stringify(app.services.keyValueStorage.items)).not.toMatch(/Aliya|Buckwheat/);
});

it('states the age of a two-day-old cache while the first requests hang', async () => {
  setPhoneTime(buildInstant('15:00', '2025-03-06'));

  await restartWithUnansweredRequests();

  expect(await screen.findByText('Updating. Last updated 4 March at 07:00')).toBeOnTheScreen();
});

it("has today's row in a month that was never loaded", async () => {
  app.setOnline(false);

  await pressControl('tab', 'Attendance');

  expect(await screen.findByLabelText(/^Tuesday, 4 March, entry at 07:58/)).toBeOnTheScreen();
});

it('has the status of a sibling who was never selected', async () => {
  app.setOnline(false);

  await pressControl('radio', /^Timur/);

  expect(await screen.findByText('No entry recorded today')).toBeOnTheScreen();
});

describe('after a last sync at 08:00 without events', () => {
  beforeEach(async () => {
    app.api.setResponse(
      getAttendanceRoute,
      buildMonth([buildDay(), buildDay([], { date: '2025-03-05' })]),
    );
    await pressControl('radio', /^Timur/);
    setPhoneTime(buildInstant('08:00'));
    await app.restart();
    await pressControl('tab', 'Attendance');
    await screen.findByText('Attended');
  });

  it('gives the unpaid lunch that time', async () => {
    await restartOffline(buildInstant('15:00'));

    expect(await screen.findByText(/^Not paid as of 08:00/)).toBeOnTheScreen();
  });

  it("gives today's row that time", async () => {
    await restartOffline(buildInstant('15:00'));

    await pressControl('tab', 'Attendance');

    expect(await screen.findByLabelText('Tuesday, 4 March, as of 08:00')).toBeOnTheScreen();
  });

  it("has no data in the next day's sheet", async () => {
    await restartOffline(buildInstant('15:00', '2025-03-05'));

    await pressControl('tab', 'Attendance');
    await pressButton(/^Wednesday/);

    await screen.findByText('No data for this day');
    expect(screen.queryByText('No entries or exits recorded')).not.toBeOnTheScreen();
  });
});
