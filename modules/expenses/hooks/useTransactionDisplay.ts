import type { Transaction } from '@balam/contract/transactions';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/common/components/Icon';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { ColorRole, Tone } from '@/common/theme';
import { getTransactionBadge } from '@/common/utils/transactionBadges';

interface TransactionDisplay {
  icon: IconName;
  tone: Tone;
  typeName: string;
  amountText: string;
  amountColor: ColorRole;
}

export function useTransactionDisplay({ type, amount }: Transaction): TransactionDisplay {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  const isCredit = amount > 0;
  return {
    ...getTransactionBadge(type),
    typeName: t([`types.${type}`, 'types.unknown']),
    amountText: (isCredit ? '+' : '') + formatMoney(amount),
    amountColor: isCredit ? 'success' : 'text',
  };
}
