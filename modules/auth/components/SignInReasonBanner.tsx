import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import type { IconName } from '@/common/components/Icon';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import type { Tone } from '@/common/theme';
import type { SignInReason } from '../services/sessionSlice';

const BADGES: Record<SignInReason, { icon: IconName; tone: Tone }> = {
  sessionEnded: { icon: 'time-outline', tone: 'neutral' },
  accountDeleted: { icon: 'checkmark-circle', tone: 'success' },
  biometricsFailed: { icon: 'finger-print', tone: 'neutral' },
  biometricsUnavailable: { icon: 'finger-print', tone: 'neutral' },
};

export function SignInReasonBanner({ reason }: { reason: SignInReason }): ReactNode {
  const { t } = useTranslation('auth');
  const text = t(`reasons.${reason}`);
  useAnnouncement(text);
  return <Banner {...BADGES[reason]} text={text} />;
}
