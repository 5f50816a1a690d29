import type { NotificationType } from '@balam/contract/notifications';
import type { IconName } from '@/common/components/Icon';
import type { CacheTag } from '@/common/services/api';
import type { TabParams } from '@/common/services/navigationTypes';
import type { Tone } from '@/common/theme';

interface NotificationKind {
  icon: IconName;
  tone: Tone;
  /** The data that the notification makes outdated. */
  tag: CacheTag;
  /** What opening the notification shows. */
  target:
    { tab: keyof TabParams } | { screen: 'Library' } | { childScreen: 'TopUp' | 'ChildSettings' };
}

export const NOTIFICATION_KINDS: Record<NotificationType, NotificationKind> = {
  entry: {
    icon: 'log-in-outline',
    tone: 'success',
    tag: 'Attendance',
    target: { tab: 'Attendance' },
  },
  exit: {
    icon: 'log-out-outline',
    tone: 'primary',
    tag: 'Attendance',
    target: { tab: 'Attendance' },
  },
  spend: { icon: 'card-outline', tone: 'transport', tag: 'Money', target: { tab: 'Expenses' } },
  topup: { icon: 'add', tone: 'success', tag: 'Money', target: { tab: 'Expenses' } },
  lowBalance: { icon: 'warning', tone: 'warning', tag: 'Money', target: { childScreen: 'TopUp' } },
  libraryDue: {
    icon: 'library-outline',
    tone: 'primary',
    tag: 'Library',
    target: { screen: 'Library' },
  },
  parentLinked: {
    icon: 'people-outline',
    tone: 'warning',
    tag: 'Children',
    target: { childScreen: 'ChildSettings' },
  },
};
