import type { NotificationType } from '@balam/contract/notifications';
import {
  eventKind,
  missedEntryKind,
  type EventDetails,
  type MissedEntryDetails,
} from './attendance.ts';
import type { NotificationKind } from './kind.ts';
import { libraryDueKind, type LibraryDueDetails } from './library.ts';
import { parentLinkedKind, type ParentLinkedDetails } from './links.ts';
import { lowBalanceKind, type LowBalanceDetails } from './lowBalance.ts';
import { spendKind, type SpendDetails } from './spend.ts';
import { topUpKind, type TopUpDetails } from './topUp.ts';

interface DetailsByType {
  entry: EventDetails;
  exit: EventDetails;
  missedEntry: MissedEntryDetails;
  spend: SpendDetails;
  topup: TopUpDetails;
  lowBalance: LowBalanceDetails;
  libraryDue: LibraryDueDetails;
  parentLinked: ParentLinkedDetails;
}

export type NotificationDetails = {
  [Type in NotificationType]: DetailsByType[Type] & { type: Type };
}[NotificationType];

const KINDS: { [Type in NotificationType]: NotificationKind<DetailsByType[Type]> } = {
  entry: eventKind,
  exit: eventKind,
  missedEntry: missedEntryKind,
  spend: spendKind,
  topup: topUpKind,
  lowBalance: lowBalanceKind,
  libraryDue: libraryDueKind,
  parentLinked: parentLinkedKind,
};

export function getNotificationKind<Type extends NotificationType>(
  type: Type,
): NotificationKind<DetailsByType[Type]> {
  return KINDS[type];
}
