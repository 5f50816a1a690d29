import type { BanList } from '@balam/contract/operator';
import type { Selectable } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';

type MenuItemRow = Selectable<Tables['menuItems']>;
export type BanRow = Tables['foodBans'] & { syncedVersion: number };

/** A banned item of the child's previous school is listed too, so that its ban can be removed. */
export function listMenuItems(
  database: Database,
  schoolId: string,
  bannedItemIds: string[],
): Promise<MenuItemRow[]> {
  return database
    .selectFrom('menuItems')
    .selectAll()
    .where((builder) =>
      builder.or([builder('schoolId', '=', schoolId), buildInCondition('id', bannedItemIds)]),
    )
    .orderBy('category')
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

export async function deleteBan(
  database: Database,
  childId: string,
  menuItemId: string,
): Promise<void> {
  await database
    .deleteFrom('foodBans')
    .where('childId', '=', childId)
    .where('menuItemId', '=', menuItemId)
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
}
