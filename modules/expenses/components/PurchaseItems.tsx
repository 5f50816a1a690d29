import {
  calculateItemsTotal,
  calculateLineTotal,
  type PurchaseItem,
} from '@balam/contract/purchaseItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/common/components/ValueRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import { joinDetails } from '@/common/utils/text';

interface PurchaseItemsProps {
  items: PurchaseItem[];
  discount: number;
  /** What was debited. */
  total: number;
}

/** The lines of a receipt. What `items` and `discount` leave of `total` gets its own, so they add up. */
export function PurchaseItems({ items, discount, total }: PurchaseItemsProps): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney, formatQuantity } = useFormatters();
  const unlistedAmount = total - calculateItemsTotal(items) + discount;

  return (
    <>
      {items.map((item, index) => (
        <ValueRow
          key={index}
          label={joinDetails(
            item.name,
            item.qty !== 1 && `${formatQuantity(item.qty)}\u00a0×\u00a0${formatMoney(item.price)}`,
          )}
          value={formatMoney(calculateLineTotal(item))}
        />
      ))}
      {unlistedAmount > 0 && <ValueRow label={t('unlisted')} value={formatMoney(unlistedAmount)} />}
      {discount > 0 && <ValueRow label={t('discount')} value={formatMoney(-discount)} />}
      <ValueRow isTotal label={t('total')} value={formatMoney(total)} />
    </>
  );
}
