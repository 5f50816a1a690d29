import { isDeepStrictEqual } from 'node:util';
import { groupIntoMap } from '@balam/contract/grouping';
import { foldLetterCase } from '@balam/contract/letterCase';
import { omit } from 'es-toolkit';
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
  /**
   * The one of `keyColumns` whose letter case is ignored. The table can hold a key in several
   * spellings, and a record replaces them all.
   */
  caseInsensitiveColumn?: keyof Tables[Table] & string;
  /** A column that must hold the `id` of a row in another table. */
  reference?: { column: keyof Tables[Table] & string; table: keyof Tables };
  buildRow: (record: Exclude<FeedRecord, { deleted: true }>) => Insertable<Tables[Table]>;
  /** What a record with `deleted: true` does to its row. Without this, it is rejected. */
  deletion?: 'removeRow' | { setColumns: Updateable<Tables[Table]> };
  /** Runs after the rows are written, when the batch has deleted any. */
  onDeleted?: (records: FeedRecord[], batch: FeedBatch) => Promise<void>;
  /** Runs last, when the batch has changed any row. */
  onChanged?: (batch: FeedBatch) => Promise<void>;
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
  const { name, recordSchema, table, keyColumns, caseInsensitiveColumn, reference } = options;
  const { buildRow, deletion, onDeleted, onChanged } = options;
  const exactKeyColumns = keyColumns.filter((column) => column !== caseInsensitiveColumn);

  function serializeKey(row: Row): string {
    return JSON.stringify(
      keyColumns.map((column) =>
        column === caseInsensitiveColumn ? foldLetterCase(String(row[column])) : row[column],
      ),
    );
  }

  function convertRecord(record: FeedRecord): Row {
    if (isDeletion(record)) return record;
    return omit(buildRow(record as Exclude<FeedRecord, { deleted: true }>) as Row, ['deleted']);
  }

  function getNextRow(row: Row, currentRow: Row): Row {
    const keepsRow = isDeletion(row) && !isDeletion(currentRow) && typeof deletion === 'object';
    return keepsRow ? { ...currentRow, ...deletion.setColumns } : row;
  }

  async function writeChanges(
    { transaction }: FeedBatch,
    storedRows: Row[],
    changedRowsByKey: Map<string, Row>,
  ): Promise<void> {
    // An upsert does not overwrite a row whose key has another spelling.
    const obsoleteRows = storedRows.filter((storedRow) => {
      const row = changedRowsByKey.get(serializeKey(storedRow)) ?? storedRow;
      return isDeletion(row) || keyColumns.some((column) => row[column] !== storedRow[column]);
    });
    // Writing in key order keeps concurrent batches from deadlocking.
    const upserts = [...changedRowsByKey]
      .sort(([left], [right]) => (left < right ? -1 : 1))
      .map(([, row]) => row)
      .filter((row) => !isDeletion(row));
    const columns = Object.keys(upserts[0] ?? {}) as typeof keyColumns;
    await deleteRowsByKey(transaction, table, keyColumns, obsoleteRows);
    await upsertRows(transaction, table, upserts as Insertable<Tables[Table]>[], columns);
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
    const storedRows = await selectRowsByKey(transaction, table, exactKeyColumns, rows);
    const storedRowsByKey = groupIntoMap(storedRows, serializeKey);
    const changedRowsByKey = new Map<string, Row>();

    const outcomes = rows.map((row): RecordOutcome => {
      if (reference && !knownIds?.has(row[reference.column]) && !isDeletion(row)) {
        return rejectUnknownReference(reference.column, String(row[reference.column]));
      }
      const key = serializeKey(row);
      const changedRow = changedRowsByKey.get(key);
      const [currentRow = ABSENT_ROW, ...otherSpellings] = changedRow
        ? [changedRow]
        : (storedRowsByKey.get(key) ?? []);
      const nextRow = getNextRow(row, currentRow);
      if (otherSpellings.length === 0 && isAlreadyApplied(nextRow, currentRow)) return 'duplicate';
      changedRowsByKey.set(key, nextRow);
      return 'accepted';
    });

    await writeChanges(batch, storedRows, changedRowsByKey);

    const deletedRecords = records.filter(
      (record, index) => isDeletion(record) && outcomes[index] === 'accepted',
    );
    if (deletedRecords.length > 0) await onDeleted?.(deletedRecords, batch);
    if (changedRowsByKey.size > 0) await onChanged?.(batch);
    return outcomes;
  }

  return { name, recordSchema, acceptsDeletions: deletion !== undefined, ingestRecords };
}
