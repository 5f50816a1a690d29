import type { Migration } from 'kysely';
import { createTable, IDENTIFIER, UUID } from '../ddl.ts';

export const schoolLifeMigration: Migration = {
  async up(database) {
    await createTable(
      database,
      'grades',
      `child_id ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       id ${IDENTIFIER} NOT NULL UNIQUE,
       subject VARCHAR(255) NOT NULL,
       value VARCHAR(8) NOT NULL,
       work_type VARCHAR(255) NOT NULL,
       PRIMARY KEY (child_id, date, id),
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'lessons',
      `child_id ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       \`index\` SMALLINT NOT NULL,
       subject VARCHAR(255) NOT NULL,
       start CHAR(5) NOT NULL,
       end CHAR(5) NOT NULL,
       room VARCHAR(255) NOT NULL,
       PRIMARY KEY (child_id, date, \`index\`),
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'homework',
      `child_id ${IDENTIFIER} NOT NULL,
       date DATE NOT NULL,
       lesson_index SMALLINT NOT NULL,
       subject VARCHAR(255) COLLATE utf8mb4_bin NOT NULL,
       text TEXT NOT NULL,
       PRIMARY KEY (child_id, date, lesson_index, subject),
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'library_loans',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       child_id ${IDENTIFIER} NOT NULL,
       title VARCHAR(255) NOT NULL,
       author VARCHAR(255) NOT NULL,
       issued_at DATE NOT NULL,
       due_at DATE NOT NULL,
       returned_at DATE,
       last_reminder_date DATE,
       INDEX (due_at, returned_at),
       FOREIGN KEY (child_id) REFERENCES children (id)`,
    );
    await createTable(
      database,
      'clubs',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       name VARCHAR(255) NOT NULL,
       category VARCHAR(255) NOT NULL,
       age_min SMALLINT NOT NULL,
       age_max SMALLINT NOT NULL,
       address VARCHAR(255) NOT NULL,
       lat DOUBLE NOT NULL,
       lon DOUBLE NOT NULL,
       description TEXT NOT NULL,
       time_zone VARCHAR(64) NOT NULL,
       INDEX (category)`,
    );
    await createTable(
      database,
      'club_slots',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       club_id ${IDENTIFIER} NOT NULL,
       starts_at DATETIME(3) NOT NULL,
       capacity INT NOT NULL,
       booked INT NOT NULL,
       INDEX (club_id, starts_at),
       FOREIGN KEY (club_id) REFERENCES clubs (id)`,
    );
    await createTable(
      database,
      'bookings',
      `id ${UUID} NOT NULL PRIMARY KEY,
       slot_id ${IDENTIFIER} NOT NULL,
       child_id ${IDENTIFIER} NOT NULL,
       parent_id INT UNSIGNED,
       status ENUM('requested', 'confirmed', 'cancelled', 'rejected') NOT NULL,
       created_at DATETIME(3) NOT NULL,
       FOREIGN KEY (slot_id) REFERENCES club_slots (id),
       FOREIGN KEY (child_id) REFERENCES children (id),
       FOREIGN KEY (parent_id) REFERENCES parents (id) ON DELETE SET NULL`,
    );
    await createTable(
      database,
      'stories',
      `id ${IDENTIFIER} NOT NULL PRIMARY KEY,
       title VARCHAR(255) NOT NULL,
       cover_url TEXT NOT NULL,
       pages_json MEDIUMTEXT NOT NULL,
       published_at DATETIME(3) NOT NULL,
       INDEX (published_at)`,
    );
    await createTable(
      database,
      'story_views',
      `parent_id INT UNSIGNED NOT NULL,
       story_id ${IDENTIFIER} NOT NULL,
       PRIMARY KEY (parent_id, story_id),
       FOREIGN KEY (parent_id) REFERENCES parents (id) ON DELETE CASCADE,
       FOREIGN KEY (story_id) REFERENCES stories (id)`,
    );
  },
};
