import type { ErrorDefinition } from '../../infrastructure/http/errors.ts';

export const INVALID_PHONE: ErrorDefinition = {
  statusCode: 422,
  code: 'INVALID_PHONE',
  message: {
    ru: 'Введите номер мобильного телефона',
    tt: 'Кесә телефоны номерын кертегез',
    en: 'Enter a mobile phone number',
  },
};

export const NON_GEOGRAPHIC_PHONE: ErrorDefinition = {
  ...INVALID_PHONE,
  message: {
    ru: 'На спутниковые и сервисные номера код не отправляется. Введите номер мобильного телефона',
    tt: 'Иярчен һәм хезмәт номерларына код җибәрелми. Кесә телефоны номерын кертегез',
    en: 'Codes are not sent to satellite or service numbers. Enter a mobile phone number',
  },
};

export const RESEND_TOO_SOON: ErrorDefinition = {
  statusCode: 429,
  code: 'RESEND_TOO_SOON',
  message: {
    ru: 'Код можно запрашивать раз в минуту',
    tt: 'Кодны минутына бер тапкыр сорап була',
    en: 'You can ask for one code a minute',
  },
};

export const PHONE_LOCKED: ErrorDefinition = {
  statusCode: 429,
  code: 'PHONE_LOCKED',
  message: {
    ru: 'Слишком много неверных кодов',
    tt: 'Ялгыш кодлар артык күп',
    en: 'Too many wrong codes',
  },
};

export const SMS_UNAVAILABLE: ErrorDefinition = {
  statusCode: 503,
  code: 'SMS_UNAVAILABLE',
  message: {
    ru: 'Не удалось отправить СМС. Попробуйте ещё раз',
    tt: 'СМС җибәреп булмады. Кабатлап карагыз',
    en: 'The SMS could not be sent. Try again',
  },
};

export const WRONG_CODE: ErrorDefinition = {
  statusCode: 422,
  code: 'WRONG_CODE',
  message: { ru: 'Неверный код', tt: 'Код дөрес түгел', en: 'Wrong code' },
};

export const CODE_EXPIRED: ErrorDefinition = {
  statusCode: 422,
  code: 'CODE_EXPIRED',
  message: {
    ru: 'Код больше не действует. Запросите новый',
    tt: 'Код инде гамәлдә түгел. Яңасын сорагыз',
    en: 'This code is no longer valid. Ask for a new one',
  },
};
