import { cardCredentialsSchema } from '@balam/contract/children';
import type { HttpApp } from '@balam/server/http/app';
import type { Simulator } from './simulator.ts';

/** Registers the operator's side of the calls that the server makes. */
export function registerOperatorApi(app: HttpApp, simulator: Simulator, token: string): void {
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${token}`) await reply.code(401).send();
  });

  app.post('/cards/verify', { schema: { body: cardCredentialsSchema } }, ({ body }, reply) => {
    const pupil = simulator.pupils.find(
      ({ cardNumber, birthDate }) => cardNumber === body.cardNumber && birthDate === body.birthDate,
    );
    return pupil ? { childId: pupil.id } : reply.code(404).send();
  });
}
