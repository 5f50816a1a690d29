import type { AccountKind } from '@balam/contract/primitives';
import type { TransactionType } from '@balam/contract/transactions';

/**
 * The facts behind a notification's text, stored as JSON so that the text can be rendered in the
 * reader's current language. Stored rows depend on these fields. `at` is an ISO instant.
 */
export type NotificationDetails =
  | { type: 'entry'; at: string }
  | { type: 'exit'; at: string }
  | {
      type: 'spend';
      at: string;
      transactionType: Exclude<TransactionType, 'topup'>;
      amount: number;
      /** The item names, or the place of a transaction without items. */
      subject: string;
    }
  | { type: 'topup'; at: string; accountKind: AccountKind; amount: number }
  | { type: 'lowBalance'; at: string; amount: number }
  | { type: 'libraryDue'; title: string; dueAt: string }
  | { type: 'parentLinked'; at: string; maskedPhone: string };
