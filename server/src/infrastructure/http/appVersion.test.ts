import { expect } from 'vitest';
import { it } from '../../../../tests/support/server/fixtures.ts';

const SETTINGS = { minAppVersion: '1.2.0' };

it.for([
  ['1.2.0', 200],
  ['1.10.0', 200],
  ['2.0', 200],
  ['1.1.9', 426],
  ['1.2.0-beta.1', 426],
  ['latest', 426],
  ['', 426],
])('answers the app version %j with %d', async ([version, expected], { server, parent }) => {
  const client = server.createInstance(SETTINGS).createClient(parent.accessToken);

  expect((await client.get('/me', { 'x-app-version': version })).status).toBe(expected);
});

it('tells an outdated app to update before it checks the token', async ({ server }) => {
  const client = server.createInstance(SETTINGS).createClient('expired-token');

  expect(await client.get('/me', { 'accept-language': 'en' })).toMatchObject({
    status: 426,
    body: { code: 'APP_OUTDATED', message: expect.stringContaining('Update') },
  });
});

it('exempts only the feed, the health check, the payment return and sign-out', async ({
  server,
}) => {
  const { anonymous } = server.createInstance(SETTINGS);
  const feedUrls = server.routes.map(({ url }) => url).filter((url) => url.startsWith('/feed/'));

  const exemptUrls = [];
  for (const { method, url } of server.routes) {
    if ((await anonymous.sendRequest(method, url)).status !== 426) exemptUrls.push(url);
  }

  expect(exemptUrls).toEqual(['/health', '/auth/logout', '/payment-return', ...feedUrls]);
});

it('answers an unknown path with 404 whatever the version', async ({ server }) => {
  expect((await server.createInstance(SETTINGS).anonymous.get('/unknown')).status).toBe(404);
});
