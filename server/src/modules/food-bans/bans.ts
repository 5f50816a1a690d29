import type { ServerContext } from '../../infrastructure/context.ts';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { ApiError, NOT_FOUND, type ErrorDefinition } from '../../infrastructure/http/errors.ts';
import {
  enqueueOperatorCall,
  type OperatorCall,
} from '../../infrastructure/outbox/operatorOutbox.ts';
import type { LinkedChild } from '../children/access.ts';
import { lockChildren } from '../children/locking.ts';
import { findMenuItem, getBanList, insertBan, markBanListSynced, removeBan } from './queries.ts';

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
      await insertBan(transaction, {
        childId,
        menuItemId,
        listVersion: version,
        createdBy: parentId,
        createdAt: now,
      });
    } else {
      await removeBan(transaction, { childId, menuItemId, listVersion: version });
    }
  });
}

export const sendBanList: OperatorCall = async ({ database, operatorGateway }, childId) => {
  const banList = await getBanList(database, childId);
  await operatorGateway.sendBans(childId, banList);
  await markBanListSynced(database, childId, banList.version);
  return 'done';
};
