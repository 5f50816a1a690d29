// The server and the app filter with the same rules, so the catalog can also be searched offline.
import type { Club, ClubFilter } from './clubs.ts';
import { foldLetterCase } from './letterCase.ts';

const QUOTATION_MARKS = /["'`«»‹›\u2018-\u201f]/g;
/** Every combining mark but the breve, because й is a letter of its own. */
const DIACRITICS = /[\u0300-\u0305\u0307-\u036f]/g;

interface SearchKeys {
  category: string;
  text: string;
}

const searchKeysByList = new WeakMap<Club[], SearchKeys[]>();

function normalizeText(text: string): string {
  return foldLetterCase(text).normalize('NFD').replace(DIACRITICS, '').normalize();
}

function buildSearchKeys({ name, category, address, description }: Club): SearchKeys {
  const text = [name, category, address, description].join(' ');
  return {
    category: normalizeText(category),
    text: normalizeText(text).replace(QUOTATION_MARKS, ''),
  };
}

function getSearchKeys(clubs: Club[]): SearchKeys[] {
  const keys = searchKeysByList.get(clubs) ?? clubs.map(buildSearchKeys);
  searchKeysByList.set(clubs, keys);
  return keys;
}

/**
 * Every word of `search` must occur in a club's name, category, address or description. Letter
 * case, diacritics and quotation marks are ignored.
 */
export function filterClubs<Item extends Club>(
  clubs: Item[],
  { search = '', category = '', age }: ClubFilter,
): Item[] {
  const words = normalizeText(search).replace(QUOTATION_MARKS, ' ').match(/\S+/g) ?? [];
  const categoryKey = normalizeText(category);
  const keys = words.length > 0 || categoryKey !== '' ? getSearchKeys(clubs) : [];
  return clubs.filter(
    (club, index) =>
      (age === undefined || (club.ageMin <= age && age <= club.ageMax)) &&
      (categoryKey === '' || keys[index]?.category === categoryKey) &&
      words.every((word) => keys[index]?.text.includes(word)),
  );
}

/** Lists each category once, in its first spelling. `key` is its value for `filterClubs`. */
export function listCategories(clubs: Club[]): { key: string; name: string }[] {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(clubs.map((club) => club.category))) {
    const key = normalizeText(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey]
    .map(([key, name]) => ({ key, name }))
    .sort((left, right) => (left.key < right.key ? -1 : 1));
}
