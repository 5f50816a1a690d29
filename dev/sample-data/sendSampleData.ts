import { getLocalDate } from '@balam/server/infrastructure/schoolTime';
import { range } from 'es-toolkit';
import type { Simulator } from '../operator/simulator.ts';
import { listSchoolDates } from './calendar.ts';
import { SAMPLE_CHILDREN, SAMPLE_SCHOOL } from './children.ts';
import { generateSlots, SAMPLE_CLUBS } from './clubs.ts';
import { generateDiaryDay, generateLoans } from './diary.ts';
import { SAMPLE_MENU } from './menu.ts';
import { generateSchoolWeek } from './schoolDays.ts';
import { generateStories } from './stories.ts';

const HISTORY_WEEK_COUNT = 9;

/** Sends the sample school's history up to now. Records are deterministic, so resent ones are duplicates. */
export async function sendSampleData({
  clock,
  postFeed,
  children,
  publicUrl,
}: Simulator): Promise<void> {
  const now = clock.getNow();
  const today = getLocalDate(now, SAMPLE_SCHOOL.timeZone);
  const weeks = range(-HISTORY_WEEK_COUNT, 2).map((weekOffset) =>
    listSchoolDates(today, weekOffset),
  );
  const activity = SAMPLE_CHILDREN.flatMap((child) =>
    weeks.map((dates) => generateSchoolWeek(child, dates)),
  );
  const diaryDays = SAMPLE_CHILDREN.flatMap(({ id }) =>
    weeks.flat().map((date) => generateDiaryDay(id, date)),
  );

  const recordsByStream = {
    schools: [SAMPLE_SCHOOL],
    children: SAMPLE_CHILDREN,
    'menu-items': SAMPLE_MENU.map((item) => ({
      ...item,
      schoolId: SAMPLE_SCHOOL.id,
      active: true,
    })),
    attendance: activity.flatMap((week) => week.attendance).filter(({ at }) => new Date(at) <= now),
    transactions: activity
      .flatMap((week) => week.transactions)
      .filter(({ occurredAt }) => new Date(occurredAt) <= now),
    lessons: diaryDays.flatMap((day) => day.lessons),
    homework: diaryDays.flatMap((day) => day.homework),
    grades: diaryDays.flatMap((day) => day.grades).filter(({ date }) => date < today),
    'library-loans': generateLoans(SAMPLE_CHILDREN[0].id, today),
    clubs: SAMPLE_CLUBS,
    'club-slots': generateSlots(today),
    stories: generateStories(publicUrl),
  };

  children.push(...SAMPLE_CHILDREN);
  for (const [stream, records] of Object.entries(recordsByStream)) await postFeed(stream, records);
}
