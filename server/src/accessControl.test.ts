import { expect } from 'vitest';
import { buildPurchaseRecord, CHILD, MENU_ITEM, TODAY } from '../../tests/support/records.ts';
import { it } from '../../tests/support/server/fixtures.ts';
import { FEED_TOKEN, OTHER_PHONE, PHONE } from '../../tests/support/server/testServer.ts';

const DATE_RANGE = { from: TODAY, to: TODAY };
const PARAMS = { id: CHILD.id, transactionId: 't1', menuItemId: MENU_ITEM.id };

/** Requests each route in turn and returns each status by route name. */
async function requestRoutes(client, routes) {
  const statusesByRoute = {};
  for (const { method, url, schema } of routes) {
    const path = url.replace(/:(\w+)/g, (_, name) => PARAMS[name]);
    const { status } = await client.sendRequest(
      method,
      `${path}?${new URLSearchParams(DATE_RANGE)}`,
      schema.body && DATE_RANGE,
    );
    statusesByRoute[`${method} ${url}`] = status;
  }
  return statusesByRoute;
}

async function listRoutesNotAnswering(status, client, routes) {
  const statusesByRoute = await requestRoutes(client, routes);
  return Object.keys(statusesByRoute).filter((name) => statusesByRoute[name] !== status);
}

async function listChildRoutes(server) {
  await server.postFeed('transactions', buildPurchaseRecord({ id: PARAMS.transactionId }));
  await server.postFeed('menu-items', MENU_ITEM);
  return server.routes.filter(({ url }) => url.startsWith('/children/'));
}

it('refuses a missing token on every route but the public ones', async ({ server }) => {
  expect(await listRoutesNotAnswering(401, server.anonymous, server.routes)).toEqual([
    'GET /health',
    'POST /auth/code',
    'POST /auth/verify',
    'POST /auth/refresh',
    'POST /auth/logout',
    'GET /payment-return',
  ]);
});

it("refuses the feed token on every parent's route", async ({ server }) => {
  const parentRoutes = server.routes.filter(({ config }) => !config?.access);

  expect(await listRoutesNotAnswering(401, server.operator, parentRoutes)).toEqual([]);
});

it('answers an unlinked parent with 404 on every route about a child', async ({ server }) => {
  await server.signInParent(PHONE, [CHILD]);
  const unlinkedParent = await server.signInParent(OTHER_PHONE);

  expect(await listRoutesNotAnswering(404, unlinkedParent, await listChildRoutes(server))).toEqual(
    [],
  );
});

it("answers a linked parent on the same routes with the contract's status", async ({
  server,
  parent,
}) => {
  const childRoutes = await listChildRoutes(server);
  const routes = childRoutes.filter(
    ({ method, url }) => `${method} ${url}` !== 'DELETE /children/:id',
  );
  const expectedStatuses = routes.map(({ method, url, schema }) => [
    `${method} ${url}`,
    Number(Object.keys(schema.response)[0]),
  ]);

  expect(await requestRoutes(parent, routes)).toEqual({
    ...Object.fromEntries(expectedStatuses),
    'PUT /children/:id/bans/:menuItemId': 204,
  });
});

it.for([
  [FEED_TOKEN, 200],
  ['previous-token', 200],
  ['another-token', 401],
])('answers the feed token %s with %d during a rotation', async ([token, expected], { server }) => {
  const client = server.createInstance({ previousFeedToken: 'previous-token' }).createClient(token);

  expect((await client.post('/feed/attendance', [])).status).toBe(expected);
});
