import { shiftDate } from '@balam/contract/wallClock';
import type { Database } from '../../infrastructure/database/connection.ts';
import { getDayRange, getLocalInstant } from '../../infrastructure/schoolTime.ts';
import { listEnrolledChildren } from '../children/queries.ts';
import { listLessonHours } from '../diary/queries.ts';
import { findFirstEventTimes } from './eventQueries.ts';
import { listMarks } from './marks.ts';
import { isEntryMissed, isGracePeriodOver, type ExpectedChild } from './missedEntryRule.ts';

/** A child without an event in this many days is taken to have no card. */
const CARD_USE_WINDOW_DAY_COUNT = 30;

export interface Heartbeat {
  schoolId: string;
  timeZone: string;
  syncedThrough: Date;
  /** The school's date at `syncedThrough`, the only one that the heartbeat evaluates. */
  date: string;
}

async function listExpectedChildren(
  database: Database,
  { schoolId, timeZone, date }: Heartbeat,
): Promise<ExpectedChild[]> {
  const children = await listEnrolledChildren(database, schoolId, date);
  const childIds = children.map(({ id }) => id);
  const lessonHours = await listLessonHours(database, childIds, { from: date, to: date });
  const firstEventTimes = await findFirstEventTimes(
    database,
    childIds,
    getDayRange(date, timeZone),
  );
  const startTimes = new Map(lessonHours.map(({ childId, start }) => [childId, start]));

  return children.flatMap((child) => {
    const startTime = startTimes.get(child.id);
    if (!startTime) return [];
    return {
      ...child,
      lessonsStartAt: getLocalInstant(date, startTime, timeZone),
      firstEventAt: firstEventTimes.get(child.id),
    };
  });
}

async function listCardUsers(
  database: Database,
  children: ExpectedChild[],
  { date, timeZone }: Heartbeat,
): Promise<ExpectedChild[]> {
  const firstEventTimes = await findFirstEventTimes(
    database,
    children.map(({ id }) => id),
    {
      start: getDayRange(shiftDate(date, -CARD_USE_WINDOW_DAY_COUNT), timeZone).start,
      end: getDayRange(date, timeZone).start,
    },
  );
  return children.filter(({ id }) => firstEventTimes.has(id));
}

/** Returns the ids of the children whose entry `heartbeat` newly shows as missed. Takes no lock. */
export async function detectMissedEntries(
  database: Database,
  heartbeat: Heartbeat,
): Promise<string[]> {
  const { date, syncedThrough } = heartbeat;
  const children = await listExpectedChildren(database, heartbeat);
  const arrivedClassNames = new Set(
    children.filter((child) => child.firstEventAt).map((child) => child.className),
  );
  const overdueChildren = children.filter(
    ({ firstEventAt, lessonsStartAt, className }) =>
      !firstEventAt &&
      isGracePeriodOver(lessonsStartAt, syncedThrough) &&
      arrivedClassNames.has(className),
  );

  // The last 30 days are read only for these children and their classes, which are usually none.
  const marks = await listMarks(
    database,
    overdueChildren.map(({ id }) => id),
    { from: date, to: date },
  );
  const unmarkedChildren = overdueChildren.filter(
    ({ id }) => !marks.some(({ childId }) => childId === id),
  );
  const candidates = await listCardUsers(database, unmarkedChildren, heartbeat);
  const classNames = new Set(candidates.map((child) => child.className));
  const classChildren = children.filter((child) => classNames.has(child.className));
  const cardUsers = await listCardUsers(database, classChildren, heartbeat);

  return candidates
    .filter((child) => isEntryMissed(child, cardUsers, syncedThrough))
    .map(({ id }) => id);
}
