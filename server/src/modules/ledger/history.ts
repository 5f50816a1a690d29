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
import { getTopUpId, isAppTopUp, parseItems } from './entries.ts';
import { findPayers, type Payer } from './payers.ts';
import { findEntry, listEntryPage, type LedgerEntry } from './queries.ts';

const sortKeySchema = z.object({
  occurredAt: instantSchema.transform((instant) => new Date(instant)),
  id: identifierSchema,
});

function listTopUpIds(entries: LedgerEntry[]): string[] {
  return entries.filter(isAppTopUp).map(getTopUpId);
}

function buildTransaction(
  entry: LedgerEntry,
  payers: Map<string, Payer>,
  timeZone: string,
): Transaction {
  const payer = isAppTopUp(entry) ? payers.get(getTopUpId(entry)) : undefined;
  return {
    id: entry.id,
    type: entry.type,
    accountKind: entry.accountKind,
    amount: entry.amount,
    place: entry.place,
    occurredAt: formatInstant(entry.occurredAt, timeZone),
    items: parseItems(entry),
    fee: entry.type === 'topup' ? TOP_UP_FEE_KOPECKS : null,
    payerMaskedPhone: payer?.payerMaskedPhone ?? null,
    isPaidByCurrentParent: payer?.isPaidByCurrentParent ?? false,
  };
}

export async function listTransactions(
  database: Database,
  child: LinkedChild,
  parentId: number,
  { kind, month, cursor }: TransactionFilter,
): Promise<Page<Transaction>> {
  const entries = await listEntryPage(database, child.id, {
    kind: kind === 'all' ? undefined : kind,
    range: month === undefined ? undefined : getMonthRange(month, child.timeZone),
    before: cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema),
  });
  const payers = await findPayers(database, listTopUpIds(entries), parentId);
  return buildPage(
    entries,
    ({ occurredAt, id }) => ({ occurredAt, id }),
    (entry) => buildTransaction(entry, payers, child.timeZone),
  );
}

export async function getTransaction(
  database: Database,
  child: LinkedChild,
  parentId: number,
  transactionId: string,
): Promise<Transaction> {
  const entry = await findEntry(database, child.id, transactionId);
  if (!entry) throw new ApiError(NOT_FOUND);
  const payers = await findPayers(database, listTopUpIds([entry]), parentId);
  return buildTransaction(entry, payers, child.timeZone);
}
