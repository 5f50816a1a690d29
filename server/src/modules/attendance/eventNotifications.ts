import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { createNotifications, type AddressedNotification } from '../notifications/creation.ts';
import type { NotificationDetails } from '../notifications/kinds/index.ts';
import { findRecipientsByChild, type Recipient } from '../notifications/recipientQueries.ts';
import { hasSameKey, type DayEdit, type EventChange } from './dayEdit.ts';
import { calculateLateMinutes, getLessonRange, sortEventRows } from './rules.ts';

function describeChange(
  { row, isDeletion }: EventChange,
  { rows, lessonHours, timeZone }: DayEdit,
): NotificationDetails {
  const { direction, occurredAt, gate } = row;
  const type = direction === 'in' ? 'entry' : 'exit';
  const event = { at: occurredAt.toISOString(), timeZone, gate };
  if (isDeletion) return { type, ...event, isCorrection: true };
  if (!lessonHours) return { type, ...event };

  const lessons = getLessonRange(lessonHours, timeZone);
  if (type === 'exit') {
    const isDuringLessons = occurredAt >= lessons.start && occurredAt < lessons.end;
    return { type, ...event, lessonsEndTime: isDuringLessons ? lessonHours.end : undefined };
  }

  const [firstRow = row] = sortEventRows(rows);
  const lateMinutes = hasSameKey(firstRow, row) ? calculateLateMinutes(row, lessons) : null;
  return { type, ...event, lateMinutes: lateMinutes ?? undefined };
}

function isFirstEntry({ row }: EventChange, { rows }: DayEdit): boolean {
  const hasEarlierEntry = rows.some(
    ({ direction, epochMinute }) => direction === 'in' && epochMinute < row.epochMinute,
  );
  return row.direction === 'in' && !hasEarlierEntry;
}

function listDayNotifications(
  day: DayEdit,
  recipients: Recipient[],
  now: Date,
): AddressedNotification[] {
  const isToday = day.date === getLocalDate(now, day.timeZone);
  return day.changes
    .filter(({ isDeletion }) => isToday || !isDeletion)
    .flatMap((change) => {
      const details = describeChange(change, day);
      return recipients.map((recipient) => ({
        recipient,
        details,
        orderingKey: day.childId,
        // A parent who was alerted to the missed entry always hears that it has arrived.
        ignoresToggle: recipient.missedEntryAlertDate === day.date && isFirstEntry(change, day),
      }));
    });
}

export async function notifyAboutChanges(
  transaction: DatabaseTransaction,
  days: DayEdit[],
  now: Date,
): Promise<void> {
  const changedDays = days.filter((day) => day.changes.length > 0);
  const childIds = changedDays.map((day) => day.childId);
  const recipientsByChild = await findRecipientsByChild(transaction, childIds);
  const notifications = changedDays.flatMap((day) =>
    listDayNotifications(day, recipientsByChild.get(day.childId) ?? [], now),
  );
  await createNotifications(transaction, notifications, now);
}
