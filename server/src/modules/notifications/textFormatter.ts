import { formatKopecks, formatSignedKopecks } from '@balam/contract/money';
import type { Language } from '@balam/contract/primitives';
import { getDatePart, getTimePart } from '@balam/contract/wallClock';
import { mapValues } from 'es-toolkit';
import type { LocalizedText } from '../../infrastructure/http/language.ts';

/** Formats the text of one reader's notification. The data has no gender, so templates are neutral. */
export interface TextFormatter {
  /** Replaces `{name}` with the child's name, and other placeholders with `values`. */
  fillTemplate: (template: LocalizedText, values?: Record<string, string | number>) => string;
  formatMoney: (amountKopecks: number) => string;
  formatSignedMoney: (amountKopecks: number) => string;
  formatDate: (date: string) => string;
  /** Returns the wall clock of `instant` with its preposition, and its date unless that is today. */
  formatTime: (instant: string) => string;
}

const DATE_FORMATS = mapValues(
  { ru: 'ru', tt: 'tt', en: 'en-GB' },
  (locale) => new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
);
const TIME = { ru: 'в {time}', tt: '({time})', en: 'at {time}' };
const DATE_AND_TIME = { ru: '{date} в {time}', tt: '({date}, {time})', en: 'on {date} at {time}' };

export function createTextFormatter(
  language: Language,
  childName: string,
  today: string,
): TextFormatter {
  const formatter: TextFormatter = {
    // One pass, so that braces inside a value stay text.
    fillTemplate: (template, values = {}) =>
      template[language].replace(/{(\w+)}/g, (_, key: string) =>
        key === 'name' ? childName : String(values[key]),
      ),
    formatMoney: (amountKopecks) => formatKopecks(amountKopecks, language),
    formatSignedMoney: (amountKopecks) => formatSignedKopecks(amountKopecks, language),
    formatDate: (date) => DATE_FORMATS[language].format(new Date(date)),
    formatTime(instant) {
      const date = getDatePart(instant);
      const time = getTimePart(instant);
      return date === today
        ? formatter.fillTemplate(TIME, { time })
        : formatter.fillTemplate(DATE_AND_TIME, { time, date: formatter.formatDate(date) });
    },
  };
  return formatter;
}
