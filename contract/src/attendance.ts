import { z } from 'zod';
import {
  dateSchema,
  identifierSchema,
  instantSchema,
  monthSchema,
  shortTextSchema,
  timeSchema,
} from './primitives.ts';
import { idParamsSchema, type Route } from './route.ts';

const directionSchema = z.enum(['in', 'out']);
export type Direction = z.infer<typeof directionSchema>;

const attendanceEventSchema = z.object({
  direction: directionSchema,
  at: instantSchema,
  gate: shortTextSchema,
});
export type AttendanceEvent = z.infer<typeof attendanceEventSchema>;

export const attendanceDaySchema = z.object({
  date: dateSchema,
  firstEntryAt: instantSchema.nullable(),
  lastExitAt: instantSchema.nullable(),
  lastDirection: directionSchema.nullable(),
  durationMinutes: z.int().nullable(),
  events: z.array(attendanceEventSchema),
});
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;

const attendanceMonthSchema = z.object({
  month: monthSchema,
  days: z.array(attendanceDaySchema),
  attendedDayCount: z.int(),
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

export const attendanceRecordSchema = attendanceEventSchema.extend({
  id: identifierSchema,
  childId: identifierSchema,
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
