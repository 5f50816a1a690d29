import type { AttendanceDay } from '@balam/contract/attendance';
import { getEnclosingRange } from '@balam/contract/dateRange';
import { getDatePart, shiftDate } from '@balam/contract/wallClock';
import type { Database } from '../../infrastructure/database/connection.ts';
import { loadAttendanceDays, type SchoolChild } from '../attendance/days.ts';
import { getEpochMinute } from '../attendance/eventQueries.ts';
import type { EventDetails } from '../notifications/kinds/attendance.ts';
import { composeText, type RenderedNotification } from '../notifications/rendering.ts';

interface PendingNotification extends RenderedNotification {
  child: SchoolChild;
}

const ATTENDANCE_TYPES = ['entry', 'exit', 'missedEntry'];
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

/** A push lives 24 hours, so a later event is of its event's date or the next. */
function listRelevantDates({ data }: RenderedNotification): string[] {
  const date = getDatePart(data.occurredAt);
  return [date, shiftDate(date, 1)];
}

function composeEventText(
  notification: RenderedNotification,
  { type, at, isCorrection = false }: EventDetails,
  days: AttendanceDay[],
): string | null {
  const events = days.flatMap((day) => day.events);
  const direction = type === 'entry' ? 'in' : 'out';
  const ownEvent = events.find(
    (event) => event.direction === direction && getEpochMinute(event.at) === getEpochMinute(at),
  );
  const isObsolete = isCorrection ? ownEvent !== undefined : ownEvent === undefined;
  if (isObsolete) return null;

  const latestEvent = events.at(-1);
  if (!latestEvent || latestEvent === ownEvent) return composeText(notification);

  const { fillTemplate, formatTime } = notification.formatter;
  const detail = fillTemplate(LATEST_EVENT[latestEvent.direction], {
    time: formatTime(latestEvent.at),
  });
  return composeText({ ...notification, detail });
}

/** Returns the text that is true of each notification now, or null when it no longer holds. */
export async function composeCurrentTexts(
  database: Database,
  notifications: PendingNotification[],
  now: Date,
): Promise<(string | null)[]> {
  const attendanceNotifications = notifications.filter(({ data }) =>
    ATTENDANCE_TYPES.includes(data.type),
  );
  if (attendanceNotifications.length === 0) return notifications.map(composeText);

  const children = attendanceNotifications.map(({ child }) => child);
  const range = getEnclosingRange(attendanceNotifications.flatMap(listRelevantDates));
  const getDay = await loadAttendanceDays(database, children, range, now);

  return notifications.map((notification) => {
    const { details, data, child } = notification;
    switch (details.type) {
      case 'entry':
      case 'exit': {
        const days = listRelevantDates(notification).map((date) => getDay(child, date));
        return composeEventText(notification, details, days);
      }
      case 'missedEntry':
        return getDay(child, getDatePart(data.occurredAt)).status === 'missed'
          ? composeText(notification)
          : null;
      default:
        return composeText(notification);
    }
  });
}
