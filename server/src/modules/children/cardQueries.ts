import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';

/** Maps each known card number, current or replaced, to its child's id. An owner never changes. */
export async function findCardOwners(
  database: Database,
  cardNumbers: string[],
): Promise<Map<string, string>> {
  const cards = await database
    .selectFrom('cards')
    .selectAll()
    .where(buildInCondition('cardNumber', cardNumbers))
    .execute();
  return new Map(cards.map((card) => [card.cardNumber, card.childId]));
}
