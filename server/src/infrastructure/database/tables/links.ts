import type { ToggleName } from '@balam/contract/children';
import type { BooleanColumnWithDefault } from './columns.ts';

/** The column of `parentChildren` that stores each notification toggle. */
export const TOGGLE_COLUMNS = {
  entryExit: 'notifyEntryExit',
  missedEntry: 'notifyMissedEntry',
  spending: 'notifySpending',
  lowBalance: 'notifyLowBalance',
  library: 'notifyLibrary',
} as const satisfies Record<ToggleName, string>;

type ToggleColumns = Record<(typeof TOGGLE_COLUMNS)[ToggleName], BooleanColumnWithDefault>;

export interface LinkTables {
  parentChildren: ToggleColumns & {
    childId: string;
    parentId: number;
    lowBalanceThreshold: number;
    isLowBalanceAlerted: BooleanColumnWithDefault;
    /** The date of the last missed entry that this parent was alerted to. */
    missedEntryAlertDate: string | null;
    linkedAt: Date;
  };
  linkRevocations: {
    childId: string;
    /** An unkeyed hash, so that a revocation survives the rotation of any secret. */
    phoneHash: Buffer;
    /** The child's card at the time; null in a revocation that blocks only its phone. */
    cardNumber: string | null;
  };
}
