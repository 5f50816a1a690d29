import type { AccountKind } from '@balam/contract/primitives';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';

export interface Account {
  childId: string;
  kind: AccountKind;
  openingBalance: number;
  openingBalancesAt: Date | null;
  balance: number;
  isLowFareAlerted: boolean;
}

export function getAccountKey(childId: string, kind: AccountKind): string {
  return `${kind} ${childId}`;
}

/** Maps `getAccountKey` of both accounts of each known child to the account. */
export async function findAccounts(
  database: Database,
  childIds: string[],
): Promise<Map<string, Account>> {
  const rows = await database
    .selectFrom('accounts')
    .innerJoin('children', 'children.id', 'accounts.childId')
    .select(['childId', 'kind', 'balance', 'isLowFareAlerted'])
    .select(['openingBalance', 'openingBalancesAt'])
    .where(buildInCondition('childId', childIds))
    .execute();
  return new Map(
    rows.map((row) => [
      getAccountKey(row.childId, row.kind),
      { ...row, isLowFareAlerted: Boolean(row.isLowFareAlerted) },
    ]),
  );
}

export function saveAccounts(database: Database, accounts: Account[], now: Date): Promise<void> {
  const rows = accounts.map(({ openingBalancesAt, ...columns }) => ({
    updatedAt: now,
    ...columns,
  }));
  return upsertRows(database, 'accounts', rows, ['balance', 'isLowFareAlerted', 'updatedAt']);
}

export async function getBalance(
  database: Database,
  childId: string,
  kind: AccountKind,
): Promise<number> {
  const { balance } = await database
    .selectFrom('accounts')
    .select('balance')
    .where('childId', '=', childId)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return balance;
}
