import { z } from 'zod';
import { ignoreLetterCase } from './feed.ts';
import { identifierSchema, instantSchema } from './primitives.ts';
import { createListSchema, idParamsSchema, type Route } from './route.ts';

const newBookingSchema = z.object({ slotId: identifierSchema, childId: identifierSchema });
export type NewBooking = z.infer<typeof newBookingSchema>;

const bookingSchema = newBookingSchema.extend({
  id: z.string(),
  /** Null after the account that made the booking is deleted. */
  parentId: z.string().nullable(),
  status: z.enum(['requested', 'confirmed', 'cancelled', 'rejected']),
  createdAt: instantSchema,
  clubName: z.string(),
  address: z.string(),
  startsAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;
export type BookingStatus = Booking['status'];

/** A booking in one of these statuses holds a place. */
export const ACTIVE_STATUSES: BookingStatus[] = ['requested', 'confirmed'];

export const createBookingRoute = {
  method: 'POST',
  url: '/bookings',
  schema: {
    summary: 'Request a place in a slot',
    body: newBookingSchema,
    response: { 201: bookingSchema },
  },
} satisfies Route;

export const listBookingsRoute = {
  method: 'GET',
  url: '/bookings',
  schema: {
    summary: "List the linked children's bookings, newest first",
    response: { 200: createListSchema(bookingSchema) },
  },
} satisfies Route;

export const cancelBookingRoute = {
  method: 'POST',
  url: '/bookings/:id/cancel',
  schema: {
    summary: 'Cancel a requested booking',
    params: idParamsSchema,
    response: { 200: bookingSchema },
  },
} satisfies Route;

export const bookingRecordSchema = z.object({
  id: identifierSchema,
  status: ignoreLetterCase(z.enum(['confirmed', 'rejected'])),
});
export type BookingRecord = z.infer<typeof bookingRecordSchema>;
