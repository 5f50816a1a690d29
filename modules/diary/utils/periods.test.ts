import { getSchoolYearRange, getWeekRange } from './periods';

it('puts a Sunday at the end of its week', () => {
  expect(getWeekRange('2025-03-09', 0)).toEqual({ from: '2025-03-03', to: '2025-03-09' });
});

it.each([
  ['2025-08-31', '2024-09-01'],
  ['2025-09-01', '2025-09-01'],
])('starts the school year of %s on %s', (today, expected) => {
  expect(getSchoolYearRange(today).from).toBe(expected);
});
