import type { Migration } from 'kysely';
import { createTable, IDENTIFIER, UUID } from '../ddl.ts';

export const schoolLifeMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'grades',
      `childId ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       id ${IDENTIFIER} NOT NULL UNIQUE,
       subject VARCHAR(255) NOT NULL,
       value VARCHAR(8) NOT NULL,
       workType VARCHAR(255) NOT NULL,
       PRIMARY KEY (childId, date, id),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'lessons',
      `childId ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       \`index\` SMALLINT NOT NULL,
       subject VARCHAR(255) NOT NULL,
       start CHAR(5) NOT NULL,
       end CHAR(5) NOT NULL,
       room VARCHAR(255) NOT NULL,
       PRIMARY KEY (childId, date, \`index\`),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'homework',
      `childId ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       lessonIndex SMALLINT NOT NULL,
       subject VARCHAR(255) COLLATE utf8mb4_bin NOT NULL,
       text TEXT NOT NULL,
       PRIMARY KEY (childId, date, lessonIndex, subject),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'libraryLoans',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       childId ${IDENTIFIER} NOT NULL,
       title VARCHAR(255) NOT NULL,
       author VARCHAR(255) NOT NULL,
       issuedAt DATE NOT NULL,
       dueAt DATE NOT NULL,
       returnedAt DATE,
       lastReminderDate DATE,
       INDEX (dueAt, returnedAt),
       FOREIGN KEY (childId) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'clubs',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       name VARCHAR(255) NOT NULL,
       category VARCHAR(255) NOT NULL,
       ageMin SMALLINT NOT NULL,
       ageMax SMALLINT NOT NULL,
       address VARCHAR(255) NOT NULL,
       lat DOUBLE NOT NULL,
       lon DOUBLE NOT NULL,
       description TEXT NOT NULL,
       timeZone VARCHAR(64) NOT NULL,
       INDEX (category)`,
    );
    await createTable(
      database,
      'clubSlots',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       clubId ${IDENTIFIER} NOT NULL,
       startsAt DATETIME(3) NOT NULL,
       capacity INT NOT NULL,
       booked INT NOT NULL,
       INDEX (clubId, startsAt),
       FOREIGN KEY (clubId) REFERENCES clubs (id)`,
    );
    await createTable(
      database,
      'bookings',
      `id ${UUID} NOT NULL PRIMARY KEY,
       slotId ${IDENTIFIER} NOT NULL,
       childId ${IDENTIFIER} NOT NULL,
       parentId INT UNSIGNED,
       status ENUM('requested', 'confirmed', 'cancelled', 'rejected') NOT NULL,
       createdAt DATETIME(3) NOT NULL,
       FOREIGN KEY (slotId) REFERENCES clubSlots (id),
       FOREIGN KEY (childId) REFERENCES children (id),
       FOREIGN KEY (parentId) REFERENCES parents (id) ON DELETE SET NULL`,
    );
    await createTable(
      database,
      'stories',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       title VARCHAR(255) NOT NULL,
       coverUrl TEXT NOT NULL,
       pagesJson MEDIUMTEXT NOT NULL,
       publishedAt DATETIME(3) NOT NULL,
       INDEX (publishedAt)`,
    );
    await createTable(
      database,
      'storyViews',
      `parentId INT UNSIGNED NOT NULL,
       storyId ${IDENTIFIER} NOT NULL,
       PRIMARY KEY (parentId, storyId),
       FOREIGN KEY (parentId) REFERENCES parents (id) ON DELETE CASCADE,
       FOREIGN KEY (storyId) REFERENCES stories (id)`,
    );
  },
};
