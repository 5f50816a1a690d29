import type { BaseDetails, NotificationKind } from './kind.ts';

export interface LibraryDueDetails extends BaseDetails {
  title: string;
  dueAt: string;
  /** How many books besides `title` are due on that date. */
  otherBookCount?: number;
}

const TITLE = {
  ru: '{name}: напоминание библиотеки',
  tt: '{name}: китапханә искәртүе',
  en: '{name}: library reminder',
};
const ONE_BOOK = {
  ru: 'Срок возврата книги «{title}» — {date}',
  tt: '«{title}» китабын кайтару көне — {date}',
  en: '“{title}” is due back on {date}',
};
const SEVERAL_BOOKS = {
  ru: 'Срок возврата книги «{title}» и ещё {count} — {date}',
  tt: '«{title}» һәм тагын {count} китапны кайтару көне — {date}',
  en: '“{title}” and {count} more are due back on {date}',
};

export const libraryDueKind: NotificationKind<LibraryDueDetails> = {
  toggle: 'library',
  isAboutPresent: () => true,
  buildContent: ({ title, dueAt, otherBookCount = 0 }, { fillTemplate, formatDate }) => ({
    title: fillTemplate(TITLE),
    detail: fillTemplate(otherBookCount === 0 ? ONE_BOOK : SEVERAL_BOOKS, {
      title,
      count: otherBookCount,
      date: formatDate(dueAt),
    }),
  }),
};
