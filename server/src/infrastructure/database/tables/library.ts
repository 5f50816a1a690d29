import type { LoanRecord } from '@balam/contract/library';

export interface LibraryTables {
  libraryLoans: LoanRecord & { lastReminderDate: string | null };
}
