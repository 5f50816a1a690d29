import type { Database } from '@balam/server/infrastructure/database/connection';
import { subMinutes } from 'date-fns';
import { SAMPLE_SCHOOL } from '../sample-data/children.ts';
import type { Simulator } from './simulator.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Longer than the 10 minutes after which data counts as delayed, so that no one has to wait. */
const INITIAL_OUTAGE_MINUTES = 20;

/** Sends records of the school's turnstiles and tills, or holds them while its feed is stopped. */
export async function postSchoolRecords(
  simulator: Simulator,
  stream: string,
  records: object[],
): Promise<void> {
  if (simulator.heldRequests) simulator.heldRequests.push({ stream, records });
  else await simulator.postFeed(stream, records);
}

export async function sendHeartbeat({ postFeed, clock, heldRequests }: Simulator): Promise<void> {
  if (heldRequests) return;
  await postFeed('heartbeats', [{ schoolId: SAMPLE_SCHOOL.id, syncedThrough: clock.getNow() }]);
}

/** Sends heartbeats until the process ends. */
export function startHeartbeats(simulator: Simulator): void {
  setInterval(
    () => void sendHeartbeat(simulator).catch(console.error),
    HEARTBEAT_INTERVAL_MS,
  ).unref();
}

/** The feed cannot lower a heartbeat, so this backdates the last one in the database. */
export async function stopSchoolFeed(simulator: Simulator, database: Database): Promise<void> {
  simulator.heldRequests ??= [];
  await database
    .updateTable('schools')
    .set({ syncedThrough: subMinutes(simulator.clock.getNow(), INITIAL_OUTAGE_MINUTES) })
    .where('id', '=', SAMPLE_SCHOOL.id)
    .execute();
}

export async function resumeSchoolFeed(simulator: Simulator): Promise<void> {
  const heldRequests = simulator.heldRequests ?? [];
  simulator.heldRequests = null;
  for (const { stream, records } of heldRequests) await simulator.postFeed(stream, records);
  await sendHeartbeat(simulator);
}
