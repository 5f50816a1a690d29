import type { Migration } from 'kysely';
import { createTable } from '../ddl.ts';

export const parentsMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'parents',
      `id INT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       phone VARCHAR(20) CHARACTER SET ascii NOT NULL UNIQUE,
       language ENUM('ru', 'tt', 'en') NOT NULL,
       biometricEnabled BOOLEAN NOT NULL DEFAULT FALSE,
       createdAt DATETIME(3) NOT NULL,
       deletionRequestedAt DATETIME(3)`,
    );
    await createTable(
      database,
      'signInCodes',
      `phoneHash BINARY(32) NOT NULL PRIMARY KEY,
       codeHash BINARY(32),
       sentAt DATETIME(3),
       wrongAttemptCount TINYINT UNSIGNED NOT NULL DEFAULT 0,
       lockedUntil DATETIME(3)`,
    );
    await createTable(
      database,
      'sessions',
      `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       parentId INT UNSIGNED NOT NULL,
       accessTokenHash BINARY(32) NOT NULL UNIQUE,
       generation INT UNSIGNED NOT NULL,
       refreshedAt DATETIME(3) NOT NULL,
       FOREIGN KEY (parentId) REFERENCES parents (id) ON DELETE CASCADE`,
    );
    await createTable(
      database,
      'refreshTokens',
      `tokenHash BINARY(32) NOT NULL PRIMARY KEY,
       sessionId BIGINT UNSIGNED NOT NULL,
       generation INT UNSIGNED NOT NULL,
       isReplaced BOOLEAN NOT NULL DEFAULT FALSE,
       expiresAt DATETIME(3) NOT NULL,
       INDEX (sessionId, generation),
       INDEX (expiresAt),
       FOREIGN KEY (sessionId) REFERENCES sessions (id) ON DELETE CASCADE`,
    );
    await createTable(
      database,
      'quotas',
      `keyHash BINARY(32) NOT NULL PRIMARY KEY,
       usageTimesJson TEXT NOT NULL,
       expiresAt DATETIME(3) NOT NULL`,
    );
  },
};
