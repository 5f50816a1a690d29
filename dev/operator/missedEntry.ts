import type { ChildRecord } from '@balam/contract/children';
import type { Lesson } from '@balam/contract/diary';
import { getTimePart } from '@balam/contract/wallClock';
import type { Database } from '@balam/server/infrastructure/database/connection';
import { formatInstant, getDayRange, getLocalDate } from '@balam/server/infrastructure/schoolTime';
import { listEventRows } from '@balam/server/modules/attendance/eventQueries';
import { max, subMinutes } from 'date-fns';
import { SAMPLE_SCHOOL } from '../sample-data/children.ts';
import { buildClassmateEntry, generateClassmates } from '../sample-data/classmates.ts';
import { generateDiaryDay } from '../sample-data/diary.ts';
import { resumeSchoolFeed, sendHeartbeat } from './schoolFeed.ts';
import type { Simulator } from './simulator.ts';

const MINUTES_SINCE_ARRIVAL = 16;

/** Starts the first lesson by `startTime` and extends the last one to midnight if it is over. */
function stretchLessons(lessons: Lesson[], startTime: string, currentTime: string): Lesson[] {
  return lessons.map((lesson, index) => ({
    ...lesson,
    start: index === 0 && startTime < lesson.start ? startTime : lesson.start,
    end: index === lessons.length - 1 && lesson.end <= currentTime ? '23:59' : lesson.end,
  }));
}

/** Makes today a day whose lessons are running, with the classmates in and no event of `child`. */
export async function withholdEntry(
  simulator: Simulator,
  database: Database,
  child: ChildRecord,
): Promise<void> {
  const { postFeed, clock } = simulator;
  const { timeZone } = SAMPLE_SCHOOL;
  const now = clock.getNow();
  const today = getLocalDate(now, timeZone);
  const day = getDayRange(today, timeZone);
  const currentTime = getTimePart(formatInstant(now, timeZone));
  const arrivalTime = getTimePart(
    formatInstant(max([day.start, subMinutes(now, MINUTES_SINCE_ARRIVAL)]), timeZone),
  );
  const classmates = generateClassmates(child);

  await resumeSchoolFeed(simulator);
  const events = await listEventRows(database, [child.id], day);
  await postFeed(
    'lessons',
    [child, ...classmates].flatMap(({ id }) =>
      stretchLessons(generateDiaryDay(id, today).lessons, arrivalTime, currentTime),
    ),
  );
  await postFeed('attendance', [
    ...events.map((event) => ({ ...event, at: event.occurredAt, deleted: true })),
    ...classmates.map((classmate) => buildClassmateEntry(classmate, today, arrivalTime)),
  ]);
  // The server alerts once a day, so an earlier demonstration's marks are removed.
  await database
    .deleteFrom('attendanceMarks')
    .where('childId', '=', child.id)
    .where('date', '=', today)
    .execute();
  await sendHeartbeat(simulator);
}
