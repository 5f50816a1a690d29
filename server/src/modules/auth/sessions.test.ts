import { expect } from 'vitest';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';

function postRefresh(server, { refreshToken }) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

async function refreshTokens(server, tokens) {
  return (await postRefresh(server, tokens)).body;
}

async function getProfileStatus(server, { accessToken }) {
  return (await server.createClient(accessToken).get('/me')).status;
}

it('expires an access token after 15 minutes', async ({ server, parent }) => {
  server.clock.advanceBy({ minutes: 15 });

  expect(await getProfileStatus(server, parent)).toBe(401);
});

it('expires a refresh token after 90 days', async ({ server, parent }) => {
  server.clock.advanceBy({ days: 90 });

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
