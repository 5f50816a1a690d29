import type { Migration } from 'kysely';
import { createTable, IDENTIFIER, UUID } from '../ddl.ts';

export const moneyMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'top_ups',
      `id ${UUID} NOT NULL PRIMARY KEY,
       parent_id INT UNSIGNED,
       idempotency_key VARCHAR(255) COLLATE utf8mb4_bin,
       child_id ${IDENTIFIER} NOT NULL,
       account_kind ENUM('wallet', 'transport') NOT NULL,
       amount INT NOT NULL,
       credited_amount INT,
       status ENUM('created', 'pending', 'succeeded', 'failed') NOT NULL,
       provider_ref VARCHAR(255),
       payment_url TEXT,
       created_at DATETIME(3) NOT NULL,
       UNIQUE (parent_id, idempotency_key),
       INDEX (child_id, status),
       FOREIGN KEY (parent_id) REFERENCES parents (id) ON DELETE SET NULL,
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'menu_items',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       school_id ${IDENTIFIER} NOT NULL,
       name VARCHAR(255) NOT NULL,
       category VARCHAR(255) NOT NULL,
       price INT NOT NULL,
       active BOOLEAN NOT NULL,
       FOREIGN KEY (school_id) REFERENCES schools (id)`,
    );
    await createTable(
      database,
      'ban_lists',
      `child_id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       version BIGINT NOT NULL,
       synced_version BIGINT NOT NULL DEFAULT 0,
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'food_bans',
      `child_id ${IDENTIFIER} NOT NULL,
       menu_item_id ${IDENTIFIER} NOT NULL,
       list_version BIGINT NOT NULL,
       created_by INT UNSIGNED,
       created_at DATETIME(3) NOT NULL,
       last_refused_at DATETIME(3),
       PRIMARY KEY (child_id, menu_item_id),
       FOREIGN KEY (child_id) REFERENCES ban_lists (child_id),
       FOREIGN KEY (menu_item_id) REFERENCES menu_items (id),
       FOREIGN KEY (created_by) REFERENCES parents (id) ON DELETE SET NULL`,
    );
    await createTable(
      database,
      'operator_outbox',
      `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       channel ENUM('payment', 'bans', 'booking') NOT NULL,
       due_at DATETIME(3) NOT NULL,
       attempt_count INT UNSIGNED NOT NULL DEFAULT 0,
       subject_id ${IDENTIFIER} NOT NULL,
       INDEX due (channel, due_at)`,
    );
  },
};
