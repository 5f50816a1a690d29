import type { BookingStatus, NewBooking } from '@balam/contract/bookings';
import type { Club } from '@balam/contract/clubs';
import type { Grade, Homework, Lesson } from '@balam/contract/diary';
import type { LoanRecord } from '@balam/contract/library';

/** Stands for an absent `lessonIndex`, because a key column cannot be null. */
export const NO_LESSON_INDEX = -1;

export interface SchoolLifeTables {
  grades: Omit<Grade, 'value'> & { value: string };
  lessons: Lesson;
  homework: Omit<Homework, 'lessonIndex'> & { lessonIndex: number };
  libraryLoans: LoanRecord & { lastReminderDate: string | null };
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
  stories: {
    id: string;
    title: string;
    coverUrl: string;
    pagesJson: string;
    publishedAt: Date;
  };
  storyViews: {
    parentId: number;
    storyId: string;
  };
}
