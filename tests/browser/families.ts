import { SAMPLE_CHILDREN, SAMPLE_SCHOOL } from '../../dev/sample-data/children.ts';
import { copySampleChild, createChild, postFeed } from '../support/backend/client.ts';
import {
  buildAttendanceRecord,
  buildLessonRecords,
  buildPurchaseRecord,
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
