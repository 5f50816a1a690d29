import { z } from 'zod';
import { MAX_AMOUNT_KOPECKS } from './limits.ts';
import type { Language } from './primitives.ts';

export const KOPECKS_PER_RUBLE = 100;

export const signedKopecksSchema = z.int().min(-MAX_AMOUNT_KOPECKS).max(MAX_AMOUNT_KOPECKS);

const NO_BREAK_SPACE = '\u00a0';
export const NUMBER_SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  ru: { group: NO_BREAK_SPACE, decimal: ',' },
  tt: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/**
 * Formats kopecks as rubles, with kopecks only when non-zero. Avoids `Intl.NumberFormat`, whose
 * Tatar data on Hermes depends on the operating system.
 */
export function formatKopecks(amountKopecks: number, language: Language): string {
  const { group, decimal } = NUMBER_SEPARATORS[language];
  const rubles = Math.trunc(Math.abs(amountKopecks) / KOPECKS_PER_RUBLE);
  const kopecks = Math.abs(amountKopecks) % KOPECKS_PER_RUBLE;

  const sign = amountKopecks < 0 ? '−' : '';
  const integerPart = String(rubles).replace(/\B(?=(\d{3})+$)/g, group);
  const fractionPart = kopecks === 0 ? '' : decimal + String(kopecks).padStart(2, '0');
  return `${sign}${integerPart}${fractionPart}${NO_BREAK_SPACE}₽`;
}

/** Formats a change of a balance, with a plus sign for a credit. */
export function formatSignedKopecks(amountKopecks: number, language: Language): string {
  return (amountKopecks > 0 ? '+' : '') + formatKopecks(amountKopecks, language);
}
