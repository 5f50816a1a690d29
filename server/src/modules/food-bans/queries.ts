import type { BanList } from '@balam/contract/operator';
import type { Insertable, Selectable } from 'kysely';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';

export type MenuItemRow = Selectable<Tables['menuItems']>;
export type BanRow = Tables['foodBans'] & { syncedVersion: number };

export function listMenuItems(database: Database, schoolId: string): Promise<MenuItemRow[]> {
  return database
    .selectFrom('menuItems')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .orderBy('category')
    .orderBy('name')
    .execute();
}

/** Returns one row for each of `menuItemIds`, of any school, because an id means one dish everywhere. */
export async function listDishes(
  database: Database,
  menuItemIds: string[],
): Promise<MenuItemRow[]> {
  if (menuItemIds.length === 0) return [];

  const keys = database
    .selectFrom('menuItems')
    .select((builder) => ['id', builder.fn.min('schoolId').as('schoolId')])
    .where(buildInCondition('id', menuItemIds))
    .groupBy('id');
  return database
    .selectFrom('menuItems')
    .innerJoin(keys.as('dishKeys'), (join) =>
      join
        .onRef('dishKeys.id', '=', 'menuItems.id')
        .onRef('dishKeys.schoolId', '=', 'menuItems.schoolId'),
    )
    .selectAll('menuItems')
    .orderBy('name')
    .execute();
}

export function findMenuItem(
  database: Database,
  schoolId: string,
  menuItemId: string,
): Promise<MenuItemRow | undefined> {
  return database
    .selectFrom('menuItems')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .where('id', '=', menuItemId)
    .executeTakeFirst();
}

export function listBans(database: Database, childId: string): Promise<BanRow[]> {
  return database
    .selectFrom('foodBans')
    .innerJoin('banLists', 'banLists.childId', 'foodBans.childId')
    .selectAll('foodBans')
    .select('syncedVersion')
    .where('foodBans.childId', '=', childId)
    .execute();
}

/** One statement reads the items and the version, so they belong together without a lock. */
export async function getBanList(database: Database, childId: string): Promise<BanList> {
  const rows = await database
    .selectFrom('banLists')
    .leftJoin('foodBans', 'foodBans.childId', 'banLists.childId')
    .select(['version', 'menuItemId'])
    .where('banLists.childId', '=', childId)
    .orderBy('menuItemId')
    .execute();
  return {
    version: rows[0]?.version ?? 0,
    menuItemIds: rows.flatMap((row) => row.menuItemId ?? []),
  };
}

/** Returns the ids of the dishes whose unban the operator has not acknowledged. */
export async function findPendingUnbans(database: Database, childId: string): Promise<Set<string>> {
  const rows = await database
    .selectFrom('removedBans')
    .select('menuItemId')
    .where('childId', '=', childId)
    .execute();
  return new Set(rows.map((row) => row.menuItemId));
}

export async function insertBan(
  database: Database,
  ban: Insertable<Tables['foodBans']>,
): Promise<void> {
  await insertRows(database, 'foodBans', [ban]);
  await database
    .deleteFrom('removedBans')
    .where('childId', '=', ban.childId)
    .where('menuItemId', '=', ban.menuItemId)
    .execute();
}

export async function removeBan(database: Database, removal: Tables['removedBans']): Promise<void> {
  await insertRows(database, 'removedBans', [removal]);
  await database
    .deleteFrom('foodBans')
    .where('childId', '=', removal.childId)
    .where('menuItemId', '=', removal.menuItemId)
    .execute();
}

export async function markBanListSynced(
  database: Database,
  childId: string,
  version: number,
): Promise<void> {
  await database
    .updateTable('banLists')
    .set({ syncedVersion: version })
    .where('childId', '=', childId)
    .where('syncedVersion', '<', version)
    .execute();
  await database
    .deleteFrom('removedBans')
    .where('childId', '=', childId)
    .where('listVersion', '<=', version)
    .execute();
}
