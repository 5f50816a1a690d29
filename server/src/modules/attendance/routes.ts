import {
  cancelAbsenceRoute,
  getAttendanceRoute,
  planAbsenceRoute,
} from '@balam/contract/attendance';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { cancelAbsence, planAbsence } from './marks.ts';
import { getAttendanceMonth } from './month.ts';

export function registerAttendanceRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...getAttendanceRoute,
    handler: ({ child, query }) => getAttendanceMonth(context, child, query.month),
  });

  app.route({
    ...planAbsenceRoute,
    handler: async ({ child, body }, reply) => {
      await planAbsence(context.database, child.id, body);
      reply.code(204);
    },
  });

  app.route({
    ...cancelAbsenceRoute,
    handler: async ({ child, query }, reply) => {
      await cancelAbsence(context.database, child.id, query);
      reply.code(204);
    },
  });
}
