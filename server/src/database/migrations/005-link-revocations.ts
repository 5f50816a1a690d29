import type { Migration } from 'kysely';
import { createTable, IDENTIFIER } from '../ddl.ts';

export const linkRevocationsMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'link_revocations',
      `child_id ${IDENTIFIER} NOT NULL,
       phone_hash BINARY(32) NOT NULL,
       PRIMARY KEY (child_id, phone_hash),
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
  },
};
