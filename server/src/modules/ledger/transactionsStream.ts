import { transactionRecordSchema, type TransactionRecord } from '@balam/contract/transactions';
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
import { findCardOwners } from '../children/cardQueries.ts';
import { lockChildren } from '../children/locking.ts';
import { recordRefusal, type Refusal } from '../food-bans/refusals.ts';
import { buildLedgerEntry } from './entries.ts';
import { appendLedgerEntries } from './ledger.ts';
import { findContentHashes, type LedgerEntry } from './queries.ts';

type ResolvedRecord = { entry: LedgerEntry } | { refusal: Refusal } | { rejection: Rejection };

function resolveRecord(
  record: TransactionRecord,
  childId: string | undefined,
  now: Date,
): ResolvedRecord {
  if (isTooFarInFuture(record.occurredAt, now)) {
    return { rejection: rejectFutureInstant('occurredAt', record.occurredAt) };
  }
  if (childId === undefined) {
    return { rejection: rejectUnknownReference('cardNumber', record.cardNumber) };
  }
  if (record.type === 'refusedPurchase') return { refusal: { ...record, childId } };
  return { entry: buildLedgerEntry(record, childId) };
}

async function ingestTransactions(
  records: TransactionRecord[],
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome[]> {
  const cardOwners = await findCardOwners(
    transaction,
    records.map((record) => record.cardNumber),
  );
  const resolvedRecords = records.map((record) =>
    resolveRecord(record, cardOwners.get(record.cardNumber), now),
  );
  const entryIds = resolvedRecords
    .filter((resolved) => 'entry' in resolved)
    .map(({ entry }) => entry.id);

  await lockChildren(transaction, [...cardOwners.values()]);
  const contentHashes = await findContentHashes(transaction, entryIds);
  const newEntries: LedgerEntry[] = [];

  function addEntry(entry: LedgerEntry): RecordOutcome {
    const storedHash = contentHashes.get(entry.id);
    if (storedHash === entry.contentHash) return 'duplicate';
    if (storedHash !== undefined) {
      return rejectConflict({
        field: 'id',
        requirement: 'must not identify a transaction with other content',
        value: entry.id,
      });
    }
    contentHashes.set(entry.id, entry.contentHash);
    newEntries.push(entry);
    return 'accepted';
  }

  const outcomes: RecordOutcome[] = [];
  for (const resolved of resolvedRecords) {
    if ('entry' in resolved) outcomes.push(addEntry(resolved.entry));
    else if ('refusal' in resolved) {
      outcomes.push(await recordRefusal(transaction, resolved.refusal));
    } else outcomes.push(resolved.rejection);
  }
  await appendLedgerEntries(transaction, newEntries, now);
  return outcomes;
}

export const transactionsStream: FeedStream<TransactionRecord> = {
  name: 'transactions',
  recordSchema: transactionRecordSchema,
  ingestRecords: ingestTransactions,
};
