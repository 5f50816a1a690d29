import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import type { Tables } from './tables/index.ts';

export const DELETION_BATCH_SIZE = 1000;

/**
 * Repeats `query` with a limit until no row matches, so that no statement holds its locks for long.
 * Order `query` by its indexed filter column, so that a batch reads only the rows that it deletes.
 */
export async function deleteInBatches<Table extends keyof Tables>(
  query: DeleteQueryBuilder<Tables, Table, DeleteResult>,
): Promise<void> {
  let result: DeleteResult;
  do {
    result = await query.limit(DELETION_BATCH_SIZE).executeTakeFirstOrThrow();
  } while (result.numDeletedRows >= DELETION_BATCH_SIZE);
}
