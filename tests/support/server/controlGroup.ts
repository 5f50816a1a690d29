// The control group is SIBLING and UNRELATED_CHILD. No test acts on them, so their history must
// neither appear in another child's response nor change.
import { sql } from 'kysely';
import {
  buildAttendanceRecord,
  buildInstant,
  buildPurchaseRecord,
  buildTransitRecord,
  SIBLING,
  TODAY,
  UNRELATED_CHILD,
  UNRELATED_SCHOOL,
} from '../records.ts';

const UNRELATED_PHONE = '+79275550002';
const CONTROL_CHILDREN = [SIBLING, UNRELATED_CHILD];
const CONTROL_CHILD_IDS = CONTROL_CHILDREN.map(({ id }) => id);

export function isControlRow({ id, childId, phone }) {
  return (
    CONTROL_CHILD_IDS.includes(childId ?? id) ||
    id === UNRELATED_SCHOOL.id ||
    phone === UNRELATED_PHONE
  );
}

async function linkUnrelatedParent({ database, clock }) {
  const createdAt = clock.getNow();
  const { insertId } = await database
    .insertInto('parents')
    .values({ phone: UNRELATED_PHONE, language: 'ru', createdAt })
    .executeTakeFirst();
  const link = { parentId: Number(insertId), childId: UNRELATED_CHILD.id };
  await database
    .insertInto('parentChildren')
    .values({ ...link, lowBalanceThreshold: 20_000, linkedAt: createdAt })
    .execute();
  await database
    .insertInto('topUps')
    .values({
      ...link,
      id: 'unrelated-top-up',
      accountKind: 'wallet',
      amount: 11_100,
      status: 'pending',
      createdAt,
    })
    .execute();
}

export async function createControlGroup(server) {
  await server.postFeed('schools', UNRELATED_SCHOOL);
  await server.postFeed('children', CONTROL_CHILDREN);
  await linkUnrelatedParent(server);

  const days = CONTROL_CHILDREN.flatMap((child) =>
    ['2025-03-03', TODAY].map((date) => ({ ...child, date })),
  );
  await server.postFeed(
    'attendance',
    days.flatMap(({ id: childId, date }) => [
      buildAttendanceRecord('in', '07:11', { childId, date }),
      buildAttendanceRecord('out', '14:44', { childId, date }),
    ]),
  );
  await server.postFeed(
    'transactions',
    days.flatMap(({ cardNumber, date }) => [
      buildTransitRecord({ cardNumber, amount: 3333, occurredAt: buildInstant('06:55', date) }),
      buildPurchaseRecord({ cardNumber, price: 17_777, occurredAt: buildInstant('11:11', date) }),
    ]),
  );
}

/** Returns the control group's rows in every table that has a `childId`, by table name. */
export async function readControlRows(database) {
  const { rows: tables } = await sql`SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = DATABASE() AND column_name = 'childId'`.execute(database);
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database
      .selectFrom(name)
      .selectAll()
      .where('childId', 'in', CONTROL_CHILD_IDS)
      .execute();
  }
  return rowsByTable;
}
