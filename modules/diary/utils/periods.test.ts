import { getSchoolYearRange } from './periods';

it.each([
  ['2025-08-31', '2024-09-01'],
  ['2025-09-01', '2025-09-01'],
])('starts the school year of %s on %s', (today, expected) => {
  expect(getSchoolYearRange(today).from).toBe(expected);
});
