import { SAMPLE_CHILDREN, SAMPLE_SCHOOL } from '../../dev/sample-data/children.ts';
import { buildPurchaseItem, SAMPLE_MENU } from '../../dev/sample-data/menu.ts';
import { copySampleChild, createChild, createParent, postFeed } from '../support/backend/client.ts';
import {
  buildAdjustmentRecord,
  buildAttendanceRecord,
  buildInstant,
  buildLessonRecords,
  buildPurchaseRecord,
  buildRefundRecord,
  buildRefusalRecord,
} from '../support/records.ts';
import { PREVIEW_NOW } from './preview.ts';

export function createSampleSiblings() {
  return Promise.all(SAMPLE_CHILDREN.slice(0, 2).map(copySampleChild));
}

export async function createOnlyChild() {
  return [await createChild()];
}

const FIRST_NAMES = ['Абдулхамид-Мухамметзакир', 'Гөлчәчәк', 'Тимур', 'Алия', 'Ян'];

/** The first child has a seven-digit balance and the second a negative one. */
export async function createLargeFamily() {
  const children = await Promise.all(
    FIRST_NAMES.map((firstName, index) =>
      createChild({
        firstName,
        openingBalances:
          index === 0
            ? { wallet: 100_000_000, transport: 100_000_000 }
            : { wallet: 5000, transport: -4200 },
      }),
    ),
  );
  const { id: childId, cardNumber } = children[1];
  await postFeed(
    'transactions',
    buildPurchaseRecord({ cardNumber, occurredAt: PREVIEW_NOW, price: 99_999_950 }),
  );
  await postFeed(
    'attendance',
    ...[
      ['in', '07:58'],
      ['out', '12:30'],
    ].map((eventDescription) =>
      buildAttendanceRecord(...eventDescription, { childId, date: '2027-01-21' }),
    ),
  );
  return children;
}

export async function createChildOfStoppedFeed() {
  const schoolId = crypto.randomUUID();
  await postFeed('schools', { ...SAMPLE_SCHOOL, id: schoolId });
  const child = await createChild({ schoolId });
  await postFeed('lessons', ...buildLessonRecords({ childId: child.id, date: '2027-01-21' }));
  await postFeed('heartbeats', { schoolId, syncedThrough: '2027-01-21T07:20:00+03:00' });
  return [child];
}

/** The child has an adjustment, a subsidised lunch, a refund, a refusal and another parent's top-ups. */
export async function createChildWithMoneyIncidents() {
  const child = await createChild({ wallet: 1000 });
  const items = SAMPLE_MENU.slice(3, 5).map(buildPurchaseItem);

  function buildTap(time) {
    return {
      cardNumber: child.cardNumber,
      occurredAt: buildInstant(time, '2027-01-21'),
      place: 'Столовая 2',
    };
  }

  await postFeed(
    'transactions',
    buildAdjustmentRecord({ ...buildTap('09:00'), place: 'Покупка списана дважды', amount: 4550 }),
    buildPurchaseRecord({
      ...buildTap('11:10'),
      items: [{ ...items[0], qty: 0.5 }, items[1]],
      amount: 3375,
    }),
    buildRefundRecord({ ...buildTap('11:20'), amount: 1000 }),
    buildRefusalRecord({ ...buildTap('12:10'), items: [items[0]] }),
  );
  const { client } = await createParent([child]);
  const request = { childId: child.id, accountKind: 'transport', amount: 50_000 };
  const [{ data: topUp }] = await Promise.all([1, 2, 3].map(() => client.post('/topups', request)));
  await postFeed('payments', {
    topUpId: topUp.id,
    status: 'succeeded',
    amount: 50_000,
    ...buildTap('12:15'),
  });
  return [child];
}
