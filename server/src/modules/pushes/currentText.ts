import { getEnclosingRange } from '@balam/contract/dateRange';
import { getDatePart, shiftDate } from '@balam/contract/wallClock';
import { memoize } from 'es-toolkit';
import type { Database } from '../../infrastructure/database/connection.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { hasSameKey } from '../attendance/dayEdit.ts';
import { loadAttendanceDays, loadEventRows, type SchoolChild } from '../attendance/days.ts';
import { getEpochMinute, type EventRow } from '../attendance/eventQueries.ts';
import { sortEventRows } from '../attendance/rules.ts';
import type { EventDetails } from '../notifications/kinds/attendance.ts';
import { composeText, type RenderedNotification } from '../notifications/rendering.ts';

interface PendingNotification extends RenderedNotification {
  child: SchoolChild;
}

type CurrentText = [PendingNotification, string | null];

const LATEST_EVENT = {
  in: {
    ru: 'Последняя отметка: вход {time}',
    tt: 'Соңгы язма: керү {time}',
    en: 'Latest: entry {time}',
  },
  out: {
    ru: 'Последняя отметка: выход {time}',
    tt: 'Соңгы язма: чыгу {time}',
    en: 'Latest: exit {time}',
  },
};

function getEventDate({ data }: RenderedNotification): string {
  return getDatePart(data.occurredAt);
}

/** `rows` are the child's events from the notification's date on, in order. */
function composeEventText(notification: PendingNotification, rows: EventRow[]): string | null {
  const { type, at, isCorrection = false } = notification.details as EventDetails;
  const direction = type === 'entry' ? 'in' : 'out';
  const epochMinute = getEpochMinute(at);
  const ownRow = rows.find((row) => hasSameKey(row, { epochMinute, direction }));
  const isObsolete = isCorrection ? ownRow !== undefined : ownRow === undefined;
  if (isObsolete) return null;

  const latestRow = rows.at(-1);
  if (!latestRow || latestRow === ownRow) return composeText(notification);

  const { fillTemplate, formatTime } = notification.formatter;
  const timeZone = latestRow.formerTimeZone ?? notification.child.timeZone;
  const detail = fillTemplate(LATEST_EVENT[latestRow.direction], {
    time: formatTime(formatInstant(latestRow.occurredAt, timeZone)),
  });
  return composeText({ ...notification, detail });
}

async function composeEventTexts(
  database: Database,
  notifications: PendingNotification[],
): Promise<CurrentText[]> {
  const events = notifications.filter(({ data }) => data.type === 'entry' || data.type === 'exit');
  if (events.length === 0) return [];

  // A push lives 24 hours, so a later event is of its event's date or the next.
  const listRelevantDates = memoize((date: string) => [date, shiftDate(date, 1)]);
  const range = getEnclosingRange(events.map(getEventDate).flatMap(listRelevantDates));
  const children = events.map(({ child }) => child);
  const listDayRows = await loadEventRows(database, children, range);

  return events.map((event) => {
    const rows = listRelevantDates(getEventDate(event)).flatMap((date) =>
      sortEventRows(listDayRows(event.child.id, date)),
    );
    return [event, composeEventText(event, rows)];
  });
}

async function composeMissedEntryTexts(
  database: Database,
  notifications: PendingNotification[],
  now: Date,
): Promise<CurrentText[]> {
  const alerts = notifications.filter(({ data }) => data.type === 'missedEntry');
  if (alerts.length === 0) return [];

  const range = getEnclosingRange(alerts.map(getEventDate));
  const children = alerts.map(({ child }) => child);
  const getDay = await loadAttendanceDays(database, children, range, now);

  return alerts.map((alert) => {
    const isStillMissed = getDay(alert.child, getEventDate(alert)).status === 'missed';
    return [alert, isStillMissed ? composeText(alert) : null];
  });
}

/** Returns the text that is true of each notification now, or null when it no longer holds. */
export async function composeCurrentTexts(
  database: Database,
  notifications: PendingNotification[],
  now: Date,
): Promise<(string | null)[]> {
  const attendanceTexts = await Promise.all([
    composeEventTexts(database, notifications),
    composeMissedEntryTexts(database, notifications, now),
  ]);
  const textsByNotification = new Map(attendanceTexts.flat());
  return notifications.map((notification) => {
    const text = textsByNotification.get(notification);
    return text === undefined ? composeText(notification) : text;
  });
}
