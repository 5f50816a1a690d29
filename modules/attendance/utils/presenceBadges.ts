import type { IconName } from '@/common/components/Icon';
import type { Tone } from '@/common/theme';
import type { PresenceStatus } from './presence';

export const PRESENCE_BADGES: Record<PresenceStatus, { icon: IconName; tone: Tone }> = {
  atSchool: { icon: 'school', tone: 'success' },
  left: { icon: 'log-out-outline', tone: 'primary' },
  noEntry: { icon: 'school', tone: 'neutral' },
  missed: { icon: 'alert', tone: 'error' },
  atHome: { icon: 'home', tone: 'neutral' },
  delayed: { icon: 'cloud-offline', tone: 'neutral' },
  lastEntry: { icon: 'time-outline', tone: 'neutral' },
  lastExit: { icon: 'time-outline', tone: 'neutral' },
  lastNoEntry: { icon: 'time-outline', tone: 'neutral' },
  unknown: { icon: 'time-outline', tone: 'neutral' },
};
