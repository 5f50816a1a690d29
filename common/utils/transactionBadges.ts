import type { TransactionType } from '@balam/contract/transactions';
import type { IconName } from '@/common/components/Icon';
import type { Tone } from '@/common/theme';
import { getEnumEntry } from './enums';

interface Badge {
  icon: IconName;
  tone: Tone;
}

const TYPE_BADGES: Record<TransactionType, Badge> = {
  purchase: { icon: 'restaurant', tone: 'primary' },
  transit: { icon: 'bus', tone: 'transport' },
  topup: { icon: 'add', tone: 'success' },
  refund: { icon: 'arrow-undo', tone: 'success' },
  adjustment: { icon: 'swap-vertical', tone: 'neutral' },
};

export function getTransactionBadge(type: string): Badge {
  return getEnumEntry(TYPE_BADGES, type, { icon: 'card-outline', tone: 'neutral' });
}
