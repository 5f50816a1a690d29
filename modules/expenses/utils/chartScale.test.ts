import { calculateScaleMaximum } from './chartScale';

it.each([
  [1, 100],
  [12_000, 15_000],
  [26_200, 30_000],
  [100_000, 100_000],
])('scales a largest day of %i kopecks to %i', (maxKopecks, expected) => {
  expect(calculateScaleMaximum(maxKopecks)).toBe(expected);
});
