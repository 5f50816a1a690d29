import { parseBirthDate } from './birthDate';

it.each([
  '04.03.2015',
  '4.3.2015',
  '04032015',
  '2015-03-04',
  '04/03/15',
  '4,3,2015',
  ' 04.03.2015 г.',
])('reads "%s" as 4 March 2015', (text) => {
  expect(parseBirthDate(text)).toBe('2015-03-04');
});

it.each(['', '31.02.2015', '04.13.2015', '04.03', '4032015', '04.03.201'])(
  'refuses "%s"',
  (text) => {
    expect(parseBirthDate(text)).toBeNull();
  },
);
