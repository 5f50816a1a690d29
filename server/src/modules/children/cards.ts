import { groupIntoMap } from '@balam/contract/grouping';
import { sql, type Selectable } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { findLockedChildIds, lockChildren } from './locking.ts';

/** Gives a card number to a child from `issuedAt` until the number's next assignment. */
export type CardAssignment = Selectable<Tables['cards']>;

interface LockedCards {
  lockedChildIds: Set<string>;
  /** The assignments of each known card number, oldest first. */
  assignmentsByCard: Map<string, CardAssignment[]>;
}

async function listAssignments(
  database: Database,
  cardNumbers: string[],
): Promise<CardAssignment[]> {
  const { rows } = await sql<CardAssignment>`
    SELECT * FROM cards FORCE INDEX (PRIMARY)
    WHERE ${buildInCondition('cardNumber', cardNumbers)}
    ORDER BY cardNumber, issuedAt`.execute(database);
  return rows;
}

/**
 * Locks `otherChildIds` and every child who has ever held one of `cardNumbers`. A number is
 * reassigned only under those locks, so the returned assignments hold until the commit.
 */
export async function lockCardHolders(
  transaction: DatabaseTransaction,
  cardNumbers: string[],
  otherChildIds: string[] = [],
): Promise<LockedCards> {
  const holderIds = (await listAssignments(transaction, cardNumbers)).map(({ childId }) => childId);
  const lockedChildIds = await lockChildren(transaction, [...holderIds, ...otherChildIds]);

  // Read again, because a number can be reassigned until the locks are held.
  const assignments = await listAssignments(transaction, cardNumbers);
  if (assignments.some(({ childId }) => !lockedChildIds.has(childId))) {
    return lockCardHolders(transaction, cardNumbers, otherChildIds);
  }
  const assignmentsByCard = groupIntoMap(assignments, ({ cardNumber }) => cardNumber);
  return { lockedChildIds, assignmentsByCard };
}

/** Returns those of `cardNumbers` for which `lockCardHolders` would wait. */
export async function findBlockedCardNumbers(
  database: Database,
  cardNumbers: string[],
): Promise<Set<string>> {
  const assignments = await listAssignments(database, cardNumbers);
  const holderIds = assignments.map(({ childId }) => childId);
  const lockedIds = await findLockedChildIds(database, holderIds);
  return new Set(
    assignments.filter(({ childId }) => lockedIds.has(childId)).map(({ cardNumber }) => cardNumber),
  );
}

/** Returns the id of the child who held a number at `instant`. `assignments` are oldest first. */
export function findCardHolder(assignments: CardAssignment[], instant: Date): string | undefined {
  return assignments.findLast(({ issuedAt }) => issuedAt <= instant)?.childId;
}
