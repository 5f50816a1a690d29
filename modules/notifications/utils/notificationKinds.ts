import type { NotificationType, ReceivedPushData } from '@balam/contract/notifications';
import { getDatePart, getMonthPart } from '@balam/contract/wallClock';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { IconName } from '@/common/components/Icon';
import type { CacheTag } from '@/common/services/api';
import type { MainStackParams } from '@/common/services/navigationTypes';
import type { Tone } from '@/common/theme';
import { getEnumEntry } from '@/common/utils/enums';
import { getTransactionBadge } from '@/common/utils/transactionBadges';

type Navigation = NativeStackNavigationProp<MainStackParams>;

interface NotificationKind {
  icon: IconName;
  tone: Tone;
  /** The data that the notification makes outdated. */
  tag: CacheTag;
  openScreen: (navigation: Navigation, data: ReceivedPushData) => void;
}

function openHome(navigation: Navigation): void {
  navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
}

function openDay(navigation: Navigation, { occurredAt }: ReceivedPushData): void {
  const params = occurredAt
    ? { month: getMonthPart(occurredAt), date: getDatePart(occurredAt) }
    : {};
  navigation.navigate('Tabs', { screen: 'Attendance', params }, { pop: true });
}

function openTransaction(
  navigation: Navigation,
  { childId, transactionId }: ReceivedPushData,
): void {
  if (transactionId) navigation.navigate('TransactionDetail', { childId, transactionId });
  else navigation.navigate('Tabs', { screen: 'Expenses' }, { pop: true });
}

function openTopUp(navigation: Navigation, { childId, accountKind }: ReceivedPushData): void {
  navigation.navigate('TopUp', { childId, accountKind: accountKind ?? 'wallet' });
}

const KINDS: Record<NotificationType, NotificationKind> = {
  entry: { icon: 'log-in-outline', tone: 'success', tag: 'Attendance', openScreen: openDay },
  exit: { icon: 'log-out-outline', tone: 'primary', tag: 'Attendance', openScreen: openDay },
  missedEntry: { icon: 'alert', tone: 'error', tag: 'Attendance', openScreen: openDay },
  spend: { icon: 'card-outline', tone: 'primary', tag: 'Money', openScreen: openTransaction },
  topup: { icon: 'add', tone: 'success', tag: 'Money', openScreen: openTransaction },
  lowBalance: { icon: 'warning', tone: 'warning', tag: 'Money', openScreen: openTopUp },
  libraryDue: {
    icon: 'library-outline',
    tone: 'primary',
    tag: 'Library',
    openScreen: (navigation) => navigation.navigate('Library'),
  },
  parentLinked: {
    icon: 'people-outline',
    tone: 'warning',
    tag: 'Children',
    openScreen: (navigation, { childId }) => navigation.navigate('ChildSettings', { childId }),
  },
};

const FAILED_TOP_UP_KIND: NotificationKind = {
  icon: 'close',
  tone: 'error',
  tag: 'Money',
  openScreen: openTopUp,
};

const UNKNOWN_KIND: NotificationKind = {
  icon: 'notifications-outline',
  tone: 'neutral',
  tag: 'Children',
  openScreen: openHome,
};

export function getNotificationKind({
  type,
  transactionType,
  isFailedTopUp,
}: ReceivedPushData): NotificationKind {
  if (isFailedTopUp) return FAILED_TOP_UP_KIND;

  const kind = getEnumEntry(KINDS, type, UNKNOWN_KIND);
  return transactionType ? { ...kind, ...getTransactionBadge(transactionType) } : kind;
}
