import { isDeepStrictEqual } from 'node:util';
import { omit, partition } from 'es-toolkit';
import type { Insertable, Updateable } from 'kysely';
import type { z } from 'zod';
import { upsertRows } from '../database/bulkWrite.ts';
import type { Tables } from '../database/tables/index.ts';
import {
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from './stream.ts';
import { deleteRowsByKey, findKnownIds, selectRowsByKey, type Row } from './upsertQueries.ts';

interface UpsertStreamOptions<FeedRecord, Table extends keyof Tables> {
  name: string;
  recordSchema: z.ZodType<FeedRecord>;
  table: Table;
  keyColumns: (keyof Tables[Table] & string)[];
  /** A column that must hold the `id` of a row in another table. */
  reference?: { column: keyof Tables[Table] & string; table: keyof Tables };
  buildRow: (record: Exclude<FeedRecord, { deleted: true }>) => Insertable<Tables[Table]>;
  /** What a record with `deleted: true` does to its row. Without this, it is rejected. */
  deletion?: 'removeRow' | { setColumns: Updateable<Tables[Table]> };
  /** Runs after the rows are written, when the batch has deleted any. */
  onDeleted?: (records: FeedRecord[], batch: FeedBatch) => Promise<void>;
}

const ABSENT_ROW: Row = { deleted: true };

function isDeletion(row: Row): boolean {
  return row.deleted === true;
}

/** MySQL returns a BOOLEAN as 0 or 1. */
function normalizeValue(value: unknown): unknown {
  return typeof value === 'boolean' ? Number(value) : value;
}

function isAlreadyApplied(row: Row, currentRow: Row): boolean {
  if (isDeletion(row) || isDeletion(currentRow)) return isDeletion(row) && isDeletion(currentRow);
  return Object.keys(row).every((column) =>
    isDeepStrictEqual(normalizeValue(row[column]), normalizeValue(currentRow[column])),
  );
}

/** Creates a stream whose records replace or delete whole rows of one table. */
export function createUpsertStream<FeedRecord extends Row, Table extends keyof Tables>(
  options: UpsertStreamOptions<FeedRecord, Table>,
): FeedStream<FeedRecord> {
  const { name, recordSchema, table, keyColumns, reference, buildRow, deletion, onDeleted } =
    options;

  function serializeKey(row: Row): string {
    return JSON.stringify(keyColumns.map((column) => row[column]));
  }

  function convertRecord(record: FeedRecord): Row {
    if (isDeletion(record)) return record;
    return omit(buildRow(record as Exclude<FeedRecord, { deleted: true }>) as Row, ['deleted']);
  }

  function getNextRow(row: Row, currentRow: Row): Row {
    const keepsRow = isDeletion(row) && !isDeletion(currentRow) && typeof deletion === 'object';
    return keepsRow ? { ...currentRow, ...deletion.setColumns } : row;
  }

  async function ingestRecords(records: FeedRecord[], batch: FeedBatch): Promise<RecordOutcome[]> {
    const { transaction } = batch;
    const rows = records.map(convertRecord);
    const knownIds =
      reference &&
      (await findKnownIds(
        transaction,
        reference.table,
        rows.map((row) => row[reference.column]),
      ));
    const storedRows = await selectRowsByKey(transaction, table, keyColumns, rows);
    const storedRowsByKey = new Map(storedRows.map((row) => [serializeKey(row), row]));
    const changedRowsByKey = new Map<string, Row>();

    const outcomes = rows.map((row): RecordOutcome => {
      if (reference && !knownIds?.has(row[reference.column]) && !isDeletion(row)) {
        return rejectUnknownReference(reference.column, String(row[reference.column]));
      }
      const key = serializeKey(row);
      const currentRow = changedRowsByKey.get(key) ?? storedRowsByKey.get(key) ?? ABSENT_ROW;
      const nextRow = getNextRow(row, currentRow);
      if (isAlreadyApplied(nextRow, currentRow)) return 'duplicate';
      changedRowsByKey.set(key, nextRow);
      return 'accepted';
    });

    // Writing in key order keeps concurrent batches from deadlocking.
    const changedRows = [...changedRowsByKey]
      .sort(([left], [right]) => (left < right ? -1 : 1))
      .map(([, row]) => row);
    const [deletions, upserts] = partition(changedRows, isDeletion);
    const columns = Object.keys(upserts[0] ?? {}) as typeof keyColumns;
    await deleteRowsByKey(transaction, table, keyColumns, deletions);
    await upsertRows(transaction, table, upserts as Insertable<Tables[Table]>[], columns);

    const deletedRecords = records.filter(
      (record, index) => isDeletion(record) && outcomes[index] === 'accepted',
    );
    if (deletedRecords.length > 0) await onDeleted?.(deletedRecords, batch);
    return outcomes;
  }

  return { name, recordSchema, acceptsDeletions: deletion !== undefined, ingestRecords };
}
