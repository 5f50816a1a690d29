import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import type { RequestError } from '@/common/services/requestError';
import { getEnumEntry } from '@/common/utils/enums';
import { useCountdown } from '../hooks/useCountdown';

const TEXT_KEYS = {
  PHONE_LOCKED: 'limits.locked',
  RESEND_TOO_SOON: 'limits.resendTooSoon',
  RATE_LIMITED: 'limits.tooManyCodes',
} as const;

/** Names the sign-in limit behind `error` and counts down to its end. */
export function LimitBanner({ error }: { error: RequestError }): ReactNode {
  const { t } = useTranslation('auth');
  const countdown = useCountdown(error.retryAt);
  // The server's message states the wait too, and does not change every second.
  useAnnouncement(error.message);
  if (!countdown) return null;

  const textKey = getEnumEntry(TEXT_KEYS, error.code, TEXT_KEYS.RATE_LIMITED);
  return <Banner icon="time-outline" tone="warning" text={t(textKey, { countdown })} />;
}
