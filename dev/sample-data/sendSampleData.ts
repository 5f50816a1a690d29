import type { ChildRecord } from '@balam/contract/children';
import { getLocalDate } from '@balam/server/infrastructure/schoolTime';
import { range } from 'es-toolkit';
import type { Simulator } from '../operator/simulator.ts';
import { buildSchoolInstant, listSchoolDates } from './calendar.ts';
import { SAMPLE_CHILDREN, SAMPLE_SCHOOL } from './children.ts';
import { buildClassmateEntry, generateClassmates } from './classmates.ts';
import { generateSlots, SAMPLE_CLUBS } from './clubs.ts';
import { generateDiaryDay, generateLoans } from './diary.ts';
import { buildMenuRecord, SAMPLE_MENU } from './menu.ts';
import { generateSchoolWeek } from './schoolDays.ts';
import { generateStories } from './stories.ts';

const HISTORY_WEEK_COUNT = 9;

function listSchoolWeeks(now: Date, pastWeekCount: number): string[][] {
  const today = getLocalDate(now, SAMPLE_SCHOOL.timeZone);
  return range(-pastWeekCount, 2).map((weekOffset) => listSchoolDates(today, weekOffset));
}

async function sendStreams(
  { postFeed }: Simulator,
  recordsByStream: Record<string, object[]>,
): Promise<void> {
  for (const [stream, records] of Object.entries(recordsByStream)) await postFeed(stream, records);
}

function sendClassmates(simulator: Simulator, child: ChildRecord, dates: string[]): Promise<void> {
  const now = simulator.clock.getNow();
  const classmates = generateClassmates(child);
  return sendStreams(simulator, {
    children: classmates,
    lessons: classmates.flatMap(({ id }) =>
      dates.flatMap((date) => generateDiaryDay(id, date).lessons),
    ),
    attendance: classmates
      .flatMap((child) => dates.map((date) => buildClassmateEntry(child, date)))
      .filter(({ at }) => new Date(at) <= now),
  });
}

/** Adds `child` to the simulator, and sends the history that `seed` generates, up to now. */
export async function sendSampleChild(
  simulator: Simulator,
  child: ChildRecord,
  { seed = child.id, weekCount = HISTORY_WEEK_COUNT } = {},
): Promise<void> {
  const now = simulator.clock.getNow();
  const today = getLocalDate(now, SAMPLE_SCHOOL.timeZone);
  const weeks = listSchoolWeeks(now, weekCount);
  const activity = weeks.map((dates) => generateSchoolWeek(child, dates, seed));
  const diaryDays = weeks.flat().map((date) => generateDiaryDay(child.id, date));

  simulator.children.push(child);
  await sendClassmates(simulator, child, weeks.flat());
  await sendStreams(simulator, {
    children: [child],
    lessons: diaryDays.flatMap((day) => day.lessons),
    homework: diaryDays.flatMap((day) => day.homework),
    grades: diaryDays.flatMap((day) => day.grades).filter(({ date }) => date < today),
    attendance: activity.flatMap((week) => week.attendance).filter(({ at }) => new Date(at) <= now),
    transactions: activity
      .flatMap((week) => week.transactions)
      .filter(({ occurredAt }) => new Date(occurredAt) <= now),
    'library-loans': generateLoans(child.id, today),
  });
}

/** Sends the sample school's history up to now. Records are deterministic, so resent ones are duplicates. */
export async function sendSampleData(simulator: Simulator): Promise<void> {
  const now = simulator.clock.getNow();
  const today = getLocalDate(now, SAMPLE_SCHOOL.timeZone);

  await sendStreams(simulator, {
    schools: [SAMPLE_SCHOOL],
    'menu-items': SAMPLE_MENU.map((item) => buildMenuRecord(item, SAMPLE_SCHOOL.id)),
    clubs: SAMPLE_CLUBS,
    'club-slots': generateSlots(today),
    stories: generateStories(simulator.publicUrl),
  });
  for (const child of SAMPLE_CHILDREN) await sendSampleChild(simulator, child);
  await sendPastHeartbeats(simulator, HISTORY_WEEK_COUNT);
}

/** A heartbeat evaluates only its own date, so each past day needs one for its missed entries. */
export function sendPastHeartbeats(
  { clock, postFeed }: Simulator,
  weekCount: number,
): Promise<void> {
  const now = clock.getNow();
  const dayEnds = listSchoolWeeks(now, weekCount)
    .flat()
    .map((date) => new Date(buildSchoolInstant(date, '23:59')));
  const instants = [...dayEnds.filter((instant) => instant < now), now];
  return postFeed(
    'heartbeats',
    instants.map((syncedThrough) => ({ schoolId: SAMPLE_SCHOOL.id, syncedThrough })),
  );
}
