import type { Insertable, Selectable, Updateable } from 'kysely';
import { deleteInBatches } from '../../infrastructure/database/batchedDeletion.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';

export type ParentRow = Selectable<Tables['parents']>;
export type NewParent = Insertable<Tables['parents']>;

export function getParent(database: Database, parentId: number): Promise<ParentRow> {
  return database
    .selectFrom('parents')
    .selectAll()
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow();
}

export function lockParentByPhone(
  transaction: DatabaseTransaction,
  phone: string,
): Promise<ParentRow | undefined> {
  return transaction
    .selectFrom('parents')
    .selectAll()
    .where('phone', '=', phone)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertParent(database: Database, parent: NewParent): Promise<ParentRow> {
  const { insertId } = await database
    .insertInto('parents')
    .values(parent)
    .executeTakeFirstOrThrow();
  return getParent(database, Number(insertId));
}

export async function updateParent(
  database: Database,
  parentId: number,
  changes: Updateable<Tables['parents']>,
): Promise<void> {
  await database.updateTable('parents').set(changes).where('id', '=', parentId).execute();
}

export async function deleteParent(database: Database, parentId: number): Promise<void> {
  await database.deleteFrom('parents').where('id', '=', parentId).execute();
}

export function deleteFlaggedParents(database: Database): Promise<void> {
  return deleteInBatches(
    database
      .deleteFrom('parents')
      .where('deletionRequestedAt', 'is not', null)
      .orderBy('deletionRequestedAt'),
  );
}
