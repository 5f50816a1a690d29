import { isDeepStrictEqual } from 'node:util';
import { childRecordSchema, type ChildRecord } from '@balam/contract/children';
import { accountKindSchema } from '@balam/contract/primitives';
import type { Insertable } from 'kysely';
import { insertRows, upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import {
  rejectConflict,
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { findKnownIds } from '../../infrastructure/feed/upsertQueries.ts';
import { findCardOwners } from './cardQueries.ts';
import { lockChildren } from './locking.ts';
import { findChildren, saveFormerTimeZones } from './queries.ts';

const MUTABLE_COLUMNS = [
  'cardNumber',
  'firstName',
  'lastName',
  'birthDate',
  'schoolId',
  'className',
  'leftAt',
] satisfies (keyof Tables['children'])[];

function buildChildRow(
  { openingBalances, leftAt = null, ...fields }: ChildRecord,
  storedChild?: Tables['children'],
): Tables['children'] {
  return { ...fields, leftAt, openingBalancesAt: storedChild?.openingBalancesAt ?? null };
}

function buildAccountRows({ id, openingBalances }: ChildRecord, now: Date): Tables['accounts'][] {
  return accountKindSchema.options.map((kind) => ({
    childId: id,
    kind,
    openingBalance: openingBalances[kind],
    balance: openingBalances[kind],
    updatedAt: now,
  }));
}

async function ingestChildren(
  records: ChildRecord[],
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome[]> {
  const storedIds = await lockChildren(
    transaction,
    records.map((record) => record.id),
  );
  const children = await findChildren(transaction, [...storedIds]);
  const cardOwners = await findCardOwners(
    transaction,
    records.map((record) => record.cardNumber),
  );
  const schoolIds = await findKnownIds(
    transaction,
    'schools',
    records.map((record) => record.schoolId),
  );

  const newChildren: Tables['children'][] = [];
  const changedChildren: Tables['children'][] = [];
  const movedChildIds: string[] = [];
  const newCards: Insertable<Tables['cards']>[] = [];
  const newAccounts: Tables['accounts'][] = [];

  const outcomes = records.map((record): RecordOutcome => {
    const storedChild = children.get(record.id);
    const child = buildChildRow(record, storedChild);
    if (!schoolIds.has(child.schoolId)) return rejectUnknownReference('schoolId', child.schoolId);

    const cardOwnerId = cardOwners.get(child.cardNumber);
    if (cardOwnerId === undefined) {
      cardOwners.set(child.cardNumber, child.id);
      newCards.push({ cardNumber: child.cardNumber, childId: child.id });
    } else if (cardOwnerId !== child.id) {
      return rejectConflict({
        field: 'cardNumber',
        requirement: 'must not belong to another child',
        value: child.cardNumber,
      });
    } else if (storedChild) {
      // A replaced card never becomes current again.
      child.cardNumber = storedChild.cardNumber;
    }
    if (isDeepStrictEqual(child, storedChild)) return 'duplicate';

    children.set(child.id, child);
    if (storedChild) {
      changedChildren.push(child);
      if (child.schoolId !== storedChild.schoolId) movedChildIds.push(child.id);
    } else {
      newChildren.push(child);
      newAccounts.push(...buildAccountRows(record, now));
    }
    return 'accepted';
  });

  // New rows cannot be locked in advance, so they are inserted in key order instead.
  await insertRows(
    transaction,
    'children',
    newChildren.sort((left, right) => (left.id < right.id ? -1 : 1)),
  );
  await saveFormerTimeZones(transaction, movedChildIds);
  await upsertRows(transaction, 'children', changedChildren, MUTABLE_COLUMNS);
  await insertRows(transaction, 'cards', newCards);
  await insertRows(transaction, 'accounts', newAccounts);
  return outcomes;
}

export const childrenStream: FeedStream<ChildRecord> = {
  name: 'children',
  recordSchema: childRecordSchema,
  ingestRecords: ingestChildren,
};
