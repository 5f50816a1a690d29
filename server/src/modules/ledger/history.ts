import { TOP_UP_FEE_KOPECKS } from '@balam/contract/limits';
import { identifierSchema, instantSchema } from '@balam/contract/primitives';
import type { Page } from '@balam/contract/route';
import type { Transaction, TransactionFilter } from '@balam/contract/transactions';
import { z } from 'zod';
import type { Database } from '../../infrastructure/database/connection.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { buildPage, decodeCursor } from '../../infrastructure/http/pagination.ts';
import { formatInstant, getMonthRange } from '../../infrastructure/schoolTime.ts';
import type { LinkedChild } from '../children/access.ts';
import { parseItems } from './entries.ts';
import { findEntry, listEntryPage, type LedgerEntry } from './queries.ts';

const sortKeySchema = z.object({
  occurredAt: instantSchema.transform((instant) => new Date(instant)),
  id: identifierSchema,
});

export function buildTransaction(entry: LedgerEntry, timeZone: string): Transaction {
  return {
    id: entry.id,
    type: entry.type,
    accountKind: entry.accountKind,
    amount: entry.amount,
    place: entry.place,
    occurredAt: formatInstant(entry.occurredAt, timeZone),
    items: parseItems(entry),
    fee: entry.type === 'topup' ? TOP_UP_FEE_KOPECKS : null,
  };
}

export async function listTransactions(
  database: Database,
  child: LinkedChild,
  { kind, month, cursor }: TransactionFilter,
): Promise<Page<Transaction>> {
  const entries = await listEntryPage(database, child.id, {
    kind: kind === 'all' ? undefined : kind,
    range: month === undefined ? undefined : getMonthRange(month, child.timeZone),
    before: cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema),
  });
  return buildPage(
    entries,
    ({ occurredAt, id }) => ({ occurredAt, id }),
    (entry) => buildTransaction(entry, child.timeZone),
  );
}

export async function getTransaction(
  database: Database,
  child: LinkedChild,
  transactionId: string,
): Promise<Transaction> {
  const entry = await findEntry(database, child.id, transactionId);
  if (!entry) throw new ApiError(NOT_FOUND);
  return buildTransaction(entry, child.timeZone);
}
