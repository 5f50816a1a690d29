import { expect, it } from 'vitest';
import { formatRetryAdvice } from './retryAdvice.ts';

it.each([
  [59, 'en', 'Try again in 59 s'],
  [60, 'en', 'Try again in 1 min'],
  [61, 'en', 'Try again in 2 min'],
  [3599, 'en', 'Try again in 1 h'],
  [50_700, 'en', 'Try again in 14 h 5 min'],
  [50_700, 'ru', 'Попробуйте через 14 ч 5 мин'],
  [50_700, 'tt', '14 сәгать 5 минут көтеп, кабатлагыз'],
])('writes %i seconds in %s as "%s"', (seconds, language, expected) => {
  expect(formatRetryAdvice(seconds, language)).toBe(expected);
});
