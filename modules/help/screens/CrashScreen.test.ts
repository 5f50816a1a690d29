import { getAttendanceRoute } from '@balam/contract/attendance';
import { listChildrenRoute } from '@balam/contract/children';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { ALIYA } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(() => {
  app = createTestApp();
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
});

it('recovers on retry from a cached response that made a screen throw', async () => {
  app.api.setUncheckedResponse(listChildrenRoute, { items: [{ ...ALIYA, balances: null }] });
  await app.launchSignedIn();
  await screen.findByText(/could not show this screen/);
  app.api.setResponse(listChildrenRoute, { items: [ALIYA] });

  await pressButton('Try again');

  expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
});

it('keeps the cache on a retry without a network', async () => {
  app.api.setUncheckedResponse(getAttendanceRoute, { days: [null] });
  await app.launchSignedIn();
  await screen.findByText('500 ₽');
  await pressControl('tab', 'Attendance');
  await screen.findByText(/could not show this screen/);
  app.setOnline(false);

  await pressButton('Try again');

  expect(await screen.findByText('500 ₽')).toBeOnTheScreen();
});
