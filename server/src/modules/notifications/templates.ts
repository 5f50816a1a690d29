import type { LocalizedText } from '../../infrastructure/http/language.ts';

// `{time}` is the event's time with its preposition. The data has no gender, so the wording is neutral.
export const TEMPLATES = {
  entry: {
    ru: '{name}: вход в школу {time}',
    tt: '{name} мәктәпкә керде: {time}',
    en: '{name} entered school {time}',
  },
  exit: {
    ru: '{name}: выход из школы {time}',
    tt: '{name} мәктәптән чыкты: {time}',
    en: '{name} left school {time}',
  },
  purchase: {
    ru: '{name}: покупка на {amount} {time}. {itemNames}',
    tt: '{name}: сатып алу {amount}, {time}. {itemNames}',
    en: '{name} spent {amount} {time}. {itemNames}',
  },
  transit: {
    ru: '{name}: поездка за {amount} {time}. {itemNames}',
    tt: '{name}: юл хакы {amount}, {time}. {itemNames}',
    en: '{name} paid {amount} for a ride {time}. {itemNames}',
  },
  refund: {
    ru: '{name}: возврат {amount} {time}. {itemNames}',
    tt: '{name}: {amount} кире кайтарылды, {time}. {itemNames}',
    en: '{name} was refunded {amount} {time}. {itemNames}',
  },
  walletTopUp: {
    ru: '{name}: кошелёк пополнен на {amount} {time}',
    tt: '{name}: янчыкка {amount} өстәлде, {time}',
    en: '{name}: wallet topped up by {amount} {time}',
  },
  transportTopUp: {
    ru: '{name}: транспортный счёт пополнен на {amount} {time}',
    tt: '{name}: транспорт хисабына {amount} өстәлде, {time}',
    en: '{name}: transport balance topped up by {amount} {time}',
  },
  lowBalance: {
    ru: '{name}: {time} в кошельке осталось {amount}. Пора пополнить',
    tt: '{name}: янчыкта {amount} калды, {time}. Тулыландырырга вакыт',
    en: '{name}: low balance, {amount} left {time}',
  },
  libraryDue: {
    ru: '{name}: срок возврата книги «{title}» — {time}',
    tt: '{name}: «{title}» китабын кайтару көне — {time}',
    en: '{name}: “{title}” is due back on {time}',
  },
  parentLinked: {
    ru: '{name}: {time} карту добавил ещё один взрослый, номер {maskedPhone}',
    tt: '{name}: картаны тагын бер өлкән кеше өстәде, номеры {maskedPhone}, {time}',
    en: '{name}: another adult, {maskedPhone}, added the card {time}',
  },
  time: { ru: 'в {time}', tt: '{time}', en: 'at {time}' },
  dateAndTime: { ru: '{date} в {time}', tt: '{date}, {time}', en: 'on {date} at {time}' },
} satisfies Record<string, LocalizedText>;

export type TemplateName = keyof typeof TEMPLATES;

export const PUSH_TITLE: LocalizedText = { ru: 'Балам', tt: 'Балам', en: 'Balam' };
