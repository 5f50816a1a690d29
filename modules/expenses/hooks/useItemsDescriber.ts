import type { PurchaseItem } from '@balam/contract/purchaseItems';
import { useTranslation } from 'react-i18next';

/** Returns a function that names the first item and counts the others; no items give empty text. */
export function useItemsDescriber(): (items: PurchaseItem[]) => string {
  const { t } = useTranslation('expenses');
  return ([firstItem, ...otherItems]) => {
    const name = firstItem?.name ?? '';
    return otherItems.length > 0
      ? t('itemAndOthers', { name, otherCount: otherItems.length })
      : name;
  };
}
