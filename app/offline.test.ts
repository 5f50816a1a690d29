import { listChildrenRoute } from '@balam/contract/children';
import { getUnreadCountRoute } from '@balam/contract/notifications';
import { getSummaryRoute } from '@balam/contract/summary';
import { screen, waitFor } from '@testing-library/react-native';
import { changeAppState, pressControl } from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { ALIYA, buildDay, buildSummary, LUNCH, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant } from '@/tests/support/records';

const HOME_ROUTES = [listChildrenRoute, getSummaryRoute, getUnreadCountRoute];

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setHandler(getSummaryRoute, ({ url }) =>
    buildSummary(
      url.includes(ALIYA.id) ? { attendance: buildDay(['in 07:58']), lunch: LUNCH } : {},
    ),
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
  await pressControl('radio', 'Timur');
  await screen.findByText('No entry recorded today');
  await changeAppState('active');
  app.setOnline(false);

  await pressControl('radio', 'Aliya');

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
