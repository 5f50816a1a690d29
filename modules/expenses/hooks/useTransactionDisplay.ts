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

export function useTransactionDisplay({
  type,
  accountKind,
  amount,
}: Transaction): TransactionDisplay {
  const { t } = useTranslation('expenses');
  const { formatSignedMoney } = useFormatters();
  const namesAccount = type === 'topup' || type === 'adjustment';
  return {
    ...getTransactionBadge(type),
    typeName: t([namesAccount ? `types.${type}.${accountKind}` : `types.${type}`, 'types.unknown']),
    amountText: formatSignedMoney(amount),
    amountColor: amount > 0 ? 'success' : 'text',
  };
}
