import {
  cancelBookingRoute,
  createBookingRoute,
  listBookingsRoute,
} from '@balam/contract/bookings';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { listParentBookings } from './bookingQueries.ts';
import { cancelBooking, createBooking } from './bookings.ts';

export function registerBookingRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...createBookingRoute,
    handler: ({ session, body }, reply) => {
      reply.code(201);
      return createBooking(context, session.parentId, body);
    },
  });

  app.route({
    ...listBookingsRoute,
    handler: async ({ session }) => ({
      items: await listParentBookings(context.database, session.parentId),
    }),
  });

  app.route({
    ...cancelBookingRoute,
    handler: ({ session, params }) => cancelBooking(context, session.parentId, params.id),
  });
}
