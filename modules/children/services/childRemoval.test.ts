import { getAttendanceRoute } from '@balam/contract/attendance';
import { listChildrenRoute, unlinkChildRoute } from '@balam/contract/children';
import { getSummaryRoute } from '@balam/contract/summary';
import { getTransactionRoute } from '@balam/contract/transactions';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  openFromMoreTab,
  pressButton,
  pressControl,
  pressKeys,
  returnFromBackground,
} from '@/tests/support/app/interactions';
import { buildSummary, LUNCH, PURCHASE, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { PUSH } from '@/tests/support/records';

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setHandler(getSummaryRoute, ({ url }) =>
    buildSummary(url.includes(TIMUR.id) ? { lunch: LUNCH } : {}),
  );
  await app.launchSignedIn();
  await pressControl('radio', /^Timur/);
  await screen.findByText('Buckwheat with chicken');
  await pressControl('radio', /^Aliya/);
});

function unlinkOnServer() {
  app.api.setResponse(listChildrenRoute, { items: [TIMUR] });
}

async function confirmRemoval() {
  await openFromMoreTab('Profile and settings');
  await pressButton('Aliya Safina');
  await pressKeys('Low-balance threshold, ₽', '0');
  await pressButton('Remove child');
  await pressButton('Yes, remove');
}

function removeBeforeNetworkLoss() {
  app.api.setHandler(unlinkChildRoute, () => {
    app.api.isReachable = false;
  });
  return confirmRemoval();
}

function removeWithLostResponse() {
  app.api.setLostResponse(unlinkChildRoute, unlinkOnServer);
  return confirmRemoval();
}

async function revokeDuringAttendance() {
  await pressControl('tab', 'Attendance');
  await screen.findByText('Attended');
  unlinkOnServer();
  app.api.setError(getAttendanceRoute, 404, { code: 'NOT_FOUND', message: 'Not found' });
  await pressButton('Previous month');
}

async function revokeDuringTransaction() {
  app.api.setResponse(getTransactionRoute, PURCHASE);
  act(() =>
    app.services.pushChannel.emitTap({ ...PUSH.data, type: 'spend', transactionId: PURCHASE.id }),
  );
  await screen.findByText(PURCHASE.place);
  unlinkOnServer();
  app.api.setError(getTransactionRoute, 404, { code: 'NOT_FOUND', message: 'Not found' });
  await returnFromBackground();
}

it.each([
  ['a removal just before the network is lost', removeBeforeNetworkLoss],
  ['a removal whose response is lost', removeWithLostResponse],
  ['a revocation while Attendance is open', revokeDuringAttendance],
  ['a revocation while a transaction is open', revokeDuringTransaction],
])('leaves the child on no screen and in no storage after %s', async (_, unlinkChild) => {
  await unlinkChild();

  await screen.findByText('The child was removed from your account');
  expect(screen.getAllByText(/Timur/)[0]).toBeOnTheScreen();
  expect(screen.queryAllByText(/Aliya|Canteen 2/, { includeHiddenElements: true })).toHaveLength(0);
  await waitFor(() =>
    expect(JSON.stringify(app.services.keyValueStorage.items)).not.toMatch(/Aliya|child-1/),
  );
});

it("keeps the sibling's data for an offline start", async () => {
  await removeBeforeNetworkLoss();
  await screen.findByText('The child was removed from your account');

  await app.restart();

  expect(await screen.findByText('Buckwheat with chicken')).toBeOnTheScreen();
});

it('refreshes the sibling on a later push', async () => {
  await revokeDuringTransaction();
  await screen.findByText('777 ₽');
  app.api.setResponse(listChildrenRoute, {
    items: [{ ...TIMUR, balances: { wallet: 68_200, transport: 0 } }],
  });

  act(() =>
    app.services.pushChannel.emitMessage({
      ...PUSH.data,
      childId: TIMUR.id,
      type: 'spend',
      text: '',
    }),
  );

  expect(await screen.findByText('682 ₽')).toBeOnTheScreen();
});

it("dismisses delivered notifications, which can have the child's name", async () => {
  const dismissSpy = jest.spyOn(app.services.pushChannel, 'dismissNotifications');
  unlinkOnServer();

  await returnFromBackground();

  await waitFor(() => expect(dismissSpy).toHaveBeenCalled());
});
