import type { Club } from '@balam/contract/clubs';
import type { Coordinates } from '@/common/services/deviceServices';
import { MAX_ENTRY_LENGTH } from '@/common/services/responseCache';
import { sortByDistance } from './distance';

/** Leaves room for the other fields of the copy and of its cache row. */
const MAX_ROWS_LENGTH = MAX_ENTRY_LENGTH - 1000;

/** A tuple takes half the characters of an object. */
type ClubRow = [
  id: string,
  name: string,
  category: string,
  ageMin: number,
  ageMax: number,
  address: string,
  lat: number,
  lon: number,
];

/** The catalog without descriptions, which fits one cache row when the full response does not. */
export interface CatalogCopy {
  rows: ClubRow[];
  totalCount: number;
  fetchedAt: number;
}

function buildRow({ id, name, category, ageMin, ageMax, address, lat, lon }: Club): ClubRow {
  return [id, name, category, ageMin, ageMax, address, lat, lon];
}

/** Keeps the order of `clubs`. When not all of them fit, those nearest to `origin` are kept. */
export function packClubs(clubs: Club[], origin: Coordinates | undefined): ClubRow[] {
  const keptClubs = new Set<Club>();
  let rowsLength = 0;
  for (const club of origin ? sortByDistance(clubs, origin) : clubs) {
    rowsLength += `${JSON.stringify(buildRow(club))},`.length;
    if (rowsLength > MAX_ROWS_LENGTH) break;
    keptClubs.add(club);
  }
  return clubs.filter((club) => keptClubs.has(club)).map(buildRow);
}

export function unpackClubs(rows: ClubRow[]): Club[] {
  return rows.map((row) => {
    const [id, name, category, ageMin, ageMax, address, lat, lon] = row;
    return { id, name, category, ageMin, ageMax, address, lat, lon, description: '' };
  });
}
