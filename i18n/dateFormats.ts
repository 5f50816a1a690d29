import type { Language } from '@balam/contract/primitives';
import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';

const TATAR_MONTHS = [
  'гыйнвар',
  'февраль',
  'март',
  'апрель',
  'май',
  'июнь',
  'июль',
  'август',
  'сентябрь',
  'октябрь',
  'ноябрь',
  'декабрь',
] as const;
const TATAR_WEEKDAYS = [
  'якшәмбе',
  'дүшәмбе',
  'сишәмбе',
  'чәршәмбе',
  'пәнҗешәмбе',
  'җомга',
  'шимбә',
] as const;
const TATAR_SHORT_WEEKDAYS = ['як', 'дш', 'сш', 'чш', 'пҗ', 'җм', 'шм'] as const;

// date-fns has no Tatar locale. The patterns below need only month and weekday names.
const tt: Locale = {
  ...ru,
  code: 'tt',
  localize: {
    ...ru.localize,
    month: (month) => TATAR_MONTHS[month],
    day: (day, options) => (options?.width === 'wide' ? TATAR_WEEKDAYS : TATAR_SHORT_WEEKDAYS)[day],
  },
};

export const DATE_LOCALES: Record<Language, Locale> = { ru, tt, en: enGB };

export const DATE_PATTERNS = {
  day: 'd',
  shortWeekday: 'EEEEEE',
  shortWeekdayDay: 'EEEEEE, d',
  dayMonth: 'd\u00a0MMMM',
  weekdayDayMonth: 'EEEE, d\u00a0MMMM',
  monthYear: 'LLLL yyyy',
  full: 'd MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;
