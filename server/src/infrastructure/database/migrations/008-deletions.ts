import { sql, type Migration } from 'kysely';
import { alterTable, dropForeignKeys } from '../alterations.ts';

export const deletionsMigration: Migration = {
  async up(database) {
    for (const table of ['clubs', 'clubSlots']) {
      await alterTable(
        database,
        table,
        { column: 'isDeleted' },
        'ADD isDeleted BOOLEAN NOT NULL DEFAULT FALSE',
      );
    }
    await dropForeignKeys(database, 'storyViews', 'stories');
    await sql`ALTER TABLE storyViews
      ADD FOREIGN KEY (storyId) REFERENCES stories (id) ON DELETE CASCADE`.execute(database);
  },
};
