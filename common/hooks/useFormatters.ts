import { formatKopecks, formatSignedKopecks, NUMBER_SEPARATORS } from '@balam/contract/money';
import { getDatePart, getTimePart, shiftDate } from '@balam/contract/wallClock';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DATE_LOCALES, DATE_PATTERNS, type DateStyle } from '@/i18n/dateFormats';
import { useLanguage } from './useLanguage';

interface Formatters {
  formatMoney: (amountKopecks: number) => string;
  /** Formats a change of a balance, with a plus sign for a credit. */
  formatSignedMoney: (amountKopecks: number) => string;
  formatQuantity: (quantity: number) => string;
  /** Formats a number with one decimal. */
  formatDecimal: (value: number) => string;
  /** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month, the same in every time zone. */
  formatDate: (date: string, style: DateStyle) => string;
  /** Formats a response instant on the clock of its own offset. */
  formatDateTime: (instant: string, style: DateStyle) => string;
  /** Returns "Today", "Yesterday" or the date. */
  formatRelativeDate: (date: string, today: string) => string;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const { decimal } = NUMBER_SEPARATORS[language];

  function formatDate(date: string, style: DateStyle): string {
    const text = format(parseISO(date), DATE_PATTERNS[style], { locale: DATE_LOCALES[language] });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatRelativeDate(date: string, today: string): string {
    if (date === today) return t('today');
    if (date === shiftDate(today, -1)) return t('yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'full');
  }

  return {
    formatMoney: (amountKopecks) => formatKopecks(amountKopecks, language),
    formatSignedMoney: (amountKopecks) => formatSignedKopecks(amountKopecks, language),
    formatQuantity: (quantity) => String(quantity).replace('.', decimal),
    formatDate,
    formatDecimal: (value) => value.toFixed(1).replace('.', decimal),
    formatDateTime: (instant, style) =>
      `${formatDate(getDatePart(instant), style)}, ${getTimePart(instant)}`,
    formatRelativeDate,
  };
}
