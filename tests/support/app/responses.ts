// API responses for screen tests.
import { BUCKWHEAT, buildInstant, CLUB, MENU_ITEM, NOW, SLOT, TODAY } from '../records.ts';

export const PARENT = { id: '1', phone: '+79123456789', language: 'en', biometricEnabled: false };
export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export const UNAUTHORIZED = {
  code: 'UNAUTHORIZED',
  message: 'The token is missing, expired or revoked',
};

export const ALIYA = {
  id: 'child-1',
  firstName: 'Aliya',
  lastName: 'Safina',
  birthDate: '2015-03-04',
  schoolName: 'School 7',
  schoolUtcOffsetMinutes: 180,
  className: '5B',
  cardLastDigits: '5678',
  balances: { wallet: 50_000, transport: 42_000 },
  lowBalanceThreshold: 20_000,
  notify: { entryExit: true, missedEntry: true, spending: true, lowBalance: true, library: true },
  today: buildDay(),
  syncedThrough: null,
  leftAt: null,
  otherParents: [],
};

export const TIMUR = {
  ...ALIYA,
  id: 'child-2',
  firstName: 'Timur',
  lastName: 'Safin',
  balances: { wallet: 77_700, transport: 1000 },
};

export const PURCHASE = {
  id: 't1',
  type: 'purchase',
  accountKind: 'wallet',
  amount: -9500,
  place: 'Canteen 2',
  occurredAt: buildInstant('12:10'),
  items: [BUCKWHEAT],
  fee: null,
  payerMaskedPhone: null,
  isPaidByCurrentParent: false,
};

export const TOP_UP = {
  id: 'top-up-1',
  childId: ALIYA.id,
  accountKind: 'wallet',
  amount: 30_000,
  fee: 0,
  status: 'pending',
  failureReason: null,
  isDismissed: false,
  creditedAmount: null,
  creditedAt: null,
  accountBalance: null,
  payerMaskedPhone: null,
  paymentUrl: 'https://pay.example/1',
  createdAt: buildInstant('14:55'),
};

export const DISH = { ...MENU_ITEM, ban: null, isUnbanPending: false };

export const BOOKING = {
  id: 'b1',
  slotId: SLOT.id,
  childId: TIMUR.id,
  parentId: '1',
  status: 'requested',
  createdAt: NOW,
  clubName: CLUB.name,
  address: CLUB.address,
  startsAt: SLOT.startsAt,
};

export const SPENDING = {
  month: '2025-03',
  cafeteriaTotal: 11_500,
  transportTotal: 4200,
  topUpTotal: 0,
  days: [{ date: TODAY, cafeteria: 11_500, transport: 4200 }],
  topItems: [],
};

export const LUNCH = {
  items: [BUCKWHEAT],
  total: 9500,
  discountTotal: 0,
  refundedTotal: 0,
  paidAt: buildInstant('12:10'),
};

/** Builds a day from events such as `['in 07:58', 'out 14:10']`. */
export function buildDay(eventDescriptions = [], { date = TODAY, ...overrides } = {}) {
  const events = eventDescriptions
    .map((eventDescription) => eventDescription.split(' '))
    .map(([direction, time]) => ({ direction, at: buildInstant(time, date), gate: 'Main gate' }));
  return {
    date,
    events,
    status: events.length > 0 ? 'attended' : 'unknown',
    lessonsStartAt: buildInstant('08:15', date),
    lessonsEndAt: buildInstant('13:20', date),
    durationMinutes: null,
    lateMinutes: null,
    earlyExitMinutes: null,
    firstEntryAt: events.find(({ direction }) => direction === 'in')?.at ?? null,
    lastExitAt: events.findLast(({ direction }) => direction === 'out')?.at ?? null,
    lastDirection: events.at(-1)?.direction ?? null,
    ...overrides,
  };
}

export function buildMonth(days, overrides = {}) {
  return {
    month: '2025-03',
    days,
    syncedThrough: null,
    attendedDayCount: 9,
    missedDayCount: 0,
    lateDayCount: 0,
    medianEntryTime: '07:55',
    ...overrides,
  };
}

export function buildSummary(overrides = {}) {
  return {
    date: TODAY,
    syncedThrough: null,
    attendance: buildDay(),
    lunch: null,
    refusedPurchase: null,
    pendingTopUps: [],
    estimatedRemainingDayCount: null,
    ...overrides,
  };
}
