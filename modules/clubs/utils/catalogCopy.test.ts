import { MAX_ENTRY_LENGTH } from '@/common/services/responseCache';
import { CLUB } from '@/tests/support/records';
import { packClubs, unpackClubs } from './catalogCopy';

const DISTANT_CLUBS = Array.from({ length: 3000 }, (_, index) => ({
  ...CLUB,
  id: `distant-${index}`,
  name: 'А'.repeat(255),
  lat: 0,
}));

it('restores every field but the description', () => {
  expect(unpackClubs(packClubs([CLUB], undefined))).toEqual([{ ...CLUB, description: '' }]);
});

it('fills at most one cache row', () => {
  const rowsLength = JSON.stringify(packClubs(DISTANT_CLUBS, undefined)).length;

  expect(rowsLength).toBeLessThan(MAX_ENTRY_LENGTH - 500);
  expect(rowsLength).toBeGreaterThan(MAX_ENTRY_LENGTH - 2000);
});

it('keeps the nearest club in its original order when not all fit', () => {
  const clubs = unpackClubs(packClubs([...DISTANT_CLUBS, CLUB], CLUB));

  expect(clubs.at(-1).id).toBe(CLUB.id);
});
