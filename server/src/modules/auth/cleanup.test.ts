import { expect } from 'vitest';
import { it } from '../../../../tests/support/server/fixtures.ts';

it.for(['signInCodes', 'sessions', 'refreshTokens', 'quotas'])(
  'deletes expired %s',
  async (table, { server }) => {
    await server.signInParent();
    server.clock.advanceBy({ days: 91 });

    await server.runJob('delete-expired-credentials');

    expect(await server.listRows(table)).toEqual([]);
  },
);

it('keeps a session that can still be refreshed', async ({ server, parent }) => {
  server.clock.advanceBy({ days: 89 });

  await server.runJob('delete-expired-credentials');

  expect(
    (await server.anonymous.post('/auth/refresh', { refreshToken: parent.refreshToken })).status,
  ).toBe(200);
});
