import type { MenuItemRecord } from '@balam/contract/foodBans';
import type { TopUp, TopUpRequest } from '@balam/contract/topUps';
import type { Generated } from 'kysely';
import type { BooleanColumn, OutboxColumns } from './columns.ts';

export interface MoneyTables {
  topUps: TopUpRequest & {
    id: string;
    /** Null after the account is deleted. */
    parentId: number | null;
    idempotencyKey: string | null;
    creditedAmount: number | null;
    status: TopUp['status'];
    providerRef: string | null;
    paymentUrl: string | null;
    createdAt: Date;
  };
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
  operatorOutbox: OutboxColumns<'payment' | 'bans' | 'booking'> & {
    /** The id of a top-up, a child or a booking, according to `channel`. */
    subjectId: string;
  };
}
