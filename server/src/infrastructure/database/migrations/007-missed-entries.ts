import type { Migration } from 'kysely';
import { alterTable } from '../alterations.ts';
import { createTable, IDENTIFIER } from '../ddl.ts';

export const missedEntriesMigration: Migration = {
  async up(database) {
    await alterTable(
      database,
      'schools',
      { column: 'syncedThrough' },
      'ADD syncedThrough DATETIME(3)',
    );
    await alterTable(database, 'children', { column: 'leftAt' }, 'ADD leftAt DATE');
    await alterTable(
      database,
      'attendanceEvents',
      { column: 'formerTimeZone' },
      'ADD formerTimeZone VARCHAR(64)',
    );
    await createTable(
      database,
      'attendanceMarks',
      `childId ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       mark ENUM('missed', 'plannedAbsence') NOT NULL,
       PRIMARY KEY (childId, date, mark),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await alterTable(
      database,
      'parentChildren',
      { column: 'notifyMissedEntry' },
      'ADD notifyMissedEntry BOOLEAN NOT NULL DEFAULT TRUE, ADD missedEntryAlertDate DATE',
    );
    await alterTable(
      database,
      'pushOutbox',
      { column: 'orderingKey' },
      `ADD isLeased BOOLEAN NOT NULL DEFAULT FALSE,
       ADD orderingKey ${IDENTIFIER},
       ADD INDEX (orderingKey)`,
    );
    await alterTable(
      database,
      'operatorOutbox',
      { column: 'isLeased' },
      'ADD isLeased BOOLEAN NOT NULL DEFAULT FALSE',
    );
  },
};
