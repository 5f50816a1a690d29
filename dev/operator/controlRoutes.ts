import { bookingRecordSchema } from '@balam/contract/bookings';
import { dateSchema, timeSchema } from '@balam/contract/primitives';
import type { ServerContext } from '@balam/server/infrastructure/context';
import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { z } from 'zod';
import { buildSchoolInstant } from '../sample-data/calendar.ts';
import { renderControlPage } from './controlPage.ts';
import { sendPage } from './html.ts';
import { withholdEntry } from './missedEntry.ts';
import { resumeSchoolFeed, stopSchoolFeed } from './schoolFeed.ts';
import { playScriptedDay } from './scriptedDay.ts';
import type { Simulator } from './simulator.ts';
import {
  deleteAttendanceEvents,
  sendAttendanceEvent,
  sendPurchase,
  sendRide,
} from './terminals.ts';

const eventFormSchema = z.object({
  action: z.enum([
    'entry',
    'exit',
    'deleteEvent',
    'withholdEntry',
    'purchase',
    'ride',
    'scriptedDay',
  ]),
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

    const tap = { child, instant: buildSchoolInstant(body.date, body.time) };
    const actions: Record<typeof body.action, () => Promise<void>> = {
      entry: () => sendAttendanceEvent(simulator, tap, 'in'),
      exit: () => sendAttendanceEvent(simulator, tap, 'out'),
      deleteEvent: () => deleteAttendanceEvents(simulator, tap),
      withholdEntry: () => withholdEntry(simulator, context.database, child),
      purchase: () => sendPurchase(simulator, tap, [body.menuItemId]),
      ride: () => sendRide(simulator, tap),
      scriptedDay: () => playScriptedDay(simulator, context, tap),
    };
    await actions[body.action]();
    return reply.redirect('/', 303);
  });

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
      await simulator.postFeed('bookings', [body]);
      return reply.redirect('/', 303);
    },
  );
}
