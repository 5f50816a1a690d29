import { formatTypedAmount, parseTypedAmount } from './typedAmount';

it.each([
  ['100,50', 10_050],
  ['100.5', 10_050],
  ['1 000', 100_000],
  ['1\u00a0000', 100_000],
  ['128.14', 12_814],
  ['300 ₽', 30_000],
  ['300 руб.', 30_000],
  ['300,', 30_000],
  ['1,000.50', 100_050],
])('reads "%s" as %i kopecks', (text, kopecks) => {
  expect(parseTypedAmount(text, 'ru')).toEqual({ kopecks });
});

it.each([
  [' ', 'empty'],
  ['100,505', 'precision'],
  ['1e3', 'format'],
  ['-300', 'format'],
  ['1.2.3', 'format'],
])('reports "%s" as %s', (text, errorCode) => {
  expect(parseTypedAmount(text, 'ru')).toEqual({ errorCode });
});

it.each([
  ['1,000', { kopecks: 100_000 }],
  ['15,001 ₽', { kopecks: 1_500_100 }],
  ['100,50', { kopecks: 10_050 }],
  ['0,500', { errorCode: 'precision' }],
  ['1000,500', { errorCode: 'precision' }],
])('reads "%s" in English as %j', (text, expected) => {
  expect(parseTypedAmount(text, 'en')).toEqual(expected);
});

it.each([
  [0, '0'],
  [5, '0.05'],
  [10_050, '100.50'],
  [30_000, '300'],
])('formats %i kopecks as "%s"', (kopecks, expected) => {
  expect(formatTypedAmount(kopecks)).toBe(expected);
});
