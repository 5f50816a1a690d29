import type { Database } from '@balam/server/infrastructure/database/connection';
import { getBanList } from '@balam/server/modules/food-bans/queries';
import type { Simulator } from './simulator.ts';

/** The simulator has no storage, so it reads what earlier runs sent to it from the server's tables. */
export async function restoreSimulatorState(
  simulator: Simulator,
  database: Database,
): Promise<void> {
  for (const { childId } of await database.selectFrom('banLists').select('childId').execute()) {
    simulator.banLists.set(childId, await getBanList(database, childId));
  }

  const bookings = await database
    .selectFrom('bookings')
    .selectAll()
    .where('status', '=', 'requested')
    .execute();
  for (const { id, slotId, childId } of bookings) {
    simulator.unansweredBookings.set(id, { slotId, childId, status: 'requested' });
  }
}
