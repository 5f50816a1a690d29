import type { Migration } from 'kysely';
import { parentsMigration } from './001-parents.ts';
import { childrenMigration } from './002-children.ts';
import { notificationsMigration } from './003-notifications.ts';
import { moneyMigration } from './004-money.ts';
import { linkRevocationsMigration } from './005-link-revocations.ts';
import { schoolLifeMigration } from './006-school-life.ts';

/** Applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-parents': parentsMigration,
  '002-children': childrenMigration,
  '003-notifications': notificationsMigration,
  '004-money': moneyMigration,
  '005-link-revocations': linkRevocationsMigration,
  '006-school-life': schoolLifeMigration,
};
