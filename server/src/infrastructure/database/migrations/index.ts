import type { Migration } from 'kysely';
import { parentsMigration } from './001-parents.ts';
import { childrenMigration } from './002-children.ts';
import { notificationsMigration } from './003-notifications.ts';
import { moneyMigration } from './004-money.ts';
import { linkRevocationsMigration } from './005-link-revocations.ts';
import { schoolLifeMigration } from './006-school-life.ts';
import { missedEntriesMigration } from './007-missed-entries.ts';
import { deletionsMigration } from './008-deletions.ts';
import { reconciliationMigration } from './009-reconciliation.ts';
import { accountsMigration } from './010-accounts.ts';
import { boundedReadsMigration } from './011-bounded-reads.ts';

/** Applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-parents': parentsMigration,
  '002-children': childrenMigration,
  '003-notifications': notificationsMigration,
  '004-money': moneyMigration,
  '005-link-revocations': linkRevocationsMigration,
  '006-school-life': schoolLifeMigration,
  '007-missed-entries': missedEntriesMigration,
  '008-deletions': deletionsMigration,
  '009-reconciliation': reconciliationMigration,
  '010-accounts': accountsMigration,
  '011-bounded-reads': boundedReadsMigration,
};
