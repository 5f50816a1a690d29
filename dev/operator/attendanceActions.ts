import type { ChildAction } from './childAction.ts';
import { withholdEntry } from './missedEntry.ts';
import { playScriptedDay } from './scriptedDay.ts';
import { deleteAttendanceEvents, sendAttendanceEvent } from './terminals.ts';

export const ATTENDANCE_ACTIONS: Record<string, ChildAction> = {
  entry: { label: 'Entry', run: ({ simulator, tap }) => sendAttendanceEvent(simulator, tap, 'in') },
  exit: { label: 'Exit', run: ({ simulator, tap }) => sendAttendanceEvent(simulator, tap, 'out') },
  deleteEvent: {
    label: 'Delete the event',
    run: ({ simulator, tap }) => deleteAttendanceEvents(simulator, tap),
  },
  withholdEntry: {
    label: "Withhold today's entry",
    run: ({ simulator, context, tap }) => withholdEntry(simulator, context.database, tap.child),
  },
  scriptedDay: {
    label: 'Play a day',
    run: ({ simulator, context, tap }) => playScriptedDay(simulator, context, tap),
  },
};
