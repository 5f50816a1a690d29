import { expect } from 'vitest';
import { buildAttendanceRecord } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import { OTHER_PHONE } from '../../../../tests/support/server/testServer.ts';

const ENTRY = buildAttendanceRecord('in', '07:58');

function registerToken(session, token) {
  return session.put('/me/push-token', { platform: 'android', token });
}

it("replaces a session's rotated token", async ({ server, parent }) => {
  await registerToken(parent, 'token-1');

  await registerToken(parent, 'token-2');

  expect(await server.listRows('pushTokens')).toMatchObject([{ token: 'token-2' }]);
});

it('accepts a registration whose session ends meanwhile', async ({ server, parent }) => {
  const [{ id }] = await server.listRows('sessions');

  const { status } = await runBehindRowLock(
    server.database,
    () => registerToken(parent, 'token-1'),
    {
      table: 'sessions',
      id,
      writeConcurrently: (transaction) => transaction.deleteFrom('sessions').execute(),
    },
  );

  expect(status).toBe(204);
});

it("keeps another parent's token when one is invalid", async ({ server, parent }) => {
  await registerToken(parent, 'token-1');
  await registerToken(await server.signInParent(OTHER_PHONE), 'token-2');
  await server.postFeed('attendance', ENTRY);
  server.sendPush.mockResolvedValue({ status: 'tokenInvalid' });

  await server.deliverDueRows();

  expect(await server.listRows('pushTokens')).toMatchObject([{ token: 'token-2' }]);
});

it('creates one inbox item for a parent with two devices', async ({ server, parent }) => {
  await registerToken(parent, 'token-1');
  server.clock.advanceBy({ minutes: 1 });
  await registerToken(await server.signInParent(), 'token-2');

  await server.postFeed('attendance', ENTRY);

  expect(await parent.listNotificationTexts('entry')).toHaveLength(1);
});
