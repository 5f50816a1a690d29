import { sql, type AnyColumn, type AnyColumnWithTable, type RawBuilder } from 'kysely';
import type { Tables } from './tables/index.ts';

type ColumnName = AnyColumn<Tables, keyof Tables> | AnyColumnWithTable<Tables, keyof Tables>;

/** MySQL rejects `IN ()`, so every list condition is built here, and an empty list matches no row. */
function buildListCondition(
  operand: RawBuilder<unknown>,
  values: readonly unknown[],
): RawBuilder<boolean> {
  // mysql2 expands an array into escaped values, and a nested array into escaped tuples.
  return values.length === 0 ? sql`FALSE` : sql`${operand} IN (${values})`;
}

/** Matches the rows whose `column` equals any of `values`. */
export function buildInCondition(
  column: ColumnName,
  values: readonly unknown[],
): RawBuilder<boolean> {
  return buildListCondition(sql.ref(column), values);
}

/** Matches the rows whose `keyColumns` equal those of any of `rows`. */
export function buildKeyCondition<Row>(
  keyColumns: (keyof Row & string)[],
  rows: Row[],
): RawBuilder<boolean> {
  return buildListCondition(
    sql`(${sql.join(keyColumns.map((column) => sql.ref(column)))})`,
    rows.map((row) => keyColumns.map((column) => row[column])),
  );
}
