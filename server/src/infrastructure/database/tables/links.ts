import type { BooleanColumnWithDefault } from './columns.ts';

export interface LinkTables {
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
}
