import { ATTENDANCE_ACTIONS } from './attendanceActions.ts';
import type { ChildAction } from './childAction.ts';
import { RECONCILIATION_ACTIONS } from './reconciliationActions.ts';
import { ROSTER_ACTIONS } from './rosterActions.ts';
import { SPENDING_ACTIONS } from './spendingActions.ts';

/** Each group is a row of buttons, keyed by the value that the button submits. */
export const ACTION_GROUPS: Record<string, ChildAction>[] = [
  ATTENDANCE_ACTIONS,
  SPENDING_ACTIONS,
  RECONCILIATION_ACTIONS,
  ROSTER_ACTIONS,
];
