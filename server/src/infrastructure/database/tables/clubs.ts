import type { BookingStatus, NewBooking } from '@balam/contract/bookings';
import type { Club } from '@balam/contract/clubs';

export interface ClubTables {
  clubs: Club & { timeZone: string };
  clubSlots: {
    id: string;
    clubId: string;
    startsAt: Date;
    capacity: number;
    /** Places taken outside this app. */
    booked: number;
  };
  bookings: NewBooking & {
    id: string;
    parentId: number | null;
    status: BookingStatus;
    createdAt: Date;
  };
}
