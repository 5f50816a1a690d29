import { addMinutes, compareAsc, max } from 'date-fns';

const GRACE_PERIOD_MINUTES = 15;
const MIN_ARRIVED_CLASSMATE_COUNT = 2;

/** A child who has lessons on the evaluated date. */
export interface ExpectedChild {
  id: string;
  className: string;
  lessonsStartAt: Date;
  firstEventAt?: Date;
}

export function isGracePeriodOver(startedAt: Date, syncedThrough: Date): boolean {
  return syncedThrough >= addMinutes(startedAt, GRACE_PERIOD_MINUTES);
}

/** Returns when two thirds of `classmates`, and at least 2, had an event. */
function findQuorumTime(classmates: ExpectedChild[]): Date | undefined {
  const quorum = Math.max(MIN_ARRIVED_CLASSMATE_COUNT, Math.ceil((classmates.length * 2) / 3));
  const arrivalTimes = classmates.flatMap(({ firstEventAt }) => firstEventAt ?? []);
  return arrivalTimes.sort(compareAsc)[quorum - 1];
}

/** Whether `child`, who has no event, should have had one. `children` are the school's card users. */
export function isEntryMissed(
  child: ExpectedChild,
  children: ExpectedChild[],
  syncedThrough: Date,
): boolean {
  const classmates = children.filter(
    ({ id, className }) => className === child.className && id !== child.id,
  );
  const quorumAt = findQuorumTime(classmates);
  return (
    quorumAt !== undefined &&
    isGracePeriodOver(max([quorumAt, child.lessonsStartAt]), syncedThrough)
  );
}
