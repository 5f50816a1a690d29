import type { Child } from '@balam/contract/children';
import { getEnclosingRange } from '@balam/contract/dateRange';
import { VISIBLE_DIGIT_COUNT } from '@balam/contract/limits';
import { maskPhone } from '@balam/contract/phone';
import { mapValues } from 'es-toolkit';
import type { ServerContext } from '../../infrastructure/context.ts';
import { TOGGLE_COLUMNS } from '../../infrastructure/database/tables/links.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import {
  formatInstant,
  getLocalDate,
  getUtcOffsetMinutes,
} from '../../infrastructure/schoolTime.ts';
import { loadAttendanceDays, type GetAttendanceDay } from '../attendance/days.ts';
import type { LinkKey } from '../children/access.ts';
import {
  listLinkedChildren,
  listLinkedParents,
  type LinkedChildRow,
  type LinkedParentRow,
} from './queries.ts';

function buildChild(
  row: LinkedChildRow,
  linkedParents: LinkedParentRow[],
  getDay: GetAttendanceDay,
  now: Date,
): Child {
  return {
    id: row.childId,
    firstName: row.firstName,
    lastName: row.lastName,
    birthDate: row.birthDate,
    schoolName: row.schoolName,
    schoolUtcOffsetMinutes: getUtcOffsetMinutes(now, row.timeZone),
    className: row.className,
    cardLastDigits: row.cardNumber.slice(-VISIBLE_DIGIT_COUNT),
    balances: { wallet: row.walletBalance, transport: row.transportBalance },
    lowBalanceThreshold: row.lowBalanceThreshold,
    notify: mapValues(TOGGLE_COLUMNS, (column) => Boolean(row[column])),
    today: getDay(row, getLocalDate(now, row.timeZone)),
    syncedThrough: row.syncedThrough && formatInstant(row.syncedThrough, row.timeZone),
    leftAt: row.leftAt,
    otherParents: linkedParents
      .filter(({ childId, parentId }) => childId === row.childId && parentId !== row.parentId)
      .map(({ phone, linkedAt }) => ({
        maskedPhone: maskPhone(phone),
        linkedAt: formatInstant(linkedAt, row.timeZone),
      })),
  };
}

export async function listChildren(
  { database, clock }: ServerContext,
  parentId: number,
): Promise<Child[]> {
  const rows = await listLinkedChildren(database, parentId);
  if (rows.length === 0) return [];

  const now = clock.getNow();
  const childIds = rows.map((row) => row.childId);
  const range = getEnclosingRange(rows.map((row) => getLocalDate(now, row.timeZone)));
  const [linkedParents, getDay] = await Promise.all([
    listLinkedParents(database, childIds),
    loadAttendanceDays(database, rows, range, now),
  ]);
  return rows.map((row) => buildChild(row, linkedParents, getDay, now));
}

export async function getChild(
  context: ServerContext,
  { parentId, childId }: LinkKey,
): Promise<Child> {
  const children = await listChildren(context, parentId);
  const child = children.find(({ id }) => id === childId);
  if (!child) throw new ApiError(NOT_FOUND);
  return child;
}
