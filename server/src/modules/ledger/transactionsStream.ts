import { transactionRecordSchema, type TransactionRecord } from '@balam/contract/transactions';
import type { Database } from '../../infrastructure/database/connection.ts';
import {
  isTooFarInFuture,
  rejectConflict,
  rejectFutureInstant,
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
  type Rejection,
} from '../../infrastructure/feed/stream.ts';
import {
  findBlockedCardNumbers,
  findCardHolder,
  lockCardHolders,
  type CardAssignment,
} from '../children/cards.ts';
import { recordRefusal, type Refusal } from '../food-bans/refusals.ts';
import { buildLedgerEntry } from './entries.ts';
import { appendLedgerEntries } from './ledger.ts';
import { findEntriesById, type LedgerEntry } from './queries.ts';
import { recordInsufficientFunds } from './refusedPurchases.ts';

type ResolvedRecord = { entry: LedgerEntry } | { refusal: Refusal } | { rejection: Rejection };

function resolveRecord(
  record: TransactionRecord,
  assignments: CardAssignment[],
  now: Date,
): ResolvedRecord {
  if (isTooFarInFuture(record.occurredAt, now)) {
    return { rejection: rejectFutureInstant('occurredAt', record.occurredAt) };
  }
  const childId = findCardHolder(assignments, new Date(record.occurredAt));
  if (childId === undefined) {
    return { rejection: rejectUnknownReference('cardNumber', record.cardNumber) };
  }
  if (record.type === 'refusedPurchase') return { refusal: { ...record, childId } };
  return { entry: buildLedgerEntry(record, childId) };
}

function compareWithStoredEntry(entry: LedgerEntry, storedEntry: LedgerEntry): RecordOutcome {
  if (entry.contentHash !== storedEntry.contentHash) {
    return rejectConflict({
      field: 'id',
      requirement: 'must not identify a transaction with other content',
      value: entry.id,
    });
  }
  if (entry.childId !== storedEntry.childId) {
    return rejectConflict({
      field: 'id',
      requirement: "must not identify a transaction of the card's earlier holder",
      value: entry.id,
    });
  }
  if (entry.amount !== storedEntry.amount) {
    return rejectConflict({
      field: 'amount',
      requirement: `must equal the stored purchase's ${Math.abs(storedEntry.amount)}`,
      value: Math.abs(entry.amount),
    });
  }
  if (entry.accountKind !== storedEntry.accountKind) {
    return rejectConflict({
      field: 'accountKind',
      requirement: `must equal the stored purchase's ${storedEntry.accountKind}`,
      value: entry.accountKind,
    });
  }
  return 'duplicate';
}

async function ingestRefusal(
  refusal: Refusal,
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome> {
  const outcome = await recordRefusal(transaction, refusal);
  if (outcome === 'accepted' && refusal.reason === 'insufficientFunds') {
    await recordInsufficientFunds(transaction, refusal, now);
  }
  return outcome;
}

async function ingestTransactions(
  records: TransactionRecord[],
  batch: FeedBatch,
): Promise<RecordOutcome[]> {
  const { transaction, now } = batch;
  const { assignmentsByCard } = await lockCardHolders(
    transaction,
    records.map((record) => record.cardNumber),
  );
  const resolvedRecords = records.map((record) =>
    resolveRecord(record, assignmentsByCard.get(record.cardNumber) ?? [], now),
  );
  const entriesById = await findEntriesById(
    transaction,
    resolvedRecords.filter((resolved) => 'entry' in resolved).map(({ entry }) => entry.id),
  );
  const newEntries: LedgerEntry[] = [];

  function addEntry(entry: LedgerEntry): RecordOutcome {
    const storedEntry = entriesById.get(entry.id);
    if (storedEntry) return compareWithStoredEntry(entry, storedEntry);
    entriesById.set(entry.id, entry);
    newEntries.push(entry);
    return 'accepted';
  }

  const outcomes: RecordOutcome[] = [];
  for (const resolved of resolvedRecords) {
    if ('entry' in resolved) outcomes.push(addEntry(resolved.entry));
    else if ('refusal' in resolved) outcomes.push(await ingestRefusal(resolved.refusal, batch));
    else outcomes.push(resolved.rejection);
  }
  await appendLedgerEntries(transaction, newEntries, now);
  return outcomes;
}

async function findBlockedRecords(
  records: TransactionRecord[],
  database: Database,
): Promise<TransactionRecord[]> {
  const cardNumbers = records.map((record) => record.cardNumber);
  const blockedNumbers = await findBlockedCardNumbers(database, cardNumbers);
  return records.filter(({ cardNumber }) => blockedNumbers.has(cardNumber));
}

export const transactionsStream: FeedStream<TransactionRecord> = {
  name: 'transactions',
  recordSchema: transactionRecordSchema,
  ingestRecords: ingestTransactions,
  findBlockedRecords,
};
