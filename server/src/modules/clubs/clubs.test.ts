import { expect } from 'vitest';
import { CHILD, CLUB, NOW, SLOT } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

it.for([
  [{ search: '', category: '', age: '' }, ['Акварель', 'Ёлка', 'Шахматы']],
  [{ search: 'елка' }, ['Ёлка']],
  [{ search: ' спорт  ШАХ ' }, ['Шахматы']],
  [{ search: '%' }, []],
  [{ search: 'футбол' }, ['Ёлка']],
  [{ category: 'Творчество' }, ['Акварель']],
  [{ category: 'спорт' }, ['Ёлка', 'Шахматы']],
  [{ age: '13' }, ['Ёлка']],
])('filters by %j in name order', async ([filter, expectedNames], { server, parent }) => {
  await server.postFeed('clubs', [
    CLUB,
    {
      ...CLUB,
      id: 'club-2',
      name: 'Ёлка',
      category: 'СПОРТ',
      ageMax: 13,
      description: 'Играем в футбол',
    },
    { ...CLUB, id: 'club-3', name: 'Акварель', category: 'Творчество' },
  ]);

  const { items } = await parent.getBody(`/clubs?${new URLSearchParams(filter)}`);

  expect(items.map((club) => club.name)).toEqual(expectedNames);
});

it("lists only slots that have not started, on the club's clock", async ({ server, parent }) => {
  await server.postFeed('clubs', { ...CLUB, timeZone: 'Europe/Samara' });
  await server.postFeed('club-slots', [SLOT, { ...SLOT, id: 'started', startsAt: NOW }]);

  expect((await parent.getBody(`/clubs/${CLUB.id}`)).slots).toMatchObject([
    { id: SLOT.id, startsAt: '2025-03-06T17:00:00+04:00' },
  ]);
});

it("adds this app's bookings to the places taken elsewhere", async ({ server, parent }) => {
  await server.postFeed('clubs', CLUB);
  await server.postFeed('club-slots', SLOT);

  await parent.post('/bookings', { slotId: SLOT.id, childId: CHILD.id });

  expect((await parent.getBody(`/clubs/${CLUB.id}`)).slots[0].booked).toBe(10);
});
