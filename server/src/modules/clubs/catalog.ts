import type { Club, ClubFilter } from '@balam/contract/clubs';
import { filterClubs } from '@balam/contract/clubSearch';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../infrastructure/database/connection.ts';
import { findCatalogVersion, listClubs } from './clubQueries.ts';

type SerializedClub = Club & { json: Buffer };

interface Snapshot {
  clubs: SerializedClub[];
  bodiesByFilter: LRUCache<string, Buffer>;
}

const MAX_CACHED_BODY_COUNT = 200;
const MAX_CACHED_BODY_BYTES = 32 * 1024 * 1024;
const BODY_START = Buffer.from('{"items":[');
const ITEM_SEPARATOR = Buffer.from(',');
const BODY_END = Buffer.from(']}');

function buildListBody(clubs: SerializedClub[]): Buffer {
  const items = clubs.flatMap(({ json }) => [ITEM_SEPARATOR, json]).slice(1);
  return Buffer.concat([BODY_START, ...items, BODY_END]);
}

async function loadSnapshot(database: Database): Promise<Snapshot> {
  const rows = await listClubs(database);
  const clubs = rows.map((club) => ({ ...club, json: Buffer.from(JSON.stringify(club)) }));
  const bodiesByFilter = new LRUCache<string, Buffer>({
    max: MAX_CACHED_BODY_COUNT,
    maxSize: MAX_CACHED_BODY_BYTES,
    sizeCalculation: (body) => body.length,
  });
  return { clubs, bodiesByFilter };
}

/**
 * Holds the clubs in memory as JSON, because reading and serialising thousands of rows for each
 * request would block the event loop. Each request checks the stored version, so a change shows on
 * every instance as soon as it commits.
 */
export class ClubCatalog {
  private cache?: { version: string | null; snapshot: Promise<Snapshot> };

  constructor(private readonly database: Database) {}

  /** Returns the JSON list of the clubs that match `filter`, in name order. */
  async getListBody(filter: ClubFilter): Promise<Buffer> {
    const { clubs, bodiesByFilter } = await this.getSnapshot();
    const filterKey = JSON.stringify(filter);
    const body = bodiesByFilter.get(filterKey) ?? buildListBody(filterClubs(clubs, filter));
    bodiesByFilter.set(filterKey, body);
    return body;
  }

  private async getSnapshot(): Promise<Snapshot> {
    // The version is read first, so a snapshot is never older than the version that it is cached under.
    const version = await findCatalogVersion(this.database);
    if (this.cache?.version !== version) {
      this.cache = { version, snapshot: loadSnapshot(this.database) };
    }
    try {
      return await this.cache.snapshot;
    } catch (error) {
      this.cache = undefined;
      throw error;
    }
  }
}
