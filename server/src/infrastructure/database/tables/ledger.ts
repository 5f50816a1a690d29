import type { AccountKind } from '@balam/contract/primitives';
import type { TransactionKind, TransactionType } from '@balam/contract/transactions';
import type { BooleanColumnWithDefault } from './columns.ts';

export interface LedgerTables {
  accounts: {
    childId: string;
    kind: AccountKind;
    openingBalance: number;
    balance: number;
    updatedAt: Date;
    /** A ride has left less than two fares, and the account has not been credited since. */
    isLowFareAlerted: BooleanColumnWithDefault;
  };
  transactions: {
    childId: string;
    occurredAt: Date;
    id: string;
    contentHash: string;
    type: TransactionType;
    kind: Exclude<TransactionKind, 'all'> | 'adjustment';
    accountKind: AccountKind;
    /** Signed kopecks. */
    amount: number;
    place: string;
    itemsJson: string;
  };
  /** The last refusal for insufficient funds of each child and local date. */
  refusedPurchases: {
    childId: string;
    date: string;
    occurredAt: Date;
    total: number;
    itemsJson: string;
  };
}
