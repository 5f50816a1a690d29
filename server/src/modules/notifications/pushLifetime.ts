import { differenceInSeconds } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import { getNotificationKind, type NotificationDetails } from './kinds/index.ts';

export const PUSH_LIFETIME_SECONDS = secondsInDay;

/** Returns the seconds until a notification's push expires; 0 or less once it has. */
export function calculatePushTtlSeconds(
  details: NotificationDetails,
  createdAt: Date,
  now: Date,
): number {
  const isAboutPresent = getNotificationKind(details.type).isAboutPresent?.(details);
  const startedAt = isAboutPresent ? createdAt : (details.at ?? createdAt);
  return PUSH_LIFETIME_SECONDS - differenceInSeconds(now, startedAt);
}
