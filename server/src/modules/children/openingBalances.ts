import type { ChildRecord } from '@balam/contract/children';
import { accountKindSchema } from '@balam/contract/primitives';
import type { Insertable } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import {
  isTooFarInFuture,
  rejectConflict,
  rejectFutureInstant,
  type Rejection,
} from '../../infrastructure/feed/stream.ts';

/** History is already part of the opening balances, so it changes no balance and notifies no one. */
export function isHistory(occurredAt: Date, openingBalancesAt: Date | null): boolean {
  return openingBalancesAt !== null && occurredAt < openingBalancesAt;
}

export function buildAccountRows(
  { id, openingBalances }: ChildRecord,
  now: Date,
): Insertable<Tables['accounts']>[] {
  return accountKindSchema.options.map((kind) => ({
    childId: id,
    kind,
    openingBalance: openingBalances[kind],
    balance: openingBalances[kind],
    updatedAt: now,
  }));
}

/** Maps each of `childIds` that has transactions to the time of the earliest. */
export async function findFirstTransactionTimes(
  database: Database,
  childIds: string[],
): Promise<Map<string, Date>> {
  const rows = await database
    .selectFrom('transactions')
    .select((builder) => ['childId', builder.fn.min('occurredAt').as('occurredAt')])
    .where(buildInCondition('childId', childIds))
    .groupBy('childId')
    .execute();
  return new Map(rows.map(({ childId, occurredAt }) => [childId, occurredAt]));
}

/** Returns why the record's `openingBalancesAt` cannot be stored. */
export function checkOpeningBalancesAt(
  { openingBalancesAt: value }: ChildRecord,
  storedValue: Date | null,
  firstTransactionAt: Date | undefined,
  now: Date,
): Rejection | undefined {
  const field = 'openingBalancesAt';
  if (!value || Date.parse(value) === storedValue?.getTime()) return undefined;
  if (isTooFarInFuture(value, now)) return rejectFutureInstant(field, value);
  if (storedValue) {
    return rejectConflict({ field, requirement: `must stay ${storedValue.toISOString()}`, value });
  }
  if (firstTransactionAt && isHistory(firstTransactionAt, new Date(value))) {
    const requirement = `must not follow the stored transaction of ${firstTransactionAt.toISOString()}`;
    return rejectConflict({ field, requirement, value });
  }
  return undefined;
}
