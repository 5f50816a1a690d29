import type { Selectable } from 'kysely';
import { deleteInBatches } from '../../infrastructure/database/batchedDeletion.ts';
import { lockOrInsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { hashText } from '../../infrastructure/hash.ts';

export type SignInState = Selectable<Tables['signInCodes']>;

/** Locks the phone's row, creating it if needed, so that parallel requests run one at a time. */
export async function lockSignInState(
  transaction: DatabaseTransaction,
  phone: string,
): Promise<SignInState> {
  const phoneHash = hashText(phone);
  await lockOrInsertRows(transaction, 'signInCodes', 'phoneHash', [{ phoneHash }]);
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .executeTakeFirstOrThrow();
}

export async function updateSignInState(
  transaction: DatabaseTransaction,
  phone: string,
  changes: Partial<SignInState>,
): Promise<void> {
  await transaction
    .updateTable('signInCodes')
    .set(changes)
    .where('phoneHash', '=', hashText(phone))
    .execute();
}

export function deleteSignInStatesBefore(database: Database, sentAt: Date): Promise<void> {
  return deleteInBatches(
    database
      .deleteFrom('signInCodes')
      .where((builder) => builder('sentAt', 'is', null).or('sentAt', '<', sentAt))
      .orderBy('sentAt'),
  );
}
