import type { Migration } from 'kysely';
import { createTable, IDENTIFIER } from '../ddl.ts';

export const childrenMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'schools',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       name VARCHAR(255) NOT NULL,
       timeZone VARCHAR(64) NOT NULL`,
    );
    await createTable(
      database,
      'children',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       cardNumber VARCHAR(19) COLLATE utf8mb4_bin NOT NULL,
       firstName VARCHAR(255) NOT NULL,
       lastName VARCHAR(255) NOT NULL,
       birthDate DATE NOT NULL,
       schoolId ${IDENTIFIER} NOT NULL,
       className VARCHAR(255) NOT NULL,
       FOREIGN KEY (schoolId) REFERENCES schools (id)`,
    );
    await createTable(
      database,
      'cards',
      `cardNumber VARCHAR(19) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
       childId ${IDENTIFIER} NOT NULL,
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'parentChildren',
      `childId ${IDENTIFIER} NOT NULL,
       parentId INT UNSIGNED NOT NULL,
       lowBalanceThreshold INT NOT NULL,
       isLowBalanceAlerted BOOLEAN NOT NULL DEFAULT FALSE,
       notifyEntryExit BOOLEAN NOT NULL DEFAULT TRUE,
       notifySpending BOOLEAN NOT NULL DEFAULT TRUE,
       notifyLowBalance BOOLEAN NOT NULL DEFAULT TRUE,
       notifyLibrary BOOLEAN NOT NULL DEFAULT TRUE,
       linkedAt DATETIME(3) NOT NULL,
       PRIMARY KEY (childId, parentId),
       FOREIGN KEY (childId) REFERENCES children (id),
       FOREIGN KEY (parentId) REFERENCES parents (id)`,
    );
    await createTable(
      database,
      'accounts',
      `childId ${IDENTIFIER} NOT NULL,
       kind ENUM('wallet', 'transport') NOT NULL,
       openingBalance BIGINT NOT NULL,
       balance BIGINT NOT NULL,
       updatedAt DATETIME(3) NOT NULL,
       PRIMARY KEY (childId, kind),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );

    // The history tables are clustered by child and time, so a month is one range scan. They have
    // no foreign key because their writers already hold the child's row lock.
    await createTable(
      database,
      'attendanceEvents',
      `childId ${IDENTIFIER} NOT NULL,
       epochMinute INT NOT NULL,
       direction ENUM('in', 'out') NOT NULL,
       occurredAt DATETIME(3) NOT NULL,
       gate VARCHAR(255) NOT NULL,
       PRIMARY KEY (childId, epochMinute, direction)`,
    );
    await createTable(
      database,
      'transactions',
      `childId ${IDENTIFIER} NOT NULL,
       occurredAt DATETIME(3) NOT NULL,
       id ${IDENTIFIER} NOT NULL UNIQUE,
       contentHash CHAR(32) CHARACTER SET ascii NOT NULL,
       type ENUM('purchase', 'transit', 'topup', 'refund') NOT NULL,
       kind ENUM('cafeteria', 'transport', 'topup') NOT NULL,
       accountKind ENUM('wallet', 'transport') NOT NULL,
       amount INT NOT NULL,
       place VARCHAR(255) NOT NULL,
       itemsJson MEDIUMTEXT NOT NULL,
       PRIMARY KEY (childId, occurredAt, id)`,
    );
    await createTable(
      database,
      'refusedItems',
      `childId ${IDENTIFIER} NOT NULL,
       menuItemId ${IDENTIFIER} NOT NULL,
       reason ENUM('banned', 'insufficientFunds') NOT NULL,
       occurredAt DATETIME(3) NOT NULL,
       PRIMARY KEY (childId, menuItemId, reason, occurredAt)`,
    );
  },
};
