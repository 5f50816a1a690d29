import type { BookingStatus, NewBooking } from '@balam/contract/bookings';
import type { Club } from '@balam/contract/clubs';
import type { BooleanColumnWithDefault } from './columns.ts';

export interface ClubTables {
  /** A deleted club or slot keeps its row, because bookings refer to it. */
  clubs: Club & { timeZone: string; isDeleted: BooleanColumnWithDefault };
  /** One row, whose `version` changes in every transaction that changes `clubs`. */
  clubCatalog: { id: number; version: string };
  clubSlots: {
    id: string;
    clubId: string;
    startsAt: Date;
    capacity: number;
    /** Places taken outside this app. */
    booked: number;
    isDeleted: BooleanColumnWithDefault;
  };
  bookings: NewBooking & {
    id: string;
    parentId: number | null;
    status: BookingStatus;
    createdAt: Date;
  };
}
