import { getDisplayName } from '@balam/contract/childNames';
import { groupIntoMap } from '@balam/contract/grouping';
import { VISIBLE_DIGIT_COUNT } from '@balam/contract/limits';
import { sql } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { LinkKey } from '../children/access.ts';

/** Adds the name that each row's parent sees for the child, and omits a row whose link is gone. */
export async function addChildNames<Row extends LinkKey>(
  database: Database,
  rows: Row[],
): Promise<(Row & { childName: string })[]> {
  const parentIds = rows.map(({ parentId }) => parentId);
  const children = await database
    .selectFrom('parentChildren')
    .innerJoin('children', 'children.id', 'parentChildren.childId')
    .select(['parentId', 'id', 'firstName', 'lastName', 'className'])
    .select(sql<string>`RIGHT(cardNumber, ${VISIBLE_DIGIT_COUNT})`.as('cardLastDigits'))
    .where(buildInCondition('parentId', parentIds))
    .execute();
  const childrenByParent = groupIntoMap(children, ({ parentId }) => parentId);

  return rows.flatMap((row) => {
    const family = childrenByParent.get(row.parentId) ?? [];
    const child = family.find(({ id }) => id === row.childId);
    return child ? [{ childName: getDisplayName(child, family), ...row }] : [];
  });
}
