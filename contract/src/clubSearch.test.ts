import { expect, it } from 'vitest';
import { CLUB } from '../../tests/support/records.ts';
import { filterClubs, listCategories } from './clubSearch.ts';

it.for([
  [{ search: 'футбол' }, { description: 'Мини-футбол в зале' }],
  [{ search: '"Ладья"' }, { name: 'Клуб «Ладья»' }],
  [{ search: 'клуб“ладья”' }, { name: 'Клуб Ладья' }],
  [{ search: 'дартаньян' }, { name: 'Д’Артаньян' }],
  [{ search: '""' }, {}],
  [{ search: 'ёлка cafe' }, { name: 'Елка Café' }],
  [{ search: 'ШҮРӘЛЕ бутлерова спорт' }, { name: 'Шүрәле' }],
  [{ category: 'СПОРТ' }, {}],
  [{ age: 7 }, {}],
  [{ age: 12 }, {}],
])('matches %j with a club that has %j', ([filter, fields]) => {
  expect(filterClubs([{ ...CLUB, ...fields }], filter)).toHaveLength(1);
});

it.for([
  [{ search: 'шахматы футбол' }, {}],
  [{ search: 'бои' }, { name: 'Бой' }],
  [{ search: '.*' }, {}],
  [{ category: 'Спорт' }, { category: 'Спортивные танцы' }],
  [{ age: 0 }, {}],
  [{ age: 13 }, {}],
])('does not match %j with a club that has %j', ([filter, fields]) => {
  expect(filterClubs([{ ...CLUB, ...fields }], filter)).toEqual([]);
});

it('lists each category once, in order, without the empty one', () => {
  const clubs = ['Спорт', '', 'наука', 'СПОРТ'].map((category) => ({ ...CLUB, category }));

  expect(listCategories(clubs).map(({ name }) => name)).toEqual(['наука', 'Спорт']);
});
