import { expect, it } from 'vitest';
import { getDisplayName } from './childNames.ts';

const CHILD = {
  id: '1',
  firstName: 'Aliya',
  lastName: 'Safina',
  className: '5B',
  cardLastDigits: '5678',
};

it.each([
  [{ firstName: 'Timur', className: '2A' }, 'Aliya'],
  [{ className: '2A' }, 'Aliya (5B)'],
  [{ lastName: 'Orlova' }, 'Aliya (Safina)'],
  [{ cardLastDigits: '0001' }, 'Aliya (5678)'],
])('beside a sibling with %j is %s', (fields, expectedName) => {
  expect(getDisplayName(CHILD, [CHILD, { ...CHILD, id: '2', ...fields }])).toBe(expectedName);
});
