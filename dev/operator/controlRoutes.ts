import { bookingRecordSchema } from '@balam/contract/bookings';
import { dateSchema, timeSchema } from '@balam/contract/primitives';
import type { ServerContext } from '@balam/server/infrastructure/context';
import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { z } from 'zod';
import { buildSchoolInstant } from '../sample-data/calendar.ts';
import { ACTION_GROUPS } from './actionGroups.ts';
import { renderControlPage } from './controlPage.ts';
import { buildHtml, sendPage } from './html.ts';
import { resumeSchoolFeed, stopSchoolFeed } from './schoolFeed.ts';
import type { Simulator } from './simulator.ts';
import { endUnfinishedPayments, paymentEndingSchema } from './unfinishedPayments.ts';

const ACTIONS = new Map(ACTION_GROUPS.flatMap((group) => Object.entries(group)));

const eventFormSchema = z.object({
  action: z.string(),
  childId: z.string(),
  date: dateSchema,
  time: timeSchema,
  menuItemId: z.string(),
});

/** Registers the simulator's page and the targets of its forms. */
export function registerControlRoutes(
  app: HttpApp,
  simulator: Simulator,
  context: ServerContext,
): void {
  app.get('/', (_request, reply) =>
    sendPage(reply, 'Operator simulator', renderControlPage(simulator)),
  );

  app.post('/events', { schema: { body: eventFormSchema } }, async ({ body }, reply) => {
    const child = simulator.children.find(({ id }) => id === body.childId);
    if (!child) return reply.code(404).send(`childId ${body.childId} is not a known child`);

    const action = ACTIONS.get(body.action);
    if (!action) return reply.code(404).send(`action ${body.action} is not a known action`);

    const tap = { child, instant: buildSchoolInstant(body.date, body.time) };
    try {
      await action.run({ simulator, context, tap, menuItemId: body.menuItemId });
    } catch (error) {
      const content = buildHtml`<p>${String(error)}</p><p><a href="/">Back</a></p>`;
      return sendPage(reply.code(409), action.label, content);
    }
    return reply.redirect('/', 303);
  });

  app.post('/api-switch', (_request, reply) => {
    simulator.isApiDown = !simulator.isApiDown;
    return reply.redirect('/', 303);
  });

  app.post(
    '/payment-endings',
    { schema: { body: z.object({ ending: paymentEndingSchema }) } },
    async ({ body }, reply) => {
      await endUnfinishedPayments(simulator, context.database, body.ending);
      return reply.redirect('/', 303);
    },
  );

  app.post('/feed/stop', async (_request, reply) => {
    await stopSchoolFeed(simulator, context.database);
    return reply.redirect('/', 303);
  });

  app.post('/feed/resume', async (_request, reply) => {
    await resumeSchoolFeed(simulator);
    return reply.redirect('/', 303);
  });

  app.post(
    '/booking-answers',
    { schema: { body: bookingRecordSchema } },
    async ({ body }, reply) => {
      simulator.unansweredBookings.delete(body.id);
      if (body.status === 'confirmed') simulator.confirmedBookingIds.add(body.id);
      await simulator.postFeed('bookings', [body]);
      return reply.redirect('/', 303);
    },
  );
}
