import { getEnclosingRange } from '@balam/contract/dateRange';
import { getTimePart } from '@balam/contract/wallClock';
import { groupBy } from 'es-toolkit';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildKeyCondition } from '../../infrastructure/database/conditions.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { lockChildren } from '../children/locking.ts';
import { createNotifications, type AddressedNotification } from '../notifications/creation.ts';
import { findRecipientsByChild } from '../notifications/recipientQueries.ts';
import { loadAttendanceDays } from './days.ts';
import type { Heartbeat } from './missedEntryDetection.ts';

/** A child's `id` with the heartbeat that showed the entry as missed. */
export type MissedEntry = Heartbeat & { id: string };

type Alert = AddressedNotification & { date: string };

async function saveAlertDates(transaction: DatabaseTransaction, alerts: Alert[]): Promise<void> {
  for (const [date, dateAlerts] of Object.entries(groupBy(alerts, (alert) => alert.date))) {
    const links = dateAlerts.map(({ recipient }) => recipient);
    await transaction
      .updateTable('parentChildren')
      .set({ missedEntryAlertDate: date })
      .where(buildKeyCondition(['childId', 'parentId'], links))
      .execute();
  }
}

/** Stores each day as missed, and alerts the parents unless the lessons have ended. */
export async function recordMissedEntries(
  transaction: DatabaseTransaction,
  missedEntries: MissedEntry[],
  now: Date,
): Promise<void> {
  const childIds = missedEntries.map(({ id }) => id);
  const range = getEnclosingRange(missedEntries.map(({ date }) => date));
  await lockChildren(transaction, childIds);

  const getDay = await loadAttendanceDays(transaction, missedEntries, range, now);
  const recipientsByChild = await findRecipientsByChild(transaction, childIds);
  const marks: Tables['attendanceMarks'][] = [];
  const alerts: Alert[] = [];

  for (const child of missedEntries) {
    const { date, timeZone, syncedThrough } = child;
    // An entry or a planned absence can have been stored before the lock was taken.
    const { status, lessonsStartAt, lessonsEndAt } = getDay(child, date);
    if (status !== 'unknown' || !lessonsStartAt || !lessonsEndAt) continue;

    marks.push({ childId: child.id, date, mark: 'missed' });
    if (now >= new Date(lessonsEndAt)) continue;

    const details = {
      type: 'missedEntry',
      at: syncedThrough.toISOString(),
      timeZone,
      lessonsStartTime: getTimePart(lessonsStartAt),
    } as const;
    for (const recipient of recipientsByChild.get(child.id) ?? []) {
      if (recipient.notifyMissedEntry) {
        alerts.push({ recipient, details, date, orderingKey: child.id });
      }
    }
  }

  await insertRows(transaction, 'attendanceMarks', marks);
  await saveAlertDates(transaction, alerts);
  await createNotifications(transaction, alerts, now);
}
