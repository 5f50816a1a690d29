import {
  createTopUpRoute,
  dismissTopUpRoute,
  getTopUpRoute,
  paymentReturnRoute,
} from '@balam/contract/topUps';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { createTopUp } from './creation.ts';
import { dismissTopUp, getTopUp } from './topUps.ts';

const PAYMENT_RETURN_PAGE = `<!doctype html>
<html lang="ru">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Балам</title>
<body style="padding: 48px 20px; font: 18px system-ui; text-align: center">
<p>Результат оплаты появится в приложении «Балам».</p>
<p lang="tt">Түләү нәтиҗәсе «Балам» кушымтасында күренәчәк.</p>
<p lang="en">The result of the payment will appear in the Balam app.</p>`;

export function registerTopUpRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...createTopUpRoute,
    handler: ({ session, body, headers }, reply) => {
      reply.code(201);
      return createTopUp(context, session.parentId, body, headers['idempotency-key']);
    },
  });

  app.route({
    ...getTopUpRoute,
    handler: ({ session, params }) => getTopUp(context.database, session.parentId, params.id),
  });

  app.route({
    ...dismissTopUpRoute,
    handler: async ({ session, params }, reply) => {
      await dismissTopUp(context.database, session.parentId, params.id);
      reply.code(204);
    },
  });

  app.route({
    ...paymentReturnRoute,
    handler: (_request, reply) => {
      reply.type('text/html; charset=utf-8');
      return PAYMENT_RETURN_PAGE;
    },
  });
}
