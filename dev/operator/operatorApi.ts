import { cardCredentialsSchema } from '@balam/contract/children';
import { banListSchema, bookingRequestSchema } from '@balam/contract/operator';
import { idParamsSchema } from '@balam/contract/route';
import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { registerPaymentApi } from './payments.ts';
import type { Simulator } from './simulator.ts';

/** Registers the operator's side of the calls that the server makes. */
export function registerOperatorApi(app: HttpApp, simulator: Simulator, token: string): void {
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${token}`) await reply.code(401).send();
    else if (simulator.isApiDown) await reply.code(503).send();
  });

  app.post('/cards/verify', { schema: { body: cardCredentialsSchema } }, ({ body }, reply) => {
    const child = simulator.children.find(
      ({ cardNumber, birthDate }) => cardNumber === body.cardNumber && birthDate === body.birthDate,
    );
    return child ? { childId: child.id } : reply.code(404).send();
  });

  app.put(
    '/children/:id/bans',
    { schema: { params: idParamsSchema, body: banListSchema } },
    ({ params, body }, reply) => {
      const currentVersion = simulator.banLists.get(params.id)?.version ?? 0;
      if (body.version >= currentVersion) simulator.banLists.set(params.id, body);
      return reply.code(204).send();
    },
  );

  app.put(
    '/bookings/:id',
    { schema: { params: idParamsSchema, body: bookingRequestSchema } },
    ({ params, body }, reply) => {
      if (simulator.confirmedBookingIds.has(params.id)) {
        return reply.code(body.status === 'cancelled' ? 409 : 204).send();
      }
      if (body.status === 'requested') simulator.unansweredBookings.set(params.id, body);
      else simulator.unansweredBookings.delete(params.id);
      return reply.code(204).send();
    },
  );

  registerPaymentApi(app, simulator);
}
