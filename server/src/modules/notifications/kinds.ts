import type { ToggleName } from '@balam/contract/children';
import type { NotificationType } from '@balam/contract/notifications';
import type { NotificationDetails } from './details.ts';
import type { TemplateName } from './templates.ts';

type DetailsOf<Type> = Extract<NotificationDetails, { type: Type }>;

interface TemplateSelection {
  name: TemplateName;
  values?: Record<string, string>;
}

interface NotificationKind<Details> {
  /** Null for a type that is always sent. */
  toggle: ToggleName | null;
  selectTemplate: (details: Details) => TemplateSelection;
}

export const NOTIFICATION_KINDS: { [Type in NotificationType]: NotificationKind<DetailsOf<Type>> } =
  {
    entry: { toggle: 'entryExit', selectTemplate: ({ type }) => ({ name: type }) },
    exit: { toggle: 'entryExit', selectTemplate: ({ type }) => ({ name: type }) },
    spend: {
      toggle: 'spending',
      selectTemplate: ({ transactionType, subject: itemNames }) => ({
        name: transactionType,
        values: { itemNames },
      }),
    },
    topup: { toggle: null, selectTemplate: ({ accountKind }) => ({ name: `${accountKind}TopUp` }) },
    lowBalance: { toggle: 'lowBalance', selectTemplate: ({ type }) => ({ name: type }) },
    libraryDue: {
      toggle: 'library',
      selectTemplate: ({ type, title }) => ({ name: type, values: { title } }),
    },
    parentLinked: {
      toggle: null,
      selectTemplate: ({ type, maskedPhone }) => ({ name: type, values: { maskedPhone } }),
    },
  };

export function selectTemplate<Type extends NotificationType>(
  type: Type,
  details: DetailsOf<Type>,
): TemplateSelection {
  return NOTIFICATION_KINDS[type].selectTemplate(details);
}
