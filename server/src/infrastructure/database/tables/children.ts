import type { Generated } from 'kysely';

export interface ChildTables {
  schools: {
    id: string;
    name: string;
    timeZone: string;
    /** The greatest heartbeat; null for a school that never had one. */
    syncedThrough: Date | null;
  };
  children: {
    id: string;
    /** The current card. `cards` also holds the replaced ones. */
    cardNumber: string;
    firstName: string;
    lastName: string;
    birthDate: string;
    schoolId: string;
    className: string;
    leftAt: string | null;
    openingBalancesAt: Date | null;
  };
  cards: {
    cardNumber: string;
    childId: string;
    /** From when the number is this child's; the epoch for its first holder. */
    issuedAt: Generated<Date>;
  };
}
