import { getAttendanceRoute } from '@balam/contract/attendance';
import { listChildrenRoute } from '@balam/contract/children';
import { getSummaryRoute } from '@balam/contract/summary';
import { getTransactionRoute } from '@balam/contract/transactions';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import {
  ALIYA,
  buildDay,
  buildMonth,
  buildSummary,
  LUNCH,
  PURCHASE,
  TIMUR,
} from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { PUSH } from '@/tests/support/records';

let app;
let pushChannel;
beforeEach(() => {
  app = createTestApp();
  pushChannel = app.services.pushChannel;
});

async function launchHome() {
  await app.launchSignedIn();
  await screen.findByText('No entry recorded today');
}

it('requests an undetermined permission after saying why', async () => {
  pushChannel.permissionStatus = 'undetermined';
  await launchHome();

  await pressButton(/Turn on notifications to know/);

  await waitFor(() => expect(pushChannel.permissionStatus).toBe('granted'));
});

it('shows a foreground push as a toast', async () => {
  await launchHome();

  act(() => pushChannel.emitMessage({ ...PUSH.data, text: 'Aliya entered school' }));

  expect(await screen.findByText('Aliya entered school')).toBeOnTheScreen();
});

it('refreshes Home after a foreground push', async () => {
  await launchHome();
  app.setFirstChild({ today: buildDay(['in 07:58']) });

  act(() => pushChannel.emitMessage({ ...PUSH.data, text: '' }));

  expect(await screen.findByText('At school since 07:58')).toBeOnTheScreen();
});

it("opens a tapped push's child and screen from a cold start", async () => {
  pushChannel.emitTap({ ...PUSH.data, childId: TIMUR.id });

  await app.launchSignedIn();

  expect(await screen.findByText('Attended')).toBeOnTheScreen();
  expect(screen.getByLabelText('Child: Timur')).toBeOnTheScreen();
});

it('says why a push about an unlinked child opens nothing', async () => {
  await launchHome();

  act(() => pushChannel.emitTap({ ...PUSH.data, childId: 'child-9' }));

  expect(await screen.findByText(/no longer linked/)).toBeOnTheScreen();
});

it('refetches a summary that was in flight when a push arrived', async () => {
  let resolveSummary;
  app.api.setHandler(getSummaryRoute, () => new Promise((resolve) => (resolveSummary = resolve)));
  await app.launchSignedIn();
  await waitFor(() => expect(resolveSummary).toBeDefined());
  app.api.setResponse(getSummaryRoute, buildSummary({ lunch: LUNCH }));

  act(() => pushChannel.emitMessage({ ...PUSH.data, type: 'spend', text: '' }));
  resolveSummary(buildSummary());

  expect(await screen.findByText('Buckwheat with chicken')).toBeOnTheScreen();
});

it('returns to the current month when a push is tapped', async () => {
  await launchHome();
  await pressControl('tab', 'Attendance');
  await pressButton('Previous month');
  await screen.findByText('February 2025');

  act(() => pushChannel.emitTap(PUSH.data));

  expect(await screen.findByText('March 2025')).toBeOnTheScreen();
});

it('dismisses a foreground push', async () => {
  await launchHome();
  act(() => pushChannel.emitMessage({ ...PUSH.data, text: 'Aliya entered school' }));

  await pressButton('Dismiss');

  expect(screen.queryByText('Aliya entered school')).not.toBeOnTheScreen();
});

it('shows a foreground push above an open sheet', async () => {
  await launchHome();
  await pressControl('tab', 'Attendance');
  await pressButton('Child: Aliya');

  act(() => pushChannel.emitMessage({ ...PUSH.data, text: 'Aliya entered school' }));

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Aliya entered school'),
  ).toBeOnTheScreen();
});

it("opens the sheet of a tapped push's day in an earlier month", async () => {
  const day = buildDay(['out 14:10'], { date: '2024-12-31' });
  app.api.setHandler(getAttendanceRoute, ({ query }) =>
    buildMonth(query.month === '2024-12' ? [day] : []),
  );
  await launchHome();

  act(() => pushChannel.emitTap({ ...PUSH.data, type: 'exit', occurredAt: day.lastExitAt }));

  expect(await screen.findByText('Tuesday, 31 December')).toBeOnTheScreen();
});

it("opens a tapped push's purchase while Expenses is filtered", async () => {
  app.api.setResponse(getTransactionRoute, PURCHASE);
  await launchHome();
  await pressControl('tab', 'Expenses');
  fireEvent.press(await screen.findByText('Transport'));

  act(() => pushChannel.emitTap({ ...PUSH.data, type: 'spend', transactionId: PURCHASE.id }));

  expect(await screen.findByText('Buckwheat with chicken')).toBeOnTheScreen();
});

it('opens a child who was added on another phone', async () => {
  await launchHome();
  app.api.setResponse(listChildrenRoute, {
    items: [ALIYA, TIMUR, { ...TIMUR, id: 'child-3', firstName: 'Kamil' }],
  });

  act(() => pushChannel.emitTap({ ...PUSH.data, childId: 'child-3' }));

  expect(await screen.findByLabelText('Child: Kamil')).toBeOnTheScreen();
});
