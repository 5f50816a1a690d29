import type { AttendanceRecord, Direction } from '@balam/contract/attendance';
import type { ChildRecord } from '@balam/contract/children';
import type { TransactionRecord } from '@balam/contract/transactions';
import { buildPurchaseItem, SAMPLE_MENU } from '../sample-data/menu.ts';
import { BUS_RIDE, CANTEEN, MAIN_GATE } from '../sample-data/schoolDays.ts';
import type { Simulator } from './simulator.ts';

/** A child's card, held to a terminal at `instant`. */
export interface CardTap {
  child: ChildRecord;
  instant: string;
}

export async function sendAttendanceEvent(
  { postFeed }: Simulator,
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
  await postFeed('attendance', [record]);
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
  await simulator.postFeed('transactions', [record]);
}
