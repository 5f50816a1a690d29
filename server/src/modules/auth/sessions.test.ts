import { expect } from 'vitest';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { hashText } from '../../infrastructure/hash.ts';
import { refreshSession } from './sessions.ts';

function postRefresh(server, { refreshToken }) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

async function refreshTokens(server, tokens) {
  return (await postRefresh(server, tokens)).body;
}

async function refreshRepeatedly(server, initialTokens, refreshCount) {
  let tokens = initialTokens;
  for (let index = 0; index < refreshCount; index++) {
    tokens = await refreshSession(server.context, tokens.refreshToken);
  }
  return tokens;
}

/** Adds the rows that version 1.0.0 stored for the session's second and third generation. */
async function storeLegacyTokens({ database, listRows }) {
  const [firstRow] = await listRows('refreshTokens');
  await database
    .insertInto('refreshTokens')
    .values([
      { ...firstRow, tokenHash: hashText('previous'), generation: 2 },
      { ...firstRow, tokenHash: hashText('replaced'), generation: 3, isReplaced: true },
      { ...firstRow, tokenHash: hashText('current'), generation: 3 },
    ])
    .execute();
  await database.updateTable('sessions').set({ generation: 3 }).execute();
}

async function getProfileStatus(server, { accessToken }) {
  return (await server.createClient(accessToken).get('/me')).status;
}

it('expires an access token after 15 minutes', async ({ server, parent }) => {
  server.clock.advanceBy({ minutes: 15 });

  expect(await getProfileStatus(server, parent)).toBe(401);
});

it('expires a refresh token after a year without use', async ({ server, parent }) => {
  server.clock.advanceBy({ days: 365 });

  expect((await postRefresh(server, parent)).status).toBe(401);
});

it('replaces the access token on refresh', async ({ server, parent }) => {
  const tokens = await refreshTokens(server, parent);

  expect(await getProfileStatus(server, tokens)).toBe(200);
  expect(await getProfileStatus(server, parent)).toBe(401);
});

it('accepts a refresh token again after a lost response', async ({ server, parent }) => {
  await refreshTokens(server, parent);

  expect(await getProfileStatus(server, await refreshTokens(server, parent))).toBe(200);
});

it('replaces the unused successor when a refresh token is reused', async ({ server, parent }) => {
  const unusedSuccessor = await refreshTokens(server, parent);
  await refreshTokens(server, parent);

  expect((await postRefresh(server, unusedSuccessor)).status).toBe(401);
});

it('revokes the session when a token is presented after its successor was used', async ({
  server,
  parent,
}) => {
  const newestTokens = await refreshTokens(server, await refreshTokens(server, parent));

  await postRefresh(server, parent);

  expect(await getProfileStatus(server, newestTokens)).toBe(401);
});

it('leaves one valid access token after parallel refreshes', async ({ server, parent }) => {
  const tokenPairs = await runConcurrently(6, () => refreshTokens(server, parent));

  const statuses = await Promise.all(tokenPairs.map((tokens) => getProfileStatus(server, tokens)));

  expect(statuses.sort()).toEqual([200, 401, 401, 401, 401, 401]);
});

it('revokes both tokens on logout', async ({ server, parent }) => {
  const response = await server.anonymous.post('/auth/logout', {
    refreshToken: parent.refreshToken,
  });

  expect(response.status).toBe(204);
  expect(await getProfileStatus(server, parent)).toBe(401);
  expect((await postRefresh(server, parent)).status).toBe(401);
});

it("keeps the parent's other sessions on logout", async ({ server, parent }) => {
  server.clock.advanceBy({ minutes: 1 });
  const secondSession = await server.signInParent();

  await server.anonymous.post('/auth/logout', { refreshToken: parent.refreshToken });

  expect(await getProfileStatus(server, secondSession)).toBe(200);
});

it('keeps a session that is used less than a year apart', async ({ server, parent }) => {
  let tokens = parent;

  for (let year = 0; year < 3; year++) {
    server.clock.advanceBy({ days: 364 });
    await server.runJob('delete-expired-credentials');
    tokens = await refreshTokens(server, tokens);
  }

  expect(await getProfileStatus(server, tokens)).toBe(200);
});

it(
  'keeps three token rows after 3,000 refreshes',
  { timeout: 180_000 },
  async ({ server, parent }) => {
    await refreshRepeatedly(server, parent, 3000);

    expect(await server.listRows('refreshTokens')).toHaveLength(3);
  },
);

it('keeps one successor of a token that is presented repeatedly', async ({ server, parent }) => {
  await runConcurrently(10, () => refreshTokens(server, parent));

  expect(await server.listRows('refreshTokens')).toHaveLength(2);
});

it("keeps another session's tokens on refresh", async ({ server, parent, otherParent }) => {
  const otherTokens = await refreshTokens(server, otherParent);

  await refreshTokens(server, parent);

  expect((await postRefresh(server, otherTokens)).status).toBe(200);
});

it('keeps the session when a replaced successor is presented', async ({ server, parent }) => {
  const replacedSuccessor = await refreshTokens(server, parent);
  const newestTokens = await refreshTokens(server, parent);

  await postRefresh(server, replacedSuccessor);

  expect(await getProfileStatus(server, newestTokens)).toBe(200);
});

it.for(['/auth/refresh', '/auth/logout'])(
  'revokes the session when %s gets a token whose row was deleted',
  async (url, { server, parent }) => {
    const stolenTokens = await refreshTokens(server, parent);
    const newestTokens = await refreshRepeatedly(server, stolenTokens, 5);

    await server.anonymous.post(url, { refreshToken: stolenTokens.refreshToken });

    expect(await getProfileStatus(server, newestTokens)).toBe(401);
  },
);

it('refuses a successor with another secret', async ({ server, parent }) => {
  const { refreshToken } = await refreshTokens(server, parent);

  expect((await postRefresh(server, { refreshToken: `${refreshToken}x` })).status).toBe(401);
});

it.for([
  ['previous', 200],
  ['current', 200],
  ['replaced', 401],
])(
  'answers the %s token of version 1.0.0 with %i',
  async ([refreshToken, expectedStatus], { server }) => {
    await server.signInParent();
    await storeLegacyTokens(server);

    expect((await postRefresh(server, { refreshToken })).status).toBe(expectedStatus);
  },
);

it('detects the reuse of a token of version 1.0.0 after later refreshes', async ({
  server,
  parent,
}) => {
  await storeLegacyTokens(server);
  const newestTokens = await refreshRepeatedly(server, { refreshToken: 'current' }, 3);

  await postRefresh(server, parent);

  expect(await getProfileStatus(server, newestTokens)).toBe(401);
});
