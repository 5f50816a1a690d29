import type { Migration } from 'kysely';
import { createTable, IDENTIFIER } from '../ddl.ts';

export const linkRevocationsMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'linkRevocations',
      `childId ${IDENTIFIER} NOT NULL,
       phoneHash BINARY(32) NOT NULL,
       PRIMARY KEY (childId, phoneHash),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
  },
};
