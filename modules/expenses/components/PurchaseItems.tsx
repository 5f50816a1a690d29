import type { PurchaseItem } from '@balam/contract/transactions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/common/components/ValueRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import { joinDetails } from '@/common/utils/text';

export function PurchaseItems({
  items,
  total,
}: {
  items: PurchaseItem[];
  total: number;
}): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  return (
    <>
      {items.map(({ name, qty, price }, index) => (
        <ValueRow
          key={index}
          label={joinDetails(name, qty > 1 && `${qty} × ${formatMoney(price)}`)}
          value={formatMoney(qty * price)}
        />
      ))}
      <ValueRow isTotal label={t('total')} value={formatMoney(total)} />
    </>
  );
}
