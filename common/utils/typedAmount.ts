import { KOPECKS_PER_RUBLE, NUMBER_SEPARATORS } from '@balam/contract/money';
import type { Language } from '@balam/contract/primitives';

type ParsedAmount =
  { kopecks: number; errorCode?: undefined } | { errorCode: 'empty' | 'format' | 'precision' };

const CURRENCY_PATTERN = /^₽|(₽|р|руб[а-я]*|сум|rub)\.?$/i;
const COMMA_GROUPING_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.|$)/;

/** Where a comma is the decimal separator, `1,000` could be one ruble, so it groups only before a point. */
function hasCommaGrouping(number: string, language: Language): boolean {
  const isUnambiguous = NUMBER_SEPARATORS[language].group === ',' || number.includes('.');
  return isUnambiguous && COMMA_GROUPING_PATTERN.test(number);
}

/** Reads rubles as people type them, without floating point. */
export function parseTypedAmount(text: string, language: Language): ParsedAmount {
  let number = text.replace(/\s/g, '').replace(CURRENCY_PATTERN, '');
  if (number === '') return { errorCode: 'empty' };
  if (hasCommaGrouping(number, language)) number = number.replace(/,/g, '');

  const [, rubles, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(number) ?? [];
  if (rubles === undefined) return { errorCode: 'format' };
  if (fraction.length > 2) return { errorCode: 'precision' };
  return { kopecks: Number(rubles) * KOPECKS_PER_RUBLE + Number(fraction.padEnd(2, '0')) };
}

/** Formats a non-negative amount as the text of an input, such as `300` or `100.50`. */
export function formatTypedAmount(kopecks: number): string {
  const digits = String(kopecks).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`.replace(/\.00$/, '');
}
