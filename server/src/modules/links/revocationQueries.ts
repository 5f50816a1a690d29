import type { Database } from '../../infrastructure/database/connection.ts';
import { hashText } from '../../infrastructure/hash.ts';

interface RevocationKey {
  childId: string;
  phone: string;
}

/**
 * Stores a revocation with the child's current card, and returns whether it is new. A stored one
 * keeps its card, so a resent record does not block the replacement card.
 */
export async function insertRevocation(
  database: Database,
  { childId, phone }: RevocationKey,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('linkRevocations')
    .ignore()
    .values({
      childId,
      phoneHash: hashText(phone),
      cardNumber: database.selectFrom('children').select('cardNumber').where('id', '=', childId),
    })
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Returns whether the revocation was stored. */
export async function deleteRevocation(
  database: Database,
  { childId, phone }: RevocationKey,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('linkRevocations')
    .where('childId', '=', childId)
    .where('phoneHash', '=', hashText(phone))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Whether one of the child's revocations names `phone` or `cardNumber`. */
export async function isLinkBlocked(
  database: Database,
  { childId, phone, cardNumber }: RevocationKey & { cardNumber: string },
): Promise<boolean> {
  const revocation = await database
    .selectFrom('linkRevocations')
    .select('childId')
    .where('childId', '=', childId)
    .where((builder) => builder.or({ phoneHash: hashText(phone), cardNumber }))
    .executeTakeFirst();
  return revocation !== undefined;
}
