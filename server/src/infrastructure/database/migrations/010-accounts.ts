import { sql, type Migration } from 'kysely';
import { alterTable } from '../alterations.ts';

export const accountsMigration: Migration = {
  async up(database) {
    await alterTable(
      database,
      'linkRevocations',
      { column: 'cardNumber' },
      'ADD cardNumber VARCHAR(19) COLLATE utf8mb4_bin',
    );
    await sql`UPDATE refreshTokens JOIN sessions ON sessions.id = refreshTokens.sessionId
      SET expiresAt = refreshedAt + INTERVAL 365 DAY
      WHERE expiresAt > UTC_TIMESTAMP()`.execute(database);
  },
};
