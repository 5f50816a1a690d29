// Feed records for tests. The current time of every test is NOW, a Tuesday in Moscow.

export const TODAY = '2025-03-04';
export const NOW = `${TODAY}T15:00:00+03:00`;

export const SCHOOL = { id: 'school-1', name: 'Гимназия № 7', timeZone: 'Europe/Moscow' };

export const CHILD = {
  id: 'child-1',
  cardNumber: '9643000012345678',
  firstName: 'Алия',
  lastName: 'Сафина',
  birthDate: '2015-03-04',
  schoolId: SCHOOL.id,
  className: '5Б',
  openingBalances: { wallet: 50_000, transport: 42_000 },
};

export const OTHER_CHILD = {
  ...CHILD,
  id: 'child-2',
  cardNumber: '9643000087654321',
  firstName: 'Тимур',
};

export const SIBLING = {
  ...CHILD,
  id: 'sibling',
  cardNumber: '9643000055550001',
  firstName: 'Камиль',
  className: '2А',
};

export const UNRELATED_SCHOOL = {
  id: 'unrelated-school',
  name: 'Лицей № 2',
  timeZone: 'Europe/Samara',
};

export const UNRELATED_CHILD = {
  ...CHILD,
  id: 'unrelated-child',
  cardNumber: '9643000055550002',
  firstName: 'Мария',
  lastName: 'Орлова',
  schoolId: UNRELATED_SCHOOL.id,
};

export const BUCKWHEAT = { menuItemId: 'm17', name: 'Buckwheat with chicken', qty: 1, price: 9500 };

/** Returns the instant of a Moscow wall-clock `time`, given as `HH:mm` or `HH:mm:ss`. */
export function buildInstant(time, date = TODAY) {
  return `${date}T${time.padEnd(8, ':00')}+03:00`;
}

export function buildAttendanceRecord(direction, time, overrides = {}) {
  const { date, ...fields } = overrides;
  const at = buildInstant(time, date);
  return { id: `${direction}-${at}`, childId: CHILD.id, direction, at, gate: 'Main', ...fields };
}

/** Builds records from text such as `in 07:58, out 14:10`. */
export function buildAttendanceRecords(text, overrides) {
  return text.split(', ').map((event) => buildAttendanceRecord(...event.split(' '), overrides));
}

export function buildHeartbeatRecord(time, date) {
  return { schoolId: SCHOOL.id, syncedThrough: buildInstant(time, date) };
}

/** Without overrides this is the operator's sample purchase, which has no `id`. */
export function buildPurchaseRecord(overrides = {}) {
  const { price = BUCKWHEAT.price, ...fields } = overrides;
  return {
    type: 'purchase',
    cardNumber: CHILD.cardNumber,
    place: 'Canteen 2',
    occurredAt: buildInstant('12:10'),
    items: [{ ...BUCKWHEAT, price }],
    ...fields,
  };
}

export function buildTransitRecord(overrides = {}) {
  return {
    type: 'transit',
    cardNumber: CHILD.cardNumber,
    place: 'Bus 35',
    occurredAt: buildInstant('07:31'),
    amount: 4200,
    ...overrides,
  };
}

export function buildTopUpRecord(overrides = {}) {
  return {
    type: 'topup',
    cardNumber: CHILD.cardNumber,
    place: 'Bank',
    occurredAt: buildInstant('09:00'),
    amount: 30_000,
    accountKind: 'wallet',
    ...overrides,
  };
}

export function buildRefundRecord(overrides = {}) {
  return buildTopUpRecord({
    type: 'refund',
    refundedType: 'purchase',
    place: 'Canteen 2',
    occurredAt: buildInstant('12:20'),
    amount: 9500,
    ...overrides,
  });
}

export function buildAdjustmentRecord(overrides = {}) {
  return buildTopUpRecord({
    type: 'adjustment',
    place: 'Debited twice',
    occurredAt: buildInstant('14:00'),
    amount: 9500,
    ...overrides,
  });
}

export function buildRefusalRecord(overrides = {}) {
  return buildPurchaseRecord({
    type: 'refusedPurchase',
    reason: 'insufficientFunds',
    ...overrides,
  });
}

export function buildBalanceRecord(balance, overrides = {}) {
  return { childId: CHILD.id, accountKind: 'wallet', balance, asOf: NOW, ...overrides };
}

export const PUSH = {
  token: 'token-1',
  title: 'Balam',
  text: 'Text',
  ttlSeconds: 86_400,
  data: { id: 'n1', type: 'entry', childId: CHILD.id, occurredAt: NOW },
};

export const MENU_ITEM = {
  id: 'm17',
  schoolId: SCHOOL.id,
  name: BUCKWHEAT.name,
  category: 'Hot dishes',
  price: 9500,
  active: true,
};

export const GRADE = {
  id: 'grade-1',
  childId: CHILD.id,
  subject: 'Математика',
  value: 5,
  date: TODAY,
  workType: 'Ответ на уроке',
};
export const LESSON = {
  childId: CHILD.id,
  date: TODAY,
  index: 1,
  subject: 'Математика',
  start: '08:15',
  end: '09:00',
  room: '21',
};

/** Builds a day whose lessons run from 08:15 to 13:20. */
export function buildLessonRecords(overrides = {}) {
  return [
    { ...LESSON, ...overrides },
    { ...LESSON, index: 5, start: '12:40', end: '13:20', ...overrides },
  ];
}

export const HOMEWORK = { childId: CHILD.id, date: TODAY, subject: 'Математика', text: '№ 412' };

export function buildGradeRecords(values, overrides = {}) {
  const grade = { ...GRADE, ...overrides };
  return values.map((value, index) => ({ ...grade, id: `${grade.childId}-${index}`, value }));
}

/** Due in 3 days. */
export const LOAN = {
  id: 'loan-1',
  childId: CHILD.id,
  title: 'Шүрәле',
  author: 'Габдулла Тукай',
  issuedAt: '2025-02-21',
  dueAt: '2025-03-07',
};

export const CLUB = {
  id: 'club-1',
  name: 'Шахматы',
  category: 'Спорт',
  ageMin: 7,
  ageMax: 12,
  address: 'ул. Бутлерова, 7',
  lat: 55.79,
  lon: 49.13,
  description: 'Для начинающих',
};

/** Has one place left. */
export const SLOT = {
  id: 'slot-1',
  clubId: CLUB.id,
  startsAt: buildInstant('16:00', '2025-03-06'),
  capacity: 10,
  booked: 9,
};

export const STORY = {
  id: 'story-1',
  title: 'Healthy snacks',
  coverUrl: 'https://images.example/cover.png',
  publishedAt: NOW,
  pages: ['First page', 'Second page'].map((text) => ({
    text,
    imageUrl: 'https://images.example/page.png',
  })),
};
