import type { Direction } from '@balam/contract/attendance';
import type { AccountKind } from '@balam/contract/primitives';
import type {
  RefusedPurchaseRecord,
  TransactionKind,
  TransactionType,
} from '@balam/contract/transactions';
import type { BooleanColumnWithDefault } from './columns.ts';

export interface ChildTables {
  schools: {
    id: string;
    name: string;
    timeZone: string;
  };
  children: {
    id: string;
    /** The current card. `cards` also holds the replaced ones. */
    cardNumber: string;
    firstName: string;
    lastName: string;
    birthDate: string;
    schoolId: string;
    className: string;
  };
  cards: {
    cardNumber: string;
    childId: string;
  };
  parentChildren: {
    childId: string;
    parentId: number;
    lowBalanceThreshold: number;
    isLowBalanceAlerted: BooleanColumnWithDefault;
    notifyEntryExit: BooleanColumnWithDefault;
    notifySpending: BooleanColumnWithDefault;
    notifyLowBalance: BooleanColumnWithDefault;
    notifyLibrary: BooleanColumnWithDefault;
    linkedAt: Date;
  };
  linkRevocations: {
    childId: string;
    /** An unkeyed hash, so that a revocation survives the rotation of any secret. */
    phoneHash: Buffer;
  };
  accounts: {
    childId: string;
    kind: AccountKind;
    openingBalance: number;
    balance: number;
    updatedAt: Date;
  };
  attendanceEvents: {
    childId: string;
    epochMinute: number;
    direction: Direction;
    occurredAt: Date;
    gate: string;
  };
  transactions: {
    childId: string;
    occurredAt: Date;
    id: string;
    contentHash: string;
    type: TransactionType;
    kind: Exclude<TransactionKind, 'all'>;
    accountKind: AccountKind;
    /** Signed kopecks. */
    amount: number;
    place: string;
    itemsJson: string;
  };
  refusedItems: {
    childId: string;
    menuItemId: string;
    reason: RefusedPurchaseRecord['reason'];
    occurredAt: Date;
  };
}
