import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useLanguage } from '@/common/hooks/useLanguage';
import { parseTypedAmount } from '@/common/utils/typedAmount';

/** Returns the schema of a field that turns typed rubles into kopecks within the given bounds. */
export function useAmountSchema(minKopecks: number, maxKopecks: number): z.ZodType<number, string> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const language = useLanguage();

  return z.string().transform((text, context) => {
    const amount = parseTypedAmount(text, language);
    if (amount.errorCode) {
      context.addIssue(t(`amount.${amount.errorCode}`));
      return z.NEVER;
    }
    if (amount.kopecks < minKopecks) {
      context.addIssue(t('amount.tooSmall', { amount: formatMoney(minKopecks) }));
    }
    if (amount.kopecks > maxKopecks) {
      context.addIssue(t('amount.tooLarge', { amount: formatMoney(maxKopecks) }));
    }
    return amount.kopecks;
  });
}
