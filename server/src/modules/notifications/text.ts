import { formatKopecks } from '@balam/contract/money';
import type { NotificationType } from '@balam/contract/notifications';
import type { Language } from '@balam/contract/primitives';
import { getDatePart, getTimePart } from '@balam/contract/wallClock';
import { mapValues } from 'es-toolkit';
import { formatInstant, getLocalDate } from '../../infrastructure/schoolTime.ts';
import type { NotificationDetails } from './details.ts';
import { selectTemplate } from './kinds.ts';
import { TEMPLATES, type TemplateName } from './templates.ts';

/** A stored notification with the child's current name and time zone. */
export interface NotificationSource {
  id: string;
  childId: string;
  detailsJson: string;
  createdAt: Date;
  firstName: string;
  timeZone: string;
}

const DATE_FORMATS = mapValues(
  { ru: 'ru', tt: 'tt', en: 'en-GB' },
  (locale) => new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
);

/** Replaces placeholders in one pass, so braces inside a value stay text. */
function fillTemplate(
  name: TemplateName,
  language: Language,
  values: Record<string, string>,
): string {
  return TEMPLATES[name][language]
    .replace(/{(\w+)}/g, (_, key: string) => values[key] ?? '')
    .trim();
}

function formatEventTime(
  details: NotificationDetails,
  { createdAt, timeZone }: NotificationSource,
  language: Language,
): string {
  if (details.type === 'libraryDue') return DATE_FORMATS[language].format(new Date(details.dueAt));

  const instant = formatInstant(new Date(details.at), timeZone);
  const time = getTimePart(instant);
  if (getDatePart(instant) === getLocalDate(createdAt, timeZone)) {
    return fillTemplate('time', language, { time });
  }
  return fillTemplate('dateAndTime', language, {
    time,
    date: DATE_FORMATS[language].format(new Date(getDatePart(instant))),
  });
}

export function renderNotification(
  source: NotificationSource,
  language: Language,
): { type: NotificationType; text: string } {
  const details = JSON.parse(source.detailsJson) as NotificationDetails;
  const { name, values } = selectTemplate(details.type, details);
  const text = fillTemplate(name, language, {
    ...values,
    name: source.firstName,
    time: formatEventTime(details, source, language),
    amount: 'amount' in details ? formatKopecks(details.amount, language) : '',
  });
  return { type: details.type, text };
}
