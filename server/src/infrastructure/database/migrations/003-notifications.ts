import type { Migration } from 'kysely';
import { createTable, IDENTIFIER, UUID } from '../ddl.ts';

export const notificationsMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'notifications',
      `parentId INT UNSIGNED NOT NULL,
       id ${UUID} NOT NULL,
       childId ${IDENTIFIER} NOT NULL,
       detailsJson TEXT NOT NULL,
       createdAt DATETIME(3) NOT NULL,
       isRead BOOLEAN NOT NULL DEFAULT FALSE,
       PRIMARY KEY (parentId, id)`,
    );
    await createTable(
      database,
      'pushTokens',
      `sessionId BIGINT UNSIGNED NOT NULL PRIMARY KEY,
       parentId INT UNSIGNED NOT NULL,
       platform ENUM('ios', 'android') NOT NULL,
       token VARCHAR(1024) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
       registeredAt DATETIME(3) NOT NULL,
       INDEX (parentId, platform),
       FOREIGN KEY (sessionId) REFERENCES sessions (id) ON DELETE CASCADE`,
    );
    await createTable(
      database,
      'pushOutbox',
      `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       channel ENUM('ios', 'android') NOT NULL,
       dueAt DATETIME(3) NOT NULL,
       attemptCount INT UNSIGNED NOT NULL DEFAULT 0,
       sessionId BIGINT UNSIGNED NOT NULL,
       parentId INT UNSIGNED NOT NULL,
       notificationId ${UUID} NOT NULL,
       INDEX due (channel, dueAt)`,
    );
  },
};
