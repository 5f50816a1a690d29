import type { Child } from '@balam/contract/children';
import { mapValues } from 'es-toolkit';
import type { ServerContext } from '../../infrastructure/context.ts';
import { TOGGLE_COLUMNS } from '../../infrastructure/database/tables/links.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { formatInstant, getUtcOffsetMinutes } from '../../infrastructure/schoolTime.ts';
import type { LinkKey } from '../children/access.ts';
import {
  listLinkedChildren,
  listLinkedParents,
  type LinkedChildRow,
  type LinkedParentRow,
} from './queries.ts';

const VISIBLE_DIGIT_COUNT = 4;

export function maskPhone(phone: string): string {
  return `••• ${phone.slice(-VISIBLE_DIGIT_COUNT)}`;
}

function buildChild(row: LinkedChildRow, linkedParents: LinkedParentRow[], now: Date): Child {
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
  const linkedParents = await listLinkedParents(
    database,
    rows.map((row) => row.childId),
  );
  return rows.map((row) => buildChild(row, linkedParents, clock.getNow()));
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
