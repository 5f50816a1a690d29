import type { MenuItem } from '@balam/contract/foodBans';
import { difference } from 'es-toolkit';
import type { Database } from '../../infrastructure/database/connection.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import type { LinkedChild } from '../children/access.ts';
import {
  findPendingUnbans,
  listBans,
  listDishes,
  listMenuItems,
  type MenuItemRow,
} from './queries.ts';

/** Lists the school's active dishes and every banned one, so that any ban can be removed. */
export async function listMenu(
  database: Database,
  { id: childId, schoolId, timeZone }: LinkedChild,
  parentId: number,
): Promise<MenuItem[]> {
  const [schoolRows, bans, pendingUnbans] = await Promise.all([
    listMenuItems(database, schoolId),
    listBans(database, childId),
    findPendingUnbans(database, childId),
  ]);
  const bansByItemId = new Map(bans.map((ban) => [ban.menuItemId, ban]));
  const schoolItemIds = schoolRows.map((row) => row.id);
  const otherRows = await listDishes(database, difference([...bansByItemId.keys()], schoolItemIds));

  function buildMenuItem(row: MenuItemRow): MenuItem {
    const ban = bansByItemId.get(row.id) ?? null;
    const isAtSchool = row.schoolId === schoolId;
    return {
      ...row,
      active: isAtSchool && Boolean(row.active),
      isUnbanPending: pendingUnbans.has(row.id),
      ban: ban && {
        isSynced: ban.listVersion <= ban.syncedVersion,
        appliesAtSchool: isAtSchool,
        isCreatedByCurrentParent: ban.createdBy === parentId,
        createdAt: formatInstant(ban.createdAt, timeZone),
        lastRefusedAt: ban.lastRefusedAt && formatInstant(ban.lastRefusedAt, timeZone),
      },
    };
  }

  return [...schoolRows, ...otherRows].map(buildMenuItem).filter((item) => item.active || item.ban);
}
