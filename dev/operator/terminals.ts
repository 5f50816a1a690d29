import type { AttendanceRecord, Direction } from '@balam/contract/attendance';
import type { ChildRecord } from '@balam/contract/children';
import type { TransactionRecord } from '@balam/contract/transactions';
import { buildPurchaseItem, SAMPLE_MENU } from '../sample-data/menu.ts';
import { BUS_RIDE, CANTEEN, MAIN_GATE } from '../sample-data/schoolDays.ts';
import { postSchoolRecords } from './schoolFeed.ts';
import type { Simulator } from './simulator.ts';

/** A child's card, held to a terminal at `instant`. */
export interface CardTap {
  child: ChildRecord;
  instant: string;
}

export async function sendAttendanceEvent(
  simulator: Simulator,
  { child, instant }: CardTap,
  direction: Direction,
): Promise<void> {
  const record: AttendanceRecord = {
    id: crypto.randomUUID(),
    childId: child.id,
    direction,
    at: instant,
    gate: MAIN_GATE,
  };
  await postSchoolRecords(simulator, 'attendance', [record]);
}

/** Deletes the child's entry and exit in the minute of the tap, if there are any. */
export function deleteAttendanceEvents(
  simulator: Simulator,
  { child, instant }: CardTap,
): Promise<void> {
  const records = ['in', 'out'].map((direction) => ({
    childId: child.id,
    direction,
    at: instant,
    deleted: true,
  }));
  return postSchoolRecords(simulator, 'attendance', records);
}

export async function sendRide(
  { postFeed }: Simulator,
  { child, instant }: CardTap,
): Promise<void> {
  const record: TransactionRecord = {
    ...BUS_RIDE,
    id: crypto.randomUUID(),
    cardNumber: child.cardNumber,
    occurredAt: instant,
  };
  await postFeed('transactions', [record]);
}

export async function sendPurchase(
  simulator: Simulator,
  { child, instant }: CardTap,
  menuItemIds: string[],
): Promise<void> {
  const items = SAMPLE_MENU.filter(({ id }) => menuItemIds.includes(id)).map(buildPurchaseItem);
  const purchase = {
    id: crypto.randomUUID(),
    cardNumber: child.cardNumber,
    place: CANTEEN,
    occurredAt: instant,
    items,
  };
  const hasBannedItem = simulator.banLists
    .get(child.id)
    ?.menuItemIds.some((id) => menuItemIds.includes(id));
  const record: TransactionRecord = hasBannedItem
    ? { ...purchase, type: 'refusedPurchase', reason: 'banned' }
    : { ...purchase, type: 'purchase' };
  await postSchoolRecords(simulator, 'transactions', [record]);
}
