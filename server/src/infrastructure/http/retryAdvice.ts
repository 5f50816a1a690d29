import type { Language } from '@balam/contract/primitives';
import { minutesInHour, secondsInMinute } from 'date-fns/constants';

const UNIT_NAMES = {
  ru: { hour: 'ч', minute: 'мин', second: 'с' },
  tt: { hour: 'сәгать', minute: 'минут', second: 'секунд' },
  en: { hour: 'h', minute: 'min', second: 's' },
};

/** Rounds up, so that a retry after the stated time is never too early. */
function formatDuration(seconds: number, language: Language): string {
  const { hour, minute, second } = UNIT_NAMES[language];
  if (seconds < secondsInMinute) return `${seconds} ${second}`;

  const totalMinutes = Math.ceil(seconds / secondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [hours && `${hours} ${hour}`, minutes && `${minutes} ${minute}`].filter(Boolean).join(' ');
}

export function formatRetryAdvice(retryAfterSeconds: number, language: Language): string {
  const duration = formatDuration(retryAfterSeconds, language);
  return {
    ru: `Попробуйте через ${duration}`,
    tt: `${duration} көтеп, кабатлагыз`,
    en: `Try again in ${duration}`,
  }[language];
}
