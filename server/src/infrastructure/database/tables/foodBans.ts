import type { MenuItemRecord } from '@balam/contract/foodBans';
import type { RefusedPurchaseRecord } from '@balam/contract/transactions';
import type { Generated } from 'kysely';
import type { BooleanColumn } from './columns.ts';

export interface FoodBanTables {
  menuItems: Omit<MenuItemRecord, 'active'> & { active: BooleanColumn };
  banLists: {
    childId: string;
    version: number;
    /** The highest version that the operator has acknowledged. */
    syncedVersion: Generated<number>;
  };
  foodBans: {
    childId: string;
    menuItemId: string;
    /** The first version of the child's list that contains this ban. */
    listVersion: number;
    createdBy: number | null;
    createdAt: Date;
    lastRefusedAt: Date | null;
  };
  /** Removals that the operator has not acknowledged. */
  removedBans: {
    childId: string;
    menuItemId: string;
    /** The first version of the child's list without this ban. */
    listVersion: number;
  };
  refusedItems: {
    childId: string;
    menuItemId: string;
    reason: RefusedPurchaseRecord['reason'];
    occurredAt: Date;
  };
}
