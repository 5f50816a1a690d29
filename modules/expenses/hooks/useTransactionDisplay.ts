import type { Transaction, TransactionType } from '@balam/contract/transactions';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/common/components/Icon';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { ColorRole, Tone } from '@/common/theme';

interface TransactionDisplay {
  icon: IconName;
  tone: Tone;
  typeName: string;
  amountText: string;
  amountColor: ColorRole;
}

const TYPE_BADGES: Record<TransactionType, { icon: IconName; tone: Tone }> = {
  purchase: { icon: 'restaurant', tone: 'primary' },
  transit: { icon: 'bus', tone: 'transport' },
  topup: { icon: 'add', tone: 'success' },
  refund: { icon: 'arrow-undo', tone: 'success' },
};

export function useTransactionDisplay({ type, amount }: Transaction): TransactionDisplay {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  const isCredit = amount > 0;
  return {
    ...TYPE_BADGES[type],
    typeName: t(`types.${type}`),
    amountText: (isCredit ? '+' : '') + formatMoney(amount),
    amountColor: isCredit ? 'success' : 'text',
  };
}
