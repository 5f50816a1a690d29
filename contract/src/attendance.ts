import { z } from 'zod';
import { createDateRangeSchema } from './dateRange.ts';
import { allowDeletion, ignoreLetterCase, optionalTextSchema } from './feed.ts';
import { MAX_PLANNED_ABSENCE_DAY_COUNT } from './limits.ts';
import {
  dateSchema,
  identifierSchema,
  instantSchema,
  monthSchema,
  shortTextSchema,
  timeSchema,
} from './primitives.ts';
import { idParamsSchema, NO_CONTENT, type Route } from './route.ts';

const directionSchema = z.enum(['in', 'out']);
export type Direction = z.infer<typeof directionSchema>;

const attendanceEventSchema = z.object({
  direction: directionSchema,
  at: instantSchema,
  gate: shortTextSchema,
});
export type AttendanceEvent = z.infer<typeof attendanceEventSchema>;

const MAX_DOUBLE_TAP_INTERVAL_MS = 5 * 60_000;

/** Whether an entry or exit must have gone unrecorded between a day's events `index - 1` and `index`. */
export function isRecordMissingBefore(events: AttendanceEvent[], index: number): boolean {
  const [previousEvent, event] = [events[index - 1], events[index]];
  const followsEntry = events.slice(0, index).some(({ direction }) => direction === 'in');
  if (!followsEntry || !event || previousEvent?.direction !== event.direction) return false;
  return Date.parse(event.at) - Date.parse(previousEvent.at) > MAX_DOUBLE_TAP_INTERVAL_MS;
}

/** The school's last heartbeat when a response was read; null when it never had one. */
export const syncedThroughSchema = instantSchema.nullable();

export const attendanceDaySchema = z.object({
  date: dateSchema,
  /** The first that applies. */
  status: z.enum(['attended', 'plannedAbsence', 'noLessons', 'missed', 'unknown']),
  lessonsStartAt: instantSchema.nullable(),
  lessonsEndAt: instantSchema.nullable(),
  firstEntryAt: instantSchema.nullable(),
  lastExitAt: instantSchema.nullable(),
  lastDirection: directionSchema.nullable(),
  durationMinutes: z.int().nullable(),
  lateMinutes: z.int().nullable(),
  earlyExitMinutes: z.int().nullable(),
  events: z.array(attendanceEventSchema),
});
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;

const attendanceMonthSchema = z.object({
  month: monthSchema,
  days: z.array(attendanceDaySchema),
  syncedThrough: syncedThroughSchema,
  attendedDayCount: z.int(),
  missedDayCount: z.int(),
  lateDayCount: z.int(),
  medianEntryTime: timeSchema.nullable(),
});
export type AttendanceMonth = z.infer<typeof attendanceMonthSchema>;

export const getAttendanceRoute = {
  method: 'GET',
  url: '/children/:id/attendance',
  schema: {
    summary: "Read a month of a child's entries and exits",
    params: idParamsSchema,
    querystring: z.object({ month: monthSchema.optional() }),
    response: { 200: attendanceMonthSchema },
  },
} satisfies Route;

const absenceRangeSchema = createDateRangeSchema(MAX_PLANNED_ABSENCE_DAY_COUNT);

export const planAbsenceRoute = {
  method: 'PUT',
  url: '/children/:id/planned-absences',
  schema: {
    summary: 'Mark a range of days as at home',
    params: idParamsSchema,
    body: absenceRangeSchema,
    response: NO_CONTENT,
  },
} satisfies Route;

export const cancelAbsenceRoute = {
  method: 'DELETE',
  url: '/children/:id/planned-absences',
  schema: {
    summary: 'Remove the at-home mark from a range of days',
    params: idParamsSchema,
    querystring: absenceRangeSchema,
    response: NO_CONTENT,
  },
} satisfies Route;

export const heartbeatRecordSchema = z.object({
  schoolId: identifierSchema,
  syncedThrough: instantSchema,
});
export type HeartbeatRecord = z.infer<typeof heartbeatRecordSchema>;

const eventKeySchema = z.object({
  childId: identifierSchema,
  direction: ignoreLetterCase(directionSchema),
  at: instantSchema,
});

const eventRecordSchema = eventKeySchema.extend({
  id: identifierSchema.nullish(),
  gate: optionalTextSchema,
});
export type EventRecord = z.infer<typeof eventRecordSchema>;

export const attendanceRecordSchema = allowDeletion(eventRecordSchema, eventKeySchema);
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
