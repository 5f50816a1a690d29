import { getLocalDate } from '@balam/server/schoolTime';
import { range } from 'es-toolkit';
import type { Simulator } from '../operator/simulator.ts';
import { listSchoolDates } from './calendar.ts';
import { SAMPLE_MENU } from './menu.ts';
import { SAMPLE_PUPILS, SAMPLE_SCHOOL } from './pupils.ts';
import { generateSchoolWeek } from './schoolDays.ts';

const HISTORY_WEEK_COUNT = 9;

/** Sends the sample school's history up to now. Records are deterministic, so repeats are duplicates. */
export async function sendSampleData({ clock, postFeed, pupils }: Simulator): Promise<void> {
  const now = clock.getNow();
  const today = getLocalDate(now, SAMPLE_SCHOOL.timeZone);
  const weeks = range(-HISTORY_WEEK_COUNT, 1).map((weekOffset) =>
    listSchoolDates(today, weekOffset),
  );
  const activity = SAMPLE_PUPILS.flatMap((pupil) =>
    weeks.map((dates) => generateSchoolWeek(pupil, dates)),
  );

  pupils.push(...SAMPLE_PUPILS);
  await postFeed('schools', [SAMPLE_SCHOOL]);
  await postFeed('children', SAMPLE_PUPILS);
  await postFeed(
    'menu-items',
    SAMPLE_MENU.map((item) => ({ ...item, schoolId: SAMPLE_SCHOOL.id, active: true })),
  );
  await postFeed(
    'attendance',
    activity.flatMap((week) => week.attendance).filter(({ at }) => new Date(at) <= now),
  );
  await postFeed(
    'transactions',
    activity
      .flatMap((week) => week.transactions)
      .filter(({ occurredAt }) => new Date(occurredAt) <= now),
  );
}
