import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';

export async function findChildren(
  database: Database,
  childIds: string[],
): Promise<Map<string, Tables['children']>> {
  const children = await database
    .selectFrom('children')
    .selectAll()
    .where(buildInCondition('id', childIds))
    .execute();
  return new Map(children.map((child) => [child.id, child]));
}
