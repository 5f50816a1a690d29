import { expect, it } from 'vitest';
import { normalizePhone } from './phone.ts';

it.each([
  '8 (912) 345-67-89',
  '9123456789',
  '+7 912 345 67 89',
  '79123456789',
  '\u202a+7 912 345‑67‑89\u202c',
])('normalises %s', (text) => {
  expect(normalizePhone(text)).toBe('+79123456789');
});

it.each(['', '912345', '+7 843 292-00-00', 'phone'])(
  'refuses "%s", which is not a mobile number',
  (text) => {
    expect(normalizePhone(text)).toBeNull();
  },
);
