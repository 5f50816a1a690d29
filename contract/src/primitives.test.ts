import { expect, it } from 'vitest';
import { instantSchema } from './primitives.ts';

it.each([
  '2025-03-04T07:58:00+03:00',
  '2025-03-04T07:58+03:00',
  '2025-03-04T07:58:00+0300',
  '2025-03-04T07:58:00+03',
  '2025-03-04 07:58:00+03',
  '2025-03-04T04:58Z',
  '2025-03-04T04:58:00,0000000Z',
  '2025-03-04t04:58:00z',
  '2025-03-04T01:28-0330',
])('reads the instant %s', (text) => {
  expect(new Date(instantSchema.parse(text))).toEqual(new Date('2025-03-04T04:58:00Z'));
});

it.each(['2025-03-04T07:58', '2025-03-04', '2025-02-30T07:58:00Z'])(
  'refuses %s as an instant',
  (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  },
);
