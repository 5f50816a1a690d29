import type { ToggleName } from '@balam/contract/children';
import type { PushData } from '@balam/contract/notifications';
import type { TextFormatter } from '../textFormatter.ts';

/**
 * The facts behind a notification, stored as JSON so that its text can be rendered in the reader's
 * current language. Stored rows depend on the keys, so a key that is added later is optional.
 */
export interface BaseDetails {
  /** The event's instant. The default is the notification's creation. */
  at?: string;
  /** The zone in which `at` is shown. The default is that of the child's current school. */
  timeZone?: string;
}

export interface NotificationContent extends Partial<
  Pick<PushData, 'transactionId' | 'transactionType' | 'accountKind' | 'isFailedTopUp'>
> {
  title: string;
  detail: string;
}

export interface NotificationKind<Details> {
  /** Null for a type that is always sent. */
  toggle: ToggleName | null;
  /** The push of such a notification expires after its creation rather than after its event. */
  isAboutPresent?: (details: Details) => boolean;
  buildContent: (details: Details, formatter: TextFormatter) => NotificationContent;
}
