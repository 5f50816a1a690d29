import type { Migration } from 'kysely';
import { createTable, IDENTIFIER, UUID } from '../ddl.ts';

export const notificationsMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'notifications',
      `parent_id INT UNSIGNED NOT NULL,
       id ${UUID} NOT NULL,
       child_id ${IDENTIFIER} NOT NULL,
       details_json TEXT NOT NULL,
       created_at DATETIME(3) NOT NULL,
       is_read BOOLEAN NOT NULL DEFAULT FALSE,
       PRIMARY KEY (parent_id, id)`,
    );
    await createTable(
      database,
      'push_tokens',
      `session_id BIGINT UNSIGNED NOT NULL PRIMARY KEY,
       parent_id INT UNSIGNED NOT NULL,
       platform ENUM('ios', 'android') NOT NULL,
       token VARCHAR(1024) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
       registered_at DATETIME(3) NOT NULL,
       INDEX (parent_id, platform),
       FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE`,
    );
    await createTable(
      database,
      'push_outbox',
      `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       channel ENUM('ios', 'android') NOT NULL,
       due_at DATETIME(3) NOT NULL,
       attempt_count INT UNSIGNED NOT NULL DEFAULT 0,
       session_id BIGINT UNSIGNED NOT NULL,
       parent_id INT UNSIGNED NOT NULL,
       notification_id ${UUID} NOT NULL,
       INDEX due (channel, due_at)`,
    );
  },
};
