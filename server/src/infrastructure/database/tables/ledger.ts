import type { AccountKind } from '@balam/contract/primitives';
import type { TransactionKind, TransactionType } from '@balam/contract/transactions';

export interface LedgerTables {
  accounts: {
    childId: string;
    kind: AccountKind;
    openingBalance: number;
    balance: number;
    updatedAt: Date;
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
}
