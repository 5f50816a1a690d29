import { PAGE_SIZE } from '@balam/contract/limits';
import type { Page } from '@balam/contract/route';
import type { z } from 'zod';
import { ValidationError } from './errors.ts';

/** A page query reads one extra row to learn whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Returns the sort key that `buildPage` encoded in `cursor`. */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError([
      { field: 'cursor', requirement: 'must be the nextCursor of a previous page', value: cursor },
    ]);
  }
}

export function buildPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => unknown,
  buildItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(buildItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
