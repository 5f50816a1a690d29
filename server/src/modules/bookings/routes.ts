import {
  cancelBookingRoute,
  createBookingRoute,
  listBookingsRoute,
} from '@balam/contract/bookings';
import type { ServerContext } from '../../context.ts';
import type { HttpApp } from '../../http/app.ts';
import { cancelBooking, createBooking } from './bookings.ts';
import { listParentBookings } from './queries.ts';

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
