import type { RefusedPurchase } from '@balam/contract/summary';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { useFormatters } from '@/common/hooks/useFormatters';
import { joinDetails } from '@/common/utils/text';
import { useItemsDescriber } from '@/modules/expenses/hooks/useItemsDescriber';

interface RefusalBannerProps {
  refusal: RefusedPurchase;
  onPress: () => void;
}

export function RefusalBanner({ refusal, onPress }: RefusalBannerProps): ReactNode {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormatters();
  const describeItems = useItemsDescriber();
  const { occurredAt, items, total } = refusal;

  return (
    <Banner
      icon="warning"
      tone="error"
      text={t('refusedPurchase')}
      detail={joinDetails(
        getTimePart(occurredAt),
        `${describeItems(items)}, ${formatMoney(total)}`,
      )}
      onPress={onPress}
    />
  );
}
