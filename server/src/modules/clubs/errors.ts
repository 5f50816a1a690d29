import type { ErrorDefinition } from '../../infrastructure/http/errors.ts';

export const SLOT_NOT_FOUND: ErrorDefinition = {
  statusCode: 404,
  code: 'NOT_FOUND',
  message: {
    ru: 'Этого занятия больше нет в расписании',
    tt: 'Бу дәрес инде расписаниедә юк',
    en: 'This lesson is no longer on the schedule',
  },
};

export const SLOT_FULL: ErrorDefinition = {
  statusCode: 422,
  code: 'SLOT_FULL',
  message: { ru: 'Мест нет', tt: 'Урыннар юк', en: 'No places left' },
};

export const SLOT_STARTED: ErrorDefinition = {
  statusCode: 422,
  code: 'SLOT_STARTED',
  message: {
    ru: 'Занятие уже началось',
    tt: 'Дәрес инде башланган',
    en: 'This lesson has already started',
  },
};

export const AGE_OUT_OF_RANGE: ErrorDefinition = {
  statusCode: 422,
  code: 'AGE_OUT_OF_RANGE',
  message: {
    ru: 'Занятие не подходит ребёнку по возрасту',
    tt: 'Дәрес баланың яшенә туры килми',
    en: 'This club is for children of another age',
  },
};

export const ALREADY_BOOKED: ErrorDefinition = {
  statusCode: 409,
  code: 'ALREADY_BOOKED',
  message: {
    ru: 'Запись на это занятие уже есть',
    tt: 'Бу дәрескә язылу инде бар',
    en: 'The child is already signed up for this lesson',
  },
};

export const BOOKING_NOT_CANCELLABLE: ErrorDefinition = {
  statusCode: 422,
  code: 'BOOKING_NOT_CANCELLABLE',
  message: {
    ru: 'Эту запись уже нельзя отменить',
    tt: 'Бу язылудан инде баш тартып булмый',
    en: 'This booking can no longer be cancelled',
  },
};
