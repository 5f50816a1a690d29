import type { Migration } from 'kysely';
import { createTable, IDENTIFIER } from '../ddl.ts';

export const childrenMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'schools',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       name VARCHAR(255) NOT NULL,
       time_zone VARCHAR(64) NOT NULL`,
    );
    await createTable(
      database,
      'children',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       card_number VARCHAR(19) COLLATE utf8mb4_bin NOT NULL,
       first_name VARCHAR(255) NOT NULL,
       last_name VARCHAR(255) NOT NULL,
       birth_date DATE NOT NULL,
       school_id ${IDENTIFIER} NOT NULL,
       class_name VARCHAR(255) NOT NULL,
       FOREIGN KEY (school_id) REFERENCES schools (id)`,
    );
    await createTable(
      database,
      'cards',
      `card_number VARCHAR(19) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
       child_id ${IDENTIFIER} NOT NULL,
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'parent_children',
      `child_id ${IDENTIFIER} NOT NULL,
       parent_id INT UNSIGNED NOT NULL,
       low_balance_threshold INT NOT NULL,
       is_low_balance_alerted BOOLEAN NOT NULL DEFAULT FALSE,
       notify_entry_exit BOOLEAN NOT NULL DEFAULT TRUE,
       notify_spending BOOLEAN NOT NULL DEFAULT TRUE,
       notify_low_balance BOOLEAN NOT NULL DEFAULT TRUE,
       notify_library BOOLEAN NOT NULL DEFAULT TRUE,
       linked_at DATETIME(3) NOT NULL,
       PRIMARY KEY (child_id, parent_id),
       FOREIGN KEY (child_id) REFERENCES children (id),
       FOREIGN KEY (parent_id) REFERENCES parents (id)`,
    );
    await createTable(
      database,
      'accounts',
      `child_id ${IDENTIFIER} NOT NULL,
       kind ENUM('wallet', 'transport') NOT NULL,
       opening_balance BIGINT NOT NULL,
       balance BIGINT NOT NULL,
       updated_at DATETIME(3) NOT NULL,
       PRIMARY KEY (child_id, kind),
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );

    // The history tables are clustered by child and time, so a month is one range scan. They have
    // no foreign key because their writers already hold the child's row lock.
    await createTable(
      database,
      'attendance_events',
      `child_id ${IDENTIFIER} NOT NULL,
       epoch_minute INT NOT NULL,
       direction ENUM('in', 'out') NOT NULL,
       occurred_at DATETIME(3) NOT NULL,
       gate VARCHAR(255) NOT NULL,
       PRIMARY KEY (child_id, epoch_minute, direction)`,
    );
    await createTable(
      database,
      'transactions',
      `child_id ${IDENTIFIER} NOT NULL,
       occurred_at DATETIME(3) NOT NULL,
       id ${IDENTIFIER} NOT NULL UNIQUE,
       content_hash CHAR(32) CHARACTER SET ascii NOT NULL,
       type ENUM('purchase', 'transit', 'topup', 'refund') NOT NULL,
       kind ENUM('cafeteria', 'transport', 'topup') NOT NULL,
       account_kind ENUM('wallet', 'transport') NOT NULL,
       amount INT NOT NULL,
       place VARCHAR(255) NOT NULL,
       items_json MEDIUMTEXT NOT NULL,
       PRIMARY KEY (child_id, occurred_at, id)`,
    );
    await createTable(
      database,
      'refused_items',
      `child_id ${IDENTIFIER} NOT NULL,
       menu_item_id ${IDENTIFIER} NOT NULL,
       reason ENUM('banned', 'insufficientFunds') NOT NULL,
       occurred_at DATETIME(3) NOT NULL,
       PRIMARY KEY (child_id, menu_item_id, reason, occurred_at)`,
    );
  },
};
