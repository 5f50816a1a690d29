import { sql, type RawBuilder } from 'kysely';

/** Matches the rows whose `keyColumns` equal those of any of `rows`, which must not be empty. */
export function buildKeyCondition<Row>(
  keyColumns: (keyof Row & string)[],
  rows: Row[],
): RawBuilder<boolean> {
  // mysql2 expands a nested array into a list of escaped tuples.
  const keys = rows.map((row) => keyColumns.map((column) => row[column]));
  return sql`(${sql.join(keyColumns.map((column) => sql.ref(column)))}) IN (${keys})`;
}
