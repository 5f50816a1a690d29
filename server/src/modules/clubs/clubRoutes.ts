import { getClubRoute, listClubsRoute, type ClubFilter } from '@balam/contract/clubs';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { listActiveBookings } from './bookingQueries.ts';
import { ClubCatalog } from './catalog.ts';
import { findClub, listUpcomingSlots } from './clubQueries.ts';

export function registerClubRoutes(app: HttpApp, { database, clock }: ServerContext): void {
  const catalog = new ClubCatalog(database);

  app.route<{ Querystring: ClubFilter; Reply: Buffer }>({
    ...listClubsRoute,
    handler: ({ query }, reply) => {
      reply.type('application/json; charset=utf-8');
      return catalog.getListBody(query);
    },
  });

  app.route({
    ...getClubRoute,
    handler: async ({ params }) => {
      const club = await findClub(database, params.id);
      if (!club) throw new ApiError(NOT_FOUND);

      const slotRows = await listUpcomingSlots(database, club.id, clock.getNow());
      const bookings = await listActiveBookings(
        database,
        slotRows.map((slot) => slot.id),
      );
      const slots = slotRows.map((slot) => ({
        ...slot,
        startsAt: formatInstant(slot.startsAt, club.timeZone),
        booked: slot.booked + bookings.filter(({ slotId }) => slotId === slot.id).length,
      }));
      return { ...club, slots };
    },
  });
}
