import { isDeepStrictEqual } from 'node:util';
import { childRecordSchema, type ChildRecord } from '@balam/contract/children';
import { sortBy } from 'es-toolkit';
import type { Insertable } from 'kysely';
import { insertRows, upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import {
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { buildCardAssignment, checkCardAssignment } from './cardAssignment.ts';
import { lockCardHolders, type CardAssignment } from './cards.ts';
import {
  buildAccountRows,
  checkOpeningBalancesAt,
  findFirstTransactionTimes,
} from './openingBalances.ts';
import { findChildren, findSchoolTimeZones, saveFormerTimeZones } from './queries.ts';

const MUTABLE_COLUMNS = [
  'cardNumber',
  'firstName',
  'lastName',
  'birthDate',
  'schoolId',
  'className',
  'leftAt',
  'openingBalancesAt',
] satisfies (keyof Tables['children'])[];

function buildChildRow(
  { openingBalances, openingBalancesAt, cardIssuedAt, leftAt = null, ...fields }: ChildRecord,
  storedOpeningAt: Date | null,
): Tables['children'] {
  return {
    ...fields,
    leftAt,
    openingBalancesAt: openingBalancesAt ? new Date(openingBalancesAt) : storedOpeningAt,
  };
}

async function ingestChildren(
  records: ChildRecord[],
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome[]> {
  const { lockedChildIds, assignmentsByCard } = await lockCardHolders(
    transaction,
    records.map((record) => record.cardNumber),
    records.map((record) => record.id),
  );
  const children = await findChildren(transaction, [...lockedChildIds]);
  const firstTransactionTimes = await findFirstTransactionTimes(
    transaction,
    records.filter((record) => record.openingBalancesAt).map((record) => record.id),
  );
  const timeZonesBySchool = await findSchoolTimeZones(
    transaction,
    [...records, ...children.values()].map(({ schoolId }) => schoolId),
  );

  const newChildren: Tables['children'][] = [];
  const changedChildren: Tables['children'][] = [];
  const childIdsInNewZone: string[] = [];
  const newAssignments: CardAssignment[] = [];
  const newAccounts: Insertable<Tables['accounts']>[] = [];

  const outcomes = records.map((record): RecordOutcome => {
    const timeZone = timeZonesBySchool.get(record.schoolId);
    if (!timeZone) return rejectUnknownReference('schoolId', record.schoolId);

    const storedChild = children.get(record.id);
    const storedOpeningAt = storedChild?.openingBalancesAt ?? null;
    const assignments = assignmentsByCard.get(record.cardNumber) ?? [];
    const rejection =
      checkCardAssignment(record, assignments, children, now) ??
      checkOpeningBalancesAt(record, storedOpeningAt, firstTransactionTimes.get(record.id), now);
    if (rejection) return rejection;

    const child = buildChildRow(record, storedOpeningAt);
    const assignment = buildCardAssignment(record, assignments, now);
    if (!assignment && isDeepStrictEqual(child, storedChild)) return 'duplicate';

    if (assignment) {
      newAssignments.push(assignment);
      assignmentsByCard.set(child.cardNumber, sortBy([...assignments, assignment], ['issuedAt']));
    }
    children.set(child.id, child);
    if (storedChild) {
      changedChildren.push(child);
      if (timeZone !== timeZonesBySchool.get(storedChild.schoolId)) {
        childIdsInNewZone.push(child.id);
      }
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
  await saveFormerTimeZones(transaction, childIdsInNewZone);
  await upsertRows(transaction, 'children', changedChildren, MUTABLE_COLUMNS);
  await insertRows(transaction, 'cards', newAssignments);
  await insertRows(transaction, 'accounts', newAccounts);
  return outcomes;
}

export const childrenStream: FeedStream<ChildRecord> = {
  name: 'children',
  recordSchema: childRecordSchema,
  ingestRecords: ingestChildren,
};
