import type { InboxItem, PushData } from '@balam/contract/notifications';
import type { Language } from '@balam/contract/primitives';
import { formatInstant, getLocalDate } from '../../infrastructure/schoolTime.ts';
import { getNotificationKind, type NotificationDetails } from './kinds/index.ts';
import { createTextFormatter, type TextFormatter } from './textFormatter.ts';

/** A stored notification with the child's current time zone. */
export interface NotificationSource {
  id: string;
  parentId: number;
  childId: string;
  detailsJson: string;
  createdAt: Date;

  timeZone: string;
}

export interface RenderedNotification extends Pick<InboxItem, 'title' | 'detail'> {
  data: PushData;
  details: NotificationDetails;
  formatter: TextFormatter;
}

export function renderNotification(
  source: NotificationSource & { childName: string },
  language: Language,
  now: Date,
): RenderedNotification {
  const details = JSON.parse(source.detailsJson) as NotificationDetails;
  const { type, at = source.createdAt, timeZone = source.timeZone } = details;
  const formatter = createTextFormatter(language, source.childName, getLocalDate(now, timeZone));
  const content = getNotificationKind(type).buildContent(details, formatter);
  const data: PushData = {
    id: source.id,
    type,
    childId: source.childId,
    occurredAt: formatInstant(new Date(at), timeZone),
    transactionId: content.transactionId ?? null,
    transactionType: content.transactionType ?? null,
    accountKind: content.accountKind ?? null,
    isFailedTopUp: content.isFailedTopUp ?? false,
  };
  return { title: content.title, detail: content.detail, data, details, formatter };
}

export function composeText({ title, detail, data, formatter }: RenderedNotification): string {
  const headline = `${title} ${formatter.formatTime(data.occurredAt)}`;
  return detail ? `${headline}. ${detail}` : headline;
}
