import type { ErrorDefinition } from '../../infrastructure/http/errors.ts';

export const CARD_NOT_FOUND: ErrorDefinition = {
  statusCode: 404,
  code: 'CARD_NOT_FOUND',
  message: {
    ru: 'Карта не найдена. Проверьте номер и дату рождения',
    tt: 'Карта табылмады. Номерны һәм туган көнне тикшерегез',
    en: 'Card not found. Check the number and the birth date',
  },
};

export const CHILD_ALREADY_LINKED: ErrorDefinition = {
  statusCode: 409,
  code: 'CHILD_ALREADY_LINKED',
  message: {
    ru: 'Этот ребёнок уже добавлен',
    tt: 'Бу бала инде өстәлгән',
    en: 'You have already added this child',
  },
};
