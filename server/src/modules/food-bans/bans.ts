import type { Ban, MenuItem } from '@balam/contract/foodBans';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertRows, upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { ApiError, NOT_FOUND, type ErrorDefinition } from '../../infrastructure/http/errors.ts';
import {
  enqueueOperatorCall,
  type OperatorCall,
} from '../../infrastructure/outbox/operatorOutbox.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import type { LinkedChild } from '../children/access.ts';
import { lockChildren } from '../children/locking.ts';
import {
  deleteBan,
  findMenuItem,
  getBanList,
  listBans,
  listMenuItems,
  markBanListSynced,
  type BanRow,
} from './queries.ts';

const MENU_ITEM_INACTIVE: ErrorDefinition = {
  statusCode: 422,
  code: 'MENU_ITEM_INACTIVE',
  message: {
    ru: 'Этого блюда больше нет в меню',
    tt: 'Бу ризык инде менюда юк',
    en: 'This item is no longer on the menu',
  },
};

interface BanChange {
  child: LinkedChild;
  parentId: number;
  menuItemId: string;
  isBanned: boolean;
}

function buildBan(row: BanRow, parentId: number, timeZone: string): Ban {
  return {
    isSynced: row.listVersion <= row.syncedVersion,
    isCreatedByCurrentParent: row.createdBy === parentId,
    createdAt: formatInstant(row.createdAt, timeZone),
    lastRefusedAt: row.lastRefusedAt && formatInstant(row.lastRefusedAt, timeZone),
  };
}

export async function listMenu(
  database: Database,
  child: LinkedChild,
  parentId: number,
): Promise<MenuItem[]> {
  const banRows = await listBans(database, child.id);
  const items = await listMenuItems(
    database,
    child.schoolId,
    banRows.map((row) => row.menuItemId),
  );
  const bansByItemId = new Map(
    banRows.map((row) => [row.menuItemId, buildBan(row, parentId, child.timeZone)]),
  );
  return items
    .map((item) => ({
      ...item,
      active: Boolean(item.active),
      ban: bansByItemId.get(item.id) ?? null,
    }))
    .filter((item) => item.active || item.ban);
}

export function setBan(
  { database, clock }: ServerContext,
  { child, parentId, menuItemId, isBanned }: BanChange,
): Promise<void> {
  const childId = child.id;
  return runTransaction(database, async (transaction) => {
    await lockChildren(transaction, [childId]);
    const item = await findMenuItem(transaction, child.schoolId, menuItemId);
    const banList = await getBanList(transaction, childId);
    const wasBanned = banList.menuItemIds.includes(menuItemId);
    if (!wasBanned && !item) throw new ApiError(NOT_FOUND);
    if (isBanned && !item?.active) throw new ApiError(MENU_ITEM_INACTIVE);
    if (wasBanned === isBanned) return;

    const now = clock.getNow();
    // Derived from the clock, so that it still grows after a restore from an older backup.
    const version = Math.max(banList.version + 1, now.getTime());
    await upsertRows(transaction, 'banLists', [{ childId, version }], ['version']);
    await enqueueOperatorCall(transaction, 'bans', childId, now);
    if (isBanned) {
      await insertRows(transaction, 'foodBans', [
        { childId, menuItemId, listVersion: version, createdBy: parentId, createdAt: now },
      ]);
    } else {
      await deleteBan(transaction, childId, menuItemId);
    }
  });
}

export const sendBanList: OperatorCall = async ({ database, operatorGateway }, childId) => {
  const banList = await getBanList(database, childId);
  await operatorGateway.sendBans(childId, banList);
  await markBanListSynced(database, childId, banList.version);
  return 'done';
};
