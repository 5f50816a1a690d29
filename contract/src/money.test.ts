import { expect, it } from 'vitest';
import { formatKopecks } from './money.ts';

it.each([
  [0, 'ru', '0 ₽'],
  [9500, 'ru', '95 ₽'],
  [173_505, 'ru', '1 735,05 ₽'],
  [-4500, 'tt', '−45 ₽'],
  [-50, 'ru', '−0,50 ₽'],
  [123_456_750, 'en', '1,234,567.50 ₽'],
])('formats %i kopecks in %s as %s', (amount, language, expected) => {
  expect(formatKopecks(amount, language)).toBe(expected.replaceAll(' ', '\u00a0'));
});
