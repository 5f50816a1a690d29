import type { BaseDetails, NotificationKind } from './kind.ts';

export interface ParentLinkedDetails extends BaseDetails {
  maskedPhone: string;
}

const TITLE = {
  ru: '{name}: карту добавил ещё один взрослый',
  tt: '{name}: картаны тагын бер өлкән кеше өстәде',
  en: '{name}: another adult added the card',
};
const PHONE = { ru: 'Номер {maskedPhone}', tt: 'Номеры {maskedPhone}', en: 'Phone {maskedPhone}' };

export const parentLinkedKind: NotificationKind<ParentLinkedDetails> = {
  toggle: null,
  buildContent: ({ maskedPhone }, { fillTemplate }) => ({
    title: fillTemplate(TITLE),
    detail: fillTemplate(PHONE, { maskedPhone }),
  }),
};
