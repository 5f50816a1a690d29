import { getSummaryRoute } from '@balam/contract/summary';
import { dismissTopUpRoute, getTopUpRoute } from '@balam/contract/topUps';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { buildSummary, TOP_UP } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

const OTHER_PARENT_TOP_UPS = ['a', 'b', 'c'].map((id) => ({
  ...TOP_UP,
  id,
  paymentUrl: null,
  payerMaskedPhone: '••• 0002',
}));

let app;
beforeEach(() => {
  app = createTestApp();
});

function launchWithTopUps(pendingTopUps) {
  app.api.setResponse(getSummaryRoute, buildSummary({ pendingTopUps }));
  return app.launchSignedIn();
}

it.each(['Home', 'Expenses'])('continues a payment from %s after a cold start', async (tabName) => {
  app.api.setResponse(getTopUpRoute, TOP_UP);
  await launchWithTopUps([TOP_UP]);
  await pressControl('tab', tabName);

  await pressButton('A payment of 300 ₽ is not finished');
  await pressButton('Continue');

  expect(await screen.findByText(TOP_UP.paymentUrl)).toBeOnTheScreen();
});

it("shows another parent's three payments as one row that names them", async () => {
  await launchWithTopUps(OTHER_PARENT_TOP_UPS);

  expect(await screen.findByRole('button', { name: 'Started by ••• 0002' })).toHaveTextContent(
    /Unfinished payments: 3/,
  );
});

it("offers no action on another parent's payments", async () => {
  await launchWithTopUps(OTHER_PARENT_TOP_UPS);

  await pressButton('Unfinished payments: 3');

  expect(screen.getAllByText('Wallet · 300 ₽')).toHaveLength(3);
  expect(screen.queryByText(/^(Continue|Hide)$/)).not.toBeOnTheScreen();
});

it("hides only the parent's own payments", async () => {
  app.api.setResponse(dismissTopUpRoute);
  await launchWithTopUps([TOP_UP, ...OTHER_PARENT_TOP_UPS]);
  await pressButton('Started by you, ••• 0002');

  await pressButton('Hide');

  await screen.findByText(/^Hidden/);
  expect(app.api.listRequests(dismissTopUpRoute)).toMatchObject([
    { url: '/topups/top-up-1/dismiss' },
  ]);
});
