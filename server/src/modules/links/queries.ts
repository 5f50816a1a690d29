import type { Selectable, Updateable } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { LinkKey } from '../children/access.ts';

export interface LinkedChildRow
  extends
    Selectable<Tables['parentChildren']>,
    Omit<Tables['children'], 'schoolId' | 'openingBalancesAt'> {
  schoolName: string;
  timeZone: string;
  syncedThrough: Date | null;
  walletBalance: number;
  transportBalance: number;
}

export interface LinkedParentRow extends LinkKey {
  phone: string;
  linkedAt: Date;
}

export function listLinkedChildren(
  database: Database,
  parentId: number,
): Promise<LinkedChildRow[]> {
  return database
    .selectFrom('parentChildren')
    .innerJoin('children', 'children.id', 'parentChildren.childId')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .innerJoin('accounts as wallet', (join) =>
      join.onRef('wallet.childId', '=', 'children.id').on('wallet.kind', '=', 'wallet'),
    )
    .innerJoin('accounts as transport', (join) =>
      join.onRef('transport.childId', '=', 'children.id').on('transport.kind', '=', 'transport'),
    )
    .selectAll('parentChildren')
    .select([
      'children.id',
      'cardNumber',
      'firstName',
      'lastName',
      'birthDate',
      'className',
      'leftAt',
    ])
    .select([
      'schools.name as schoolName',
      'timeZone',
      'syncedThrough',
      'wallet.balance as walletBalance',
      'transport.balance as transportBalance',
    ])
    .where('parentId', '=', parentId)
    .orderBy('linkedAt')
    .orderBy('parentChildren.childId')
    .execute();
}

export function listLinkedParents(
  database: Database,
  childIds: string[],
): Promise<LinkedParentRow[]> {
  return database
    .selectFrom('parentChildren')
    .innerJoin('parents', 'parents.id', 'parentChildren.parentId')
    .select(['childId', 'parentId', 'phone', 'linkedAt'])
    .where(buildInCondition('childId', childIds))
    .orderBy('linkedAt')
    .execute();
}

export async function updateLink(
  database: Database,
  { parentId, childId }: LinkKey,
  changes: Updateable<Tables['parentChildren']>,
): Promise<void> {
  await database
    .updateTable('parentChildren')
    .set(changes)
    .where('childId', '=', childId)
    .where('parentId', '=', parentId)
    .execute();
}

export async function deleteLink(
  database: Database,
  { parentId, childId }: LinkKey,
): Promise<void> {
  await database
    .deleteFrom('parentChildren')
    .where('childId', '=', childId)
    .where('parentId', '=', parentId)
    .execute();
}
