import type { AttendanceRecord, Direction } from '@balam/contract/attendance';
import type { ChildRecord } from '@balam/contract/children';
import { accountKindSchema } from '@balam/contract/primitives';
import { calculateItemsTotal } from '@balam/contract/purchaseItems';
import type { TransactionRecord } from '@balam/contract/transactions';
import { addMinutes, getISODay, getISOWeek, parseISO } from 'date-fns';
import { sumBy } from 'es-toolkit';
import { createRandom } from '../random.ts';
import { buildSchoolInstant } from './calendar.ts';
import { buildPurchaseItem, SAMPLE_MENU } from './menu.ts';

export const MAIN_GATE = 'Главный вход';
export const CANTEEN = 'Столовая 2';
export const BUS_RIDE = { type: 'transit', place: 'Автобус 35', amount: 4200 } as const;

interface Activity {
  attendance: AttendanceRecord[];
  transactions: TransactionRecord[];
}

/** Every other week has an early exit on Monday, a missed Tuesday and a late Wednesday. */
function getIncident(date: string): 'early' | 'missed' | 'late' | undefined {
  const day = parseISO(date);
  return getISOWeek(day) % 2 === 1
    ? (['early', 'missed', 'late'] as const)[getISODay(day) - 1]
    : undefined;
}

/** Every run generates the same records for one `seed` and `date`. */
function generateSchoolDay(
  { id: childId, cardNumber }: ChildRecord,
  date: string,
  seed: string,
): Activity {
  const random = createRandom(`${seed} ${date}`);
  const incident = getIncident(date);
  const activity: Activity = { attendance: [], transactions: [] };

  function pickInstant(time: string, maxDelayMinutes: number): string {
    return addMinutes(
      buildSchoolInstant(date, time),
      random.pickInteger(0, maxDelayMinutes),
    ).toISOString();
  }

  function addAttendanceEvent(direction: Direction, at: string, gate = MAIN_GATE): void {
    activity.attendance.push({ id: `${childId}-${at}`, childId, direction, at, gate });
  }

  function addPurchase(occurredAt: string, categories: string[]): void {
    const items = categories.map((category) =>
      buildPurchaseItem(random.pickItem(SAMPLE_MENU.filter((item) => item.category === category))),
    );
    activity.transactions.push({ type: 'purchase', cardNumber, place: CANTEEN, occurredAt, items });
  }

  const isRandomAbsence = random.pickBoolean(0.05) && !incident;
  if (isRandomAbsence || incident === 'missed') return activity;

  activity.transactions.push({ ...BUS_RIDE, cardNumber, occurredAt: pickInstant('07:20', 12) });
  addAttendanceEvent('in', pickInstant(incident === 'late' ? '08:30' : '07:46', 18));
  if (random.pickBoolean(0.3)) addPurchase(pickInstant('09:35', 10), ['Буфет']);
  if (incident === 'early') {
    addAttendanceEvent('out', pickInstant('10:15', 15));
    return activity;
  }
  if (random.pickBoolean(0.15)) {
    addAttendanceEvent('out', pickInstant('11:00', 5), 'Спортзал');
    addAttendanceEvent('in', pickInstant('11:35', 5), 'Спортзал');
  }
  addPurchase(pickInstant('12:00', 20), ['Горячее', 'Напитки']);
  if (random.pickBoolean(0.93)) addAttendanceEvent('out', pickInstant('13:40', 60));
  if (random.pickBoolean(0.7)) {
    activity.transactions.push({ ...BUS_RIDE, cardNumber, occurredAt: pickInstant('14:45', 15) });
  }
  return activity;
}

/** The week starts with top-ups of about what it will cost, which keeps the balances steady. */
export function generateSchoolWeek(child: ChildRecord, dates: string[], seed: string): Activity {
  const days = dates.map((date) => generateSchoolDay(child, date, seed));
  const debits = days.flatMap((day) => day.transactions);
  const costs = {
    wallet: sumBy(debits, (record) =>
      record.type === 'purchase' ? calculateItemsTotal(record.items) : 0,
    ),
    transport: sumBy(debits, (record) => (record.type === 'transit' ? record.amount : 0)),
  };
  const topUps = accountKindSchema.options.map((accountKind): TransactionRecord => ({
    type: 'topup',
    cardNumber: child.cardNumber,
    place: 'Онлайн-банк',
    occurredAt: buildSchoolInstant(dates[0] ?? '', '07:00'),
    accountKind,
    amount: Math.round(costs[accountKind] / 10_000) * 10_000,
  }));
  return {
    attendance: days.flatMap((day) => day.attendance),
    transactions: [...topUps, ...debits],
  };
}
