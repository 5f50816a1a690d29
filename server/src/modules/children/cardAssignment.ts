import type { ChildRecord } from '@balam/contract/children';
import { addMilliseconds, max } from 'date-fns';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import {
  isTooFarInFuture,
  rejectConflict,
  rejectFutureInstant,
  type Rejection,
} from '../../infrastructure/feed/stream.ts';
import { findCardHolder, type CardAssignment } from './cards.ts';

const EPOCH = new Date(0);

/** Returns why the record's child cannot have its card number, whose `assignments` are given. */
export function checkCardAssignment(
  { id, cardNumber, cardIssuedAt }: ChildRecord,
  assignments: CardAssignment[],
  childrenById: Map<string, Tables['children']>,
  now: Date,
): Rejection | undefined {
  const previous = assignments.findLast(({ childId }) => childId !== id);
  if (!previous) return undefined;

  if (childrenById.get(previous.childId)?.cardNumber === cardNumber) {
    return rejectConflict({
      field: 'cardNumber',
      requirement: "must not be another child's current card",
      value: cardNumber,
    });
  }
  if (!cardIssuedAt) return undefined;
  if (isTooFarInFuture(cardIssuedAt, now)) return rejectFutureInstant('cardIssuedAt', cardIssuedAt);
  if (new Date(cardIssuedAt) <= previous.issuedAt) {
    return rejectConflict({
      field: 'cardIssuedAt',
      requirement: `must be after ${previous.issuedAt.toISOString()}, when another child got the number`,
      value: cardIssuedAt,
    });
  }
  return undefined;
}

/** Returns the assignment that a valid record adds to `assignments`, if it adds one. */
export function buildCardAssignment(
  { id: childId, cardNumber, cardIssuedAt }: ChildRecord,
  assignments: CardAssignment[],
  now: Date,
): CardAssignment | undefined {
  const latest = assignments.at(-1);
  if (!latest) return { cardNumber, childId, issuedAt: EPOCH };

  const issuedAt = cardIssuedAt
    ? new Date(cardIssuedAt)
    : max([now, addMilliseconds(latest.issuedAt, 1)]);
  if (findCardHolder(assignments, issuedAt) === childId) return undefined;
  return { cardNumber, childId, issuedAt };
}
