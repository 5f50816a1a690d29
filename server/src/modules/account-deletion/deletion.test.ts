import { expect } from 'vitest';
import { buildAttendanceRecord, CHILD, MENU_ITEM, NOW } from '../../../../tests/support/records.ts';
import {
  CHILD_URL,
  it as baseIt,
  runConcurrently,
} from '../../../../tests/support/server/fixtures.ts';
import { PHONE } from '../../../../tests/support/server/testServer.ts';

// A deletion unlinks every child, so this parent has none of the control group.
const it = baseIt.extend('parent', ({ server }) => server.signInParent(PHONE, [CHILD]));

async function deleteAccount(server, parent) {
  await parent.delete('/me');
  await runConcurrently(2, () => server.runJob('delete-flagged-accounts'));
}

function signInAgain(server) {
  server.clock.advanceBy({ minutes: 1 });
  return server.signInParent();
}

it('revokes every session', async ({ server, parent }) => {
  const secondSession = await signInAgain(server);

  expect((await parent.delete('/me')).status).toBe(204);
  expect((await secondSession.get('/me')).status).toBe(401);
});

it('does not notify a flagged account', async ({ server, parent }) => {
  await parent.delete('/me');

  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58'));

  expect(await server.listRows('notifications')).toEqual([]);
});

it('deletes only the flagged account in the daily job', async ({ server, parent, otherParent }) => {
  await deleteAccount(server, parent);

  expect(await server.listRows('parents')).toMatchObject([{ phone: otherParent.parent.phone }]);
});

it('starts an empty account on a sign-in before the daily job', async ({ server, parent }) => {
  await parent.delete('/me');

  const newAccount = await signInAgain(server);

  expect(newAccount.parent.id).not.toBe(parent.parent.id);
  expect(await newAccount.getBody('/children')).toEqual({ items: [] });
});

it("still credits the deleted parent's pending top-up", async ({ server, parent, otherParent }) => {
  const { body: topUp } = await parent.post('/topups', {
    childId: CHILD.id,
    accountKind: 'wallet',
    amount: 30_000,
  });
  await deleteAccount(server, parent);

  await server.postFeed('payments', {
    topUpId: topUp.id,
    status: 'succeeded',
    amount: 30_000,
    occurredAt: NOW,
  });

  expect((await otherParent.getBody('/children')).items[0].balances.wallet).toBe(80_000);
});

it("keeps the deleted parent's bans", async ({ server, parent, otherParent }) => {
  await server.postFeed('menu-items', MENU_ITEM);
  await parent.put(`${CHILD_URL}/bans/${MENU_ITEM.id}`);

  await deleteAccount(server, parent);

  expect((await otherParent.getBody(`${CHILD_URL}/menu`)).items[0].ban).not.toBeNull();
});

it('keeps the count of failed link attempts', async ({ server, parent }) => {
  await runConcurrently(5, (index) =>
    parent.post('/children', { ...CHILD, birthDate: `2014-01-0${index + 1}` }),
  );
  await deleteAccount(server, parent);

  expect((await (await signInAgain(server)).post('/children', CHILD)).status).toBe(429);
});

it('keeps a revocation', async ({ server, parent }) => {
  await server.postFeed('link-revocations', { childId: CHILD.id, phone: parent.parent.phone });
  await deleteAccount(server, parent);

  expect((await (await signInAgain(server)).post('/children', CHILD)).body.code).toBe(
    'CARD_NOT_FOUND',
  );
});
