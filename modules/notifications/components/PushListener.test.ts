import { registerPushTokenRoute } from '@balam/contract/notifications';
import { getSummaryRoute } from '@balam/contract/summary';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/tests/support/app/interactions';
import { buildDay, buildSummary, TIMUR } from '@/tests/support/app/responses';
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

function listRegisteredTokens() {
  return app.api.listRequests(registerPushTokenRoute).map(({ body }) => body.token);
}

it('registers the device token on a cold start', async () => {
  await launchHome();

  await waitFor(() => expect(listRegisteredTokens()).toEqual([pushChannel.deviceToken.token]));
});

it('registers a rotated token', async () => {
  await launchHome();

  act(() => pushChannel.rotateToken('token-2'));

  await waitFor(() => expect(listRegisteredTokens()).toContain('token-2'));
});

it('works without pushes when registration fails', async () => {
  jest.spyOn(pushChannel, 'register').mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  await launchHome();

  expect(listRegisteredTokens()).toEqual([]);
});

it('requests an undetermined permission after saying why', async () => {
  pushChannel.permissionStatus = 'undetermined';
  await launchHome();

  await pressButton(/Turn on notifications to know/);

  await waitFor(() => expect(pushChannel.permissionStatus).toBe('granted'));
});

it('shows a foreground push as a banner', async () => {
  await launchHome();

  act(() => pushChannel.emitMessage({ ...PUSH.data, text: 'Aliya entered school' }));

  expect(await screen.findByText('Aliya entered school')).toBeOnTheScreen();
});

it('refreshes Home after a foreground push', async () => {
  await launchHome();
  app.api.setResponse(getSummaryRoute, buildSummary({ attendance: buildDay(['in 07:58']) }));

  act(() => pushChannel.emitMessage({ ...PUSH.data, text: '' }));

  expect(await screen.findByText('At school since 07:58')).toBeOnTheScreen();
});

it("opens a tapped push's child and screen from a cold start", async () => {
  pushChannel.emitTap({ ...PUSH.data, childId: TIMUR.id });

  await app.launchSignedIn();

  expect(await screen.findByText('Days attended')).toBeOnTheScreen();
  expect(screen.getByLabelText('Child: Timur')).toBeOnTheScreen();
});

it('stays on Home when a push about an unlinked child is tapped', async () => {
  await launchHome();

  act(() => pushChannel.emitTap({ ...PUSH.data, childId: 'child-9' }));

  expect(screen.getByText('Today’s lunch')).toBeOnTheScreen();
});

it('refetches a summary that was in flight when a push arrived', async () => {
  let resolveSummary;
  app.api.setHandler(getSummaryRoute, () => new Promise((resolve) => (resolveSummary = resolve)));
  await app.launchSignedIn();
  await waitFor(() => expect(resolveSummary).toBeDefined());
  app.api.setResponse(
    getSummaryRoute,
    buildSummary({ attendance: buildDay(['in 07:58', 'out 14:10']) }),
  );

  act(() => pushChannel.emitMessage({ ...PUSH.data, type: 'exit', text: '' }));
  resolveSummary(buildSummary({ attendance: buildDay(['in 07:58']) }));

  expect(await screen.findByText('Left school at 14:10')).toBeOnTheScreen();
});

it('returns to the current month when a push is tapped', async () => {
  await launchHome();
  await pressControl('tab', 'Attendance');
  await pressButton('Previous month');
  await screen.findByText('February 2025');

  act(() => pushChannel.emitTap(PUSH.data));

  expect(await screen.findByText('March 2025')).toBeOnTheScreen();
});
