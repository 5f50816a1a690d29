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
       biometric_enabled BOOLEAN NOT NULL DEFAULT FALSE,
       created_at DATETIME(3) NOT NULL,
       deletion_requested_at DATETIME(3)`,
    );
    await createTable(
      database,
      'sign_in_codes',
      `phone_hash BINARY(32) NOT NULL PRIMARY KEY,
       code_hash BINARY(32),
       sent_at DATETIME(3),
       wrong_attempt_count TINYINT UNSIGNED NOT NULL DEFAULT 0,
       locked_until DATETIME(3)`,
    );
    await createTable(
      database,
      'sessions',
      `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       parent_id INT UNSIGNED NOT NULL,
       access_token_hash BINARY(32) NOT NULL UNIQUE,
       generation INT UNSIGNED NOT NULL,
       refreshed_at DATETIME(3) NOT NULL,
       FOREIGN KEY (parent_id) REFERENCES parents (id) ON DELETE CASCADE`,
    );
    await createTable(
      database,
      'refresh_tokens',
      `token_hash BINARY(32) NOT NULL PRIMARY KEY,
       session_id BIGINT UNSIGNED NOT NULL,
       generation INT UNSIGNED NOT NULL,
       is_replaced BOOLEAN NOT NULL DEFAULT FALSE,
       expires_at DATETIME(3) NOT NULL,
       INDEX (session_id, generation),
       INDEX (expires_at),
       FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE`,
    );
    await createTable(
      database,
      'quotas',
      `key_hash BINARY(32) NOT NULL PRIMARY KEY,
       usage_times_json TEXT NOT NULL,
       expires_at DATETIME(3) NOT NULL`,
    );
  },
};
