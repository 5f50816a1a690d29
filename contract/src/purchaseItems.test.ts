import { expect, it } from 'vitest';
import { calculateLineTotal, calculateTotalQuantity } from './purchaseItems.ts';

it.each([
  [0.5, 6000, 3000],
  [0.5, 1, 1],
  [0.499, 1, 0],
  [1.005, 100, 101],
  [0.145, 100, 15],
  [99.999, 99_999_500, 9_999_850_001],
])('prices %d at %i as %i', (qty, price, expectedTotal) => {
  expect(calculateLineTotal({ qty, price })).toBe(expectedTotal);
});

it('adds fractional quantities exactly', () => {
  expect(calculateTotalQuantity([{ qty: 0.1 }, { qty: 0.2 }])).toBe(0.3);
});
