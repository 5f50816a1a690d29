import { expect, it } from 'vitest';
import { formatInstant, getDayRange, getMonthRange, listMonthDates } from './schoolTime.ts';

it.each([
  ['Europe/Moscow', '2025-03-04T07:58:00+03:00'],
  ['Asia/Kolkata', '2025-03-04T10:28:00+05:30'],
  ['America/St_Johns', '2025-03-04T01:28:00-03:30'],
])('formats an instant with the offset of %s', (timeZone, expected) => {
  expect(formatInstant(new Date('2025-03-04T04:58:00Z'), timeZone)).toBe(expected);
});

it('bounds a month by local midnights', () => {
  expect(getMonthRange('2025-03', 'Europe/Moscow')).toEqual({
    start: new Date('2025-02-28T21:00:00Z'),
    end: new Date('2025-03-31T21:00:00Z'),
  });
});

it('gives 23 hours to the day on which daylight saving starts', () => {
  expect(getDayRange('2025-03-30', 'Europe/Berlin')).toEqual({
    start: new Date('2025-03-29T23:00:00Z'),
    end: new Date('2025-03-30T22:00:00Z'),
  });
});

it('lists the leap day', () => {
  expect(listMonthDates('2024-02').at(-1)).toBe('2024-02-29');
});
