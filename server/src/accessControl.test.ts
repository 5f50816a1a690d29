import { expect } from 'vitest';
import { buildPurchaseRecord, CHILD, MENU_ITEM, TODAY } from '../../tests/support/records.ts';
import { it } from '../../tests/support/server/fixtures.ts';
import { OTHER_PHONE } from '../../tests/support/server/testServer.ts';

const PARAMS = { id: CHILD.id, transactionId: 't1', menuItemId: MENU_ITEM.id };

/** Requests each route in turn and returns the names of those whose status is not `status`. */
async function listRoutesNotAnswering(status, client, routes) {
  const routeNames = [];
  for (const { method, url, schema } of routes) {
    const path = url.replace(/:(\w+)/g, (_, name) => PARAMS[name]);
    const response = await client.sendRequest(
      method,
      `${path}?from=${TODAY}&to=${TODAY}`,
      schema.body && {},
    );
    if (response.status !== status) routeNames.push(`${method} ${url}`);
  }
  return routeNames;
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
  const unlinkedParent = await server.signInParent(OTHER_PHONE);

  expect(await listRoutesNotAnswering(404, unlinkedParent, await listChildRoutes(server))).toEqual(
    [],
  );
});

it('answers a linked parent on the same routes', async ({ server, parent }) => {
  const childRoutes = await listChildRoutes(server);
  const routes = childRoutes.filter(({ method }) => method !== 'DELETE');

  expect(await listRoutesNotAnswering(200, parent, routes)).toEqual([
    'PUT /children/:id/bans/:menuItemId',
  ]);
});
