import type { TextFormatter } from '../textFormatter.ts';
import type { BaseDetails, NotificationKind } from './kind.ts';

export interface EventDetails extends BaseDetails {
  type: 'entry' | 'exit';
  at: string;
  gate?: string;
  lateMinutes?: number;
  /** The `HH:mm` end of the lessons, for an exit during them. */
  lessonsEndTime?: string;
  /** The operator has deleted the event. */
  isCorrection?: boolean;
}

export interface MissedEntryDetails extends BaseDetails {
  lessonsStartTime: string;
}

const EVENT_TITLES = {
  entry: { ru: '{name}: вход в школу', tt: '{name} мәктәпкә керде', en: '{name} entered school' },
  exit: { ru: '{name}: выход из школы', tt: '{name} мәктәптән чыкты', en: '{name} left school' },
};
const CORRECTION_TITLES = {
  entry: {
    ru: '{name}: ошибочная отметка о входе',
    tt: '{name}: керү ялгыш теркәлгән',
    en: '{name}: an entry was recorded by mistake',
  },
  exit: {
    ru: '{name}: ошибочная отметка о выходе',
    tt: '{name}: чыгу ялгыш теркәлгән',
    en: '{name}: an exit was recorded by mistake',
  },
};
const RECORD_DELETED = {
  ru: 'Школа удалила эту отметку',
  tt: 'Мәктәп бу язманы бетерде',
  en: 'The school has removed this record',
};
const LATE_ENTRY = {
  ru: 'На {minutes} мин позже начала уроков',
  tt: 'Дәресләр башлангач {minutes} минуттан соң',
  en: '{minutes} min after lessons started',
};
const LESSONS_END = {
  ru: 'Уроки идут до {time}',
  tt: 'Дәресләр бетү вакыты — {time}',
  en: 'Lessons end at {time}',
};
const NO_ENTRY = {
  ru: '{name}: вход не отмечен',
  tt: '{name}: керү теркәлмәгән',
  en: '{name}: no entry recorded',
};
const LESSONS_START = {
  ru: 'Уроки начались в {time}',
  tt: 'Дәресләр башланды: {time}',
  en: 'Lessons started at {time}',
};

function describeEvent(
  { isCorrection, lateMinutes, lessonsEndTime, gate = '' }: EventDetails,
  { fillTemplate }: TextFormatter,
): string {
  if (isCorrection) return fillTemplate(RECORD_DELETED);
  if (lateMinutes) return fillTemplate(LATE_ENTRY, { minutes: lateMinutes });
  if (lessonsEndTime) return fillTemplate(LESSONS_END, { time: lessonsEndTime });
  return gate;
}

export const eventKind: NotificationKind<EventDetails> = {
  toggle: 'entryExit',
  buildContent(details, formatter) {
    const titles = details.isCorrection ? CORRECTION_TITLES : EVENT_TITLES;
    return {
      title: formatter.fillTemplate(titles[details.type]),
      detail: describeEvent(details, formatter),
    };
  },
};

export const missedEntryKind: NotificationKind<MissedEntryDetails> = {
  toggle: 'missedEntry',
  buildContent: ({ lessonsStartTime }, { fillTemplate }) => ({
    title: fillTemplate(NO_ENTRY),
    detail: fillTemplate(LESSONS_START, { time: lessonsStartTime }),
  }),
};
