import type { AttendanceRecord } from '@balam/contract/attendance';
import type { ChildRecord } from '@balam/contract/children';
import { buildSchoolInstant } from './calendar.ts';
import { MAIN_GATE } from './schoolDays.ts';

/** They never miss a day, so a sample child without an entry is noticed. */
export function generateClassmates(child: ChildRecord): ChildRecord[] {
  return ['Амир', 'София', 'Данияр', 'Ясмина'].map((firstName, index) => ({
    ...child,
    firstName,
    id: `${child.id}-classmate-${index}`,
    cardNumber: `${child.cardNumber}${index}`,
  }));
}

export function buildClassmateEntry(
  { id }: ChildRecord,
  date: string,
  time = '07:50',
): AttendanceRecord {
  return { childId: id, direction: 'in', at: buildSchoolInstant(date, time), gate: MAIN_GATE };
}
