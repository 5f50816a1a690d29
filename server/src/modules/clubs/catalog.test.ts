import { expect, vi } from 'vitest';
import { CLUB } from '../../../../tests/support/records.ts';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { ClubCatalog } from './catalog.ts';

/** Creates a catalog that calls `onClubsRead` after each query that returns clubs. */
function createObservedCatalog({ database }, onClubsRead) {
  return new ClubCatalog(
    database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (result.rows[0]?.name) await onClubsRead();
        return result;
      },
    }),
  );
}

async function listClubs(catalog) {
  return JSON.parse(await catalog.getListBody({})).items;
}

it('lists no clubs before the first is sent', async ({ parent }) => {
  expect(await parent.getBody('/clubs')).toEqual({ items: [] });
});

it("lists the contract's fields of a club that is stored without a version", async ({
  server,
  parent,
}) => {
  await server.database
    .insertInto('clubs')
    .values({ ...CLUB, timeZone: 'Europe/Moscow' })
    .execute();

  expect(await parent.getBody('/clubs')).toEqual({ items: [CLUB] });
});

it.for([
  ['change', { ...CLUB, name: 'Шашки' }, [{ name: 'Шашки' }]],
  ['deletion', { id: CLUB.id, deleted: true }, []],
])("shows another instance's %s at once", async ([, record, expected], { server, parent }) => {
  await server.postFeed('clubs', CLUB);
  await parent.getBody('/clubs');

  await server.createInstance().postFeed('clubs', record);

  expect((await parent.getBody('/clubs')).items).toMatchObject(expected);
});

it("does not answer one filter with another's result", async ({ server, parent }) => {
  await server.postFeed('clubs', CLUB);
  await parent.getBody('/clubs?age=9');

  expect(await parent.getBody('/clubs?age=13')).toEqual({ items: [] });
});

it('reads the clubs once for concurrent requests', async ({ server }) => {
  const onClubsRead = vi.fn();
  const catalog = createObservedCatalog(server, onClubsRead);
  await server.postFeed('clubs', CLUB);

  await runConcurrently(4, () => listClubs(catalog));

  expect(onClubsRead).toHaveBeenCalledOnce();
});

it('does not read the clubs again after a duplicate record', async ({ server }) => {
  const onClubsRead = vi.fn();
  const catalog = createObservedCatalog(server, onClubsRead);
  await server.postFeed('clubs', CLUB);
  await listClubs(catalog);

  await server.postFeed('clubs', CLUB);
  await listClubs(catalog);

  expect(onClubsRead).toHaveBeenCalledOnce();
});

it('shows a change that committed while the clubs were being read', async ({ server }) => {
  const changedClub = { ...CLUB, name: 'Шашки' };
  const catalog = createObservedCatalog(server, () => server.postFeed('clubs', changedClub));
  await server.postFeed('clubs', CLUB);

  await listClubs(catalog);

  expect(await listClubs(catalog)).toEqual([changedClub]);
});

it('reads the clubs again after a failed read', async ({ server }) => {
  const onClubsRead = vi.fn().mockRejectedValueOnce(new Error('Connection lost'));
  const catalog = createObservedCatalog(server, onClubsRead);
  await server.postFeed('clubs', CLUB);

  await expect(listClubs(catalog)).rejects.toThrow('Connection lost');

  expect(await listClubs(catalog)).toEqual([CLUB]);
});
