import type { TopUp } from '@balam/contract/topUps';
import { useTranslation } from 'react-i18next';

/** Returns a function that says who started some pending top-ups. Only the creator has `paymentUrl`. */
export function useCreatorDescriber(): (topUps: TopUp[]) => string {
  const { t } = useTranslation('topUps');

  function describeCreator({ paymentUrl, payerMaskedPhone }: TopUp): string {
    if (paymentUrl) return t('creator.you');
    return payerMaskedPhone ?? t('creator.unknown');
  }

  return (topUps) =>
    t('creator.list', { creators: [...new Set(topUps.map(describeCreator))].join(', ') });
}
