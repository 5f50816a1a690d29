import type { AttendanceRecord, Direction } from '@balam/contract/attendance';
import type { ChildRecord } from '@balam/contract/children';
import type { PurchaseItem } from '@balam/contract/purchaseItems';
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

export function buildTransactionRecord({ child, instant }: CardTap, fields: object): object {
  return { id: crypto.randomUUID(), cardNumber: child.cardNumber, occurredAt: instant, ...fields };
}

export function listPurchaseItems(menuItemIds: string[]): PurchaseItem[] {
  return SAMPLE_MENU.filter(({ id }) => menuItemIds.includes(id)).map(buildPurchaseItem);
}

export function sendTransaction(
  { postFeed }: Simulator,
  tap: CardTap,
  fields: object,
): Promise<void> {
  return postFeed('transactions', [buildTransactionRecord(tap, fields)]);
}

export function sendRide(simulator: Simulator, tap: CardTap): Promise<void> {
  return sendTransaction(simulator, tap, BUS_RIDE);
}

export function sendTillRecord(simulator: Simulator, tap: CardTap, fields: object): Promise<void> {
  const record = buildTransactionRecord(tap, { place: CANTEEN, ...fields });
  return postSchoolRecords(simulator, 'transactions', [record]);
}

/** Sends a refusal instead when one of `items` is banned. */
export function sendPurchase(
  simulator: Simulator,
  tap: CardTap,
  items: PurchaseItem[],
  amount?: number,
): Promise<void> {
  const bannedIds = simulator.banLists.get(tap.child.id)?.menuItemIds ?? [];
  const fields = items.some(({ menuItemId }) => bannedIds.includes(menuItemId))
    ? { type: 'refusedPurchase', reason: 'banned' }
    : { type: 'purchase', amount };
  return sendTillRecord(simulator, tap, { ...fields, items });
}
