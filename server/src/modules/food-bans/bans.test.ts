import { expect } from 'vitest';
import {
  buildInstant,
  buildPurchaseRecord,
  CHILD,
  MENU_ITEM,
  NOW,
  OTHER_CHILD,
  SCHOOL,
  UNRELATED_SCHOOL,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it as baseIt } from '../../../../tests/support/server/fixtures.ts';

const BAN_URL = `${CHILD_URL}/bans/${MENU_ITEM.id}`;

const it = baseIt.extend('menu', { auto: true }, ({ server }) =>
  server.postFeed('menu-items', MENU_ITEM),
);

async function listMenu(parent) {
  return (await parent.getBody(`${CHILD_URL}/menu`)).items;
}

it('shows a new ban to the other parent as not yet synced', async ({ parent, otherParent }) => {
  await parent.put(BAN_URL);

  expect(await listMenu(otherParent)).toMatchObject([
    {
      ban: {
        isSynced: false,
        isCreatedByCurrentParent: false,
        createdAt: NOW,
        lastRefusedAt: null,
      },
    },
  ]);
});

it('delivers a ban after an operator outage', async ({ server, parent }) => {
  server.operatorGateway.sendBans.mockRejectedValueOnce(new Error('Operator is down'));
  await parent.put(BAN_URL);
  await server.deliverDueRows();
  server.clock.advanceBy({ seconds: 3 });

  await server.deliverDueRows();

  expect(server.operatorGateway.sendBans).toHaveBeenNthCalledWith(2, CHILD.id, {
    menuItemIds: ['m17'],
    version: expect.any(Number),
  });
  expect(await listMenu(parent)).toMatchObject([{ ban: { isSynced: true } }]);
});

it('sends an empty list with a higher version when the last ban is removed', async ({
  server,
  parent,
}) => {
  await parent.put(BAN_URL);
  await server.deliverDueRows();

  await parent.delete(BAN_URL);
  await server.deliverDueRows();

  const [firstList, secondList] = server.operatorGateway.sendBans.mock.calls.map(
    ([, banList]) => banList,
  );
  expect(secondList).toEqual({ menuItemIds: [], version: firstList.version + 1 });
});

it('ignores a duplicate ban', async ({ server, parent }) => {
  await Promise.all([parent.put(BAN_URL), parent.put(BAN_URL)]);

  expect(await server.listRows('operatorOutbox')).toHaveLength(1);
});

it('refuses to ban an inactive item', async ({ server, parent }) => {
  await server.postFeed('menu-items', { ...MENU_ITEM, active: false });

  expect(await parent.put(BAN_URL)).toMatchObject({
    status: 422,
    body: { code: 'MENU_ITEM_INACTIVE' },
  });
});

it('lists an inactive item only while it is banned', async ({ server, parent }) => {
  await parent.put(BAN_URL);

  await server.postFeed('menu-items', [
    { ...MENU_ITEM, active: false },
    { ...MENU_ITEM, id: 'm18', active: false },
  ]);

  expect(await listMenu(parent)).toMatchObject([{ id: 'm17', active: false }]);
});

it("returns 404 for another school's item", async ({ server, parent }) => {
  await server.postFeed('schools', { ...SCHOOL, id: 'school-2' });
  await server.postFeed('menu-items', { ...MENU_ITEM, id: 'm18', schoolId: 'school-2' });

  expect((await parent.put(`${CHILD_URL}/bans/m18`)).status).toBe(404);
});

it("removes a ban from the child's previous school", async ({ server, parent }) => {
  await parent.put(BAN_URL);
  await server.postFeed('schools', { ...SCHOOL, id: 'school-2' });
  await server.postFeed('children', { ...CHILD, schoolId: 'school-2' });
  await parent.delete(BAN_URL);

  expect(await listMenu(parent)).toEqual([]);
});

it('shows the latest refusal that the ban caused', async ({ server, parent }) => {
  await parent.put(BAN_URL);
  const refusals = [
    ['banned', '12:30'],
    ['banned', '09:00'],
    ['insufficientFunds', '14:00'],
  ];

  await server.postFeed(
    'transactions',
    refusals.map(([reason, time]) =>
      buildPurchaseRecord({ type: 'refusedPurchase', reason, occurredAt: buildInstant(time) }),
    ),
  );

  expect(await listMenu(parent)).toMatchObject([{ ban: { lastRefusedAt: buildInstant('12:30') } }]);
});

it('lists a dish of two schools once, at the price of the own school', async ({
  server,
  parent,
}) => {
  await parent.put(BAN_URL);

  await server.postFeed('menu-items', { ...MENU_ITEM, schoolId: UNRELATED_SCHOOL.id, price: 1 });

  expect(await listMenu(parent)).toMatchObject([{ price: 9500 }]);
});

it.for([
  ['has', 'm17', { price: 1, active: true, ban: { appliesAtSchool: true } }],
  ['lacks', 'm18', { name: MENU_ITEM.name, active: false, ban: { appliesAtSchool: false } }],
])(
  'says whether a ban applies at a new school that %s the dish',
  async ([, id, expectedItem], { server, parent }) => {
    await parent.put(BAN_URL);
    await server.postFeed('schools', { ...SCHOOL, id: 'school-2' });
    await server.postFeed('menu-items', [
      { ...MENU_ITEM, schoolId: UNRELATED_SCHOOL.id },
      { ...MENU_ITEM, schoolId: 'school-2', id, price: 1 },
    ]);

    await server.postFeed('children', { ...CHILD, schoolId: 'school-2' });

    expect((await listMenu(parent)).filter(({ ban }) => ban)).toMatchObject([expectedItem]);
  },
);

it.for([
  ['is down', true, () => Promise.reject(new Error('Operator is down'))],
  ['acknowledges it', false, async () => {}],
])(
  'reports an unban while the operator %s as pending: %s',
  async ([, isUnbanPending, sendBans], { server, parent }) => {
    server.operatorGateway.sendBans.mockImplementation(sendBans);
    await parent.put(BAN_URL);

    await parent.delete(BAN_URL);
    await server.deliverDueRows();

    expect(await listMenu(parent)).toMatchObject([{ ban: null, isUnbanPending }]);
  },
);

it('keeps an unban pending when the operator acknowledges an earlier list', async ({
  server,
  parent,
}) => {
  await parent.put(BAN_URL);
  server.operatorGateway.sendBans.mockImplementationOnce(() => parent.delete(BAN_URL));

  await server.deliverDueRows();

  expect(await listMenu(parent)).toMatchObject([{ isUnbanPending: true }]);
});

it('cancels the pending unban of only the child and dish that are banned again', async ({
  server,
  parent,
}) => {
  await server.postFeed('menu-items', { ...MENU_ITEM, id: 'm18', name: 'Soup' });
  await parent.post('/children', OTHER_CHILD);
  const otherChildUrl = `/children/${OTHER_CHILD.id}`;
  for (const url of [BAN_URL, `${CHILD_URL}/bans/m18`, `${otherChildUrl}/bans/m17`]) {
    await parent.put(url);
    await parent.delete(url);
  }

  await parent.put(BAN_URL);

  expect(await listMenu(parent)).toMatchObject([
    { isUnbanPending: false },
    { isUnbanPending: true },
  ]);
  expect((await parent.getBody(`${otherChildUrl}/menu`)).items[0].isUnbanPending).toBe(true);
});
