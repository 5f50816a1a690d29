import type { Migration } from 'kysely';
import { createTable, IDENTIFIER, UUID } from '../ddl.ts';

export const moneyMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'topUps',
      `id ${UUID} NOT NULL PRIMARY KEY,
       parentId INT UNSIGNED,
       idempotencyKey VARCHAR(255) COLLATE utf8mb4_bin,
       childId ${IDENTIFIER} NOT NULL,
       accountKind ENUM('wallet', 'transport') NOT NULL,
       amount INT NOT NULL,
       creditedAmount INT,
       status ENUM('created', 'pending', 'succeeded', 'failed') NOT NULL,
       providerRef VARCHAR(255),
       paymentUrl TEXT,
       createdAt DATETIME(3) NOT NULL,
       UNIQUE (parentId, idempotencyKey),
       INDEX (childId, status),
       FOREIGN KEY (parentId) REFERENCES parents (id) ON DELETE SET NULL,
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'menuItems',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       schoolId ${IDENTIFIER} NOT NULL,
       name VARCHAR(255) NOT NULL,
       category VARCHAR(255) NOT NULL,
       price INT NOT NULL,
       active BOOLEAN NOT NULL,
       FOREIGN KEY (schoolId) REFERENCES schools (id)`,
    );
    await createTable(
      database,
      'banLists',
      `childId ${IDENTIFIER} NOT NULL PRIMARY KEY,
       version BIGINT NOT NULL,
       syncedVersion BIGINT NOT NULL DEFAULT 0,
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'foodBans',
      `childId ${IDENTIFIER} NOT NULL,
       menuItemId ${IDENTIFIER} NOT NULL,
       listVersion BIGINT NOT NULL,
       createdBy INT UNSIGNED,
       createdAt DATETIME(3) NOT NULL,
       lastRefusedAt DATETIME(3),
       PRIMARY KEY (childId, menuItemId),
       FOREIGN KEY (childId) REFERENCES banLists (childId),
       FOREIGN KEY (menuItemId) REFERENCES menuItems (id),
       FOREIGN KEY (createdBy) REFERENCES parents (id) ON DELETE SET NULL`,
    );
    await createTable(
      database,
      'operatorOutbox',
      `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
       channel ENUM('payment', 'bans', 'booking') NOT NULL,
       dueAt DATETIME(3) NOT NULL,
       attemptCount INT UNSIGNED NOT NULL DEFAULT 0,
       subjectId ${IDENTIFIER} NOT NULL,
       INDEX due (channel, dueAt)`,
    );
  },
};
