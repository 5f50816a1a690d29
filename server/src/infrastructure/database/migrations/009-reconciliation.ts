import { sql, type Migration } from 'kysely';
import { alterTable, dropForeignKeys } from '../alterations.ts';
import { createTable, IDENTIFIER } from '../ddl.ts';

export const reconciliationMigration: Migration = {
  async up(database) {
    await alterTable(
      database,
      'children',
      { column: 'openingBalancesAt' },
      'ADD openingBalancesAt DATETIME(3)',
    );
    await alterTable(
      database,
      'cards',
      { column: 'issuedAt' },
      `ADD issuedAt DATETIME(3) NOT NULL DEFAULT '1970-01-01 00:00:00',
       DROP PRIMARY KEY,
       ADD PRIMARY KEY (cardNumber, issuedAt)`,
    );
    await sql`ALTER TABLE transactions
      MODIFY type ENUM('purchase', 'transit', 'topup', 'refund', 'adjustment') NOT NULL,
      MODIFY kind ENUM('cafeteria', 'transport', 'topup', 'adjustment') NOT NULL`.execute(database);
    await alterTable(
      database,
      'accounts',
      { column: 'isLowFareAlerted' },
      'ADD isLowFareAlerted BOOLEAN NOT NULL DEFAULT FALSE',
    );
    await createTable(
      database,
      'refusedPurchases',
      `childId ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       occurredAt DATETIME(3) NOT NULL,
       total INT NOT NULL,
       itemsJson MEDIUMTEXT NOT NULL,
       PRIMARY KEY (childId, date)`,
    );
    await alterTable(
      database,
      'topUps',
      { column: 'isDismissed' },
      `ADD isDismissed BOOLEAN NOT NULL DEFAULT FALSE,
       ADD failureReason ENUM('declined', 'expired'),
       ADD INDEX (status)`,
    );
    await dropForeignKeys(database, 'foodBans', 'menuItems');
    await alterTable(
      database,
      'menuItems',
      { index: 'dish' },
      'DROP PRIMARY KEY, ADD PRIMARY KEY (schoolId, id), ADD INDEX dish (id)',
    );
    await createTable(
      database,
      'removedBans',
      `childId ${IDENTIFIER} NOT NULL,
       menuItemId ${IDENTIFIER} NOT NULL,
       listVersion BIGINT NOT NULL,
       PRIMARY KEY (childId, menuItemId),
       FOREIGN KEY (childId) REFERENCES banLists (childId)`,
    );
  },
};
