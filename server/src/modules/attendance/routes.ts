import { getAttendanceRoute } from '@balam/contract/attendance';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { getLocalMonth, getMonthRange } from '../../infrastructure/schoolTime.ts';
import { listAttendanceEvents } from './queries.ts';
import { buildAttendanceMonth } from './rules.ts';

export function registerAttendanceRoutes(app: HttpApp, { database, clock }: ServerContext): void {
  app.route({
    ...getAttendanceRoute,
    handler: async ({ child, query }) => {
      const month = query.month ?? getLocalMonth(clock.getNow(), child.timeZone);
      const events = await listAttendanceEvents(
        database,
        child,
        getMonthRange(month, child.timeZone),
      );
      return buildAttendanceMonth(month, events);
    },
  });
}
