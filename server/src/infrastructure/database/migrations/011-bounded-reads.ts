import { sql, type Migration } from 'kysely';
import { alterTable } from '../alterations.ts';
import { createTable, UUID } from '../ddl.ts';

export const boundedReadsMigration: Migration = {
  async up(database) {
    const indexes = [
      { table: 'notifications', index: 'readState', columns: 'parentId, isRead, childId' },
      { table: 'libraryLoans', index: 'reminders', columns: 'returnedAt, dueAt, childId' },
      { table: 'parents', index: 'deletion', columns: 'deletionRequestedAt' },
      { table: 'sessions', index: 'expiry', columns: 'refreshedAt' },
      { table: 'signInCodes', index: 'expiry', columns: 'sentAt' },
      { table: 'quotas', index: 'expiry', columns: 'expiresAt' },
    ];
    for (const { table, index, columns } of indexes) {
      await alterTable(database, table, { index }, `ADD INDEX ${index} (${columns})`);
    }

    await sql`DELETE operatorOutbox FROM operatorOutbox
      LEFT JOIN (SELECT MAX(id) AS id FROM operatorOutbox GROUP BY channel, subjectId) AS newest USING (id)
      WHERE newest.id IS NULL`.execute(database);
    await alterTable(
      database,
      'operatorOutbox',
      { index: 'subject' },
      'ADD UNIQUE subject (channel, subjectId)',
    );
    await createTable(
      database,
      'clubCatalog',
      `id TINYINT NOT NULL PRIMARY KEY, version ${UUID} NOT NULL`,
    );
  },
};
