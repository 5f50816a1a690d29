import { KOPECKS_PER_RUBLE } from '@balam/contract/money';

/** Rounds `maxKopecks` up to a multiple of half its power of ten: 262 ₽ to 300 ₽, 120 ₽ to 150 ₽. */
export function calculateScaleMaximum(maxKopecks: number): number {
  const step = Math.max(10 ** Math.floor(Math.log10(maxKopecks)) / 2, KOPECKS_PER_RUBLE);
  return Math.ceil(maxKopecks / step) * step;
}
