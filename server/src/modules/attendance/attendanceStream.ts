import { attendanceRecordSchema, type AttendanceRecord } from '@balam/contract/attendance';
import { groupIntoMap } from '@balam/contract/grouping';
import { addMinutes, subYears } from 'date-fns';
import { compact, difference, differenceWith, uniq } from 'es-toolkit';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import {
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
  type Rejection,
} from '../../infrastructure/feed/stream.ts';
import { deleteRowsByKey } from '../../infrastructure/feed/upsertQueries.ts';
import { getDayRange, getLocalDate } from '../../infrastructure/schoolTime.ts';
import { findLockedChildIds, lockChildren } from '../children/locking.ts';
import { findChildTimeZones } from '../children/queries.ts';
import { listLessonHours } from '../diary/queries.ts';
import { applyRecord, hasSameKey, type DayEdit } from './dayEdit.ts';
import { getDayKey } from './days.ts';
import { notifyAboutChanges } from './eventNotifications.ts';
import { listEventRows } from './eventQueries.ts';

const MAX_MINUTES_AHEAD = 15;
const MAX_AGE_YEARS = 10;

type DayAddress = Pick<DayEdit, 'childId' | 'date' | 'timeZone'>;

/** A deletion is exempt, so that a stored event with a wrong time can be removed. */
function createClockCheck(now: Date): (record: AttendanceRecord) => Rejection | null {
  const minTime = subYears(now, MAX_AGE_YEARS).getTime();
  const maxTime = addMinutes(now, MAX_MINUTES_AHEAD).getTime();
  const requirement = `must be at most ${MAX_MINUTES_AHEAD} minutes after and ${MAX_AGE_YEARS} years before the server's clock, ${now.toISOString()} (check the turnstile's clock)`;

  return ({ at, deleted }) => {
    const time = Date.parse(at);
    if (deleted || (time >= minTime && time <= maxTime)) return null;
    return { code: 'INVALID_RECORD', violations: [{ field: 'at', requirement, value: at }] };
  };
}

/** Reads one date at a time, so that an import does not read the days between its records. */
async function loadDays(
  transaction: DatabaseTransaction,
  addresses: DayAddress[],
): Promise<Map<string, DayEdit>> {
  const daysByKey = new Map<string, DayEdit>();
  const groups = groupIntoMap(addresses, ({ date, timeZone }) => `${date} ${timeZone}`);
  for (const group of groups.values()) {
    const { date, timeZone } = group[0];
    const childIds = uniq(group.map(({ childId }) => childId));
    const eventRows = await listEventRows(transaction, childIds, getDayRange(date, timeZone));
    const lessonHours = await listLessonHours(transaction, childIds, { from: date, to: date });
    const rowsByChild = groupIntoMap(eventRows, (row) => row.childId);
    const lessonHoursByChild = new Map(lessonHours.map((hours) => [hours.childId, hours]));

    for (const childId of childIds) {
      const storedRows = rowsByChild.get(childId) ?? [];
      daysByKey.set(getDayKey({ childId, date }), {
        childId,
        date,
        timeZone,
        lessonHours: lessonHoursByChild.get(childId),
        storedRows,
        rows: storedRows,
        changes: [],
      });
    }
  }
  return daysByKey;
}

async function saveDays(transaction: DatabaseTransaction, days: DayEdit[]): Promise<void> {
  const deletedRows = days.flatMap((day) => differenceWith(day.storedRows, day.rows, hasSameKey));
  const changedRows = days.flatMap((day) => difference(day.rows, day.storedRows));
  await deleteRowsByKey(
    transaction,
    'attendanceEvents',
    ['childId', 'epochMinute', 'direction'],
    deletedRows,
  );
  await upsertRows(transaction, 'attendanceEvents', changedRows, ['occurredAt', 'gate']);
}

async function ingestAttendanceEvents(
  records: AttendanceRecord[],
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome[]> {
  const childIds = records.map((record) => record.childId);
  const lockedChildIds = await lockChildren(transaction, childIds);
  const timeZonesByChild = await findChildTimeZones(transaction, [...lockedChildIds]);
  const addresses = records.map(({ childId, at }) => {
    const timeZone = timeZonesByChild.get(childId);
    return timeZone ? { childId, timeZone, date: getLocalDate(new Date(at), timeZone) } : null;
  });
  const daysByKey = await loadDays(transaction, compact(addresses));

  const checkClock = createClockCheck(now);
  const outcomes = records.map((record, index) => {
    const address = addresses[index];
    const day = address && daysByKey.get(getDayKey(address));
    if (!day) return rejectUnknownReference('childId', record.childId);
    return checkClock(record) ?? applyRecord(day, record);
  });

  const days = [...daysByKey.values()];
  await saveDays(transaction, days);
  await notifyAboutChanges(transaction, days, now);
  return outcomes;
}

async function findBlockedRecords(
  records: AttendanceRecord[],
  database: Database,
): Promise<AttendanceRecord[]> {
  const childIds = records.map((record) => record.childId);
  const lockedIds = await findLockedChildIds(database, childIds);
  return records.filter(({ childId }) => lockedIds.has(childId));
}

export const attendanceStream: FeedStream<AttendanceRecord> = {
  name: 'attendance',
  recordSchema: attendanceRecordSchema,
  acceptsDeletions: true,
  ingestRecords: ingestAttendanceEvents,
  findBlockedRecords,
};
