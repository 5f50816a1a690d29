import { MAX_TOP_UP_KOPECKS, MIN_TOP_UP_KOPECKS } from '@balam/contract/limits';
import { formatKopecks } from '@balam/contract/money';
import type { Language } from '@balam/contract/primitives';
import type { ErrorDefinition } from '../../infrastructure/http/errors.ts';

function formatRange(language: Language): string {
  return `${formatKopecks(MIN_TOP_UP_KOPECKS, language)} – ${formatKopecks(MAX_TOP_UP_KOPECKS, language)}`;
}

export const AMOUNT_OUT_OF_RANGE: ErrorDefinition = {
  statusCode: 422,
  code: 'AMOUNT_OUT_OF_RANGE',
  message: {
    ru: `Допустимая сумма пополнения: ${formatRange('ru')}`,
    tt: `Рөхсәт ителгән сумма: ${formatRange('tt')}`,
    en: `A top-up must be within ${formatRange('en')}`,
  },
};

export const IDEMPOTENCY_CONFLICT: ErrorDefinition = {
  statusCode: 409,
  code: 'IDEMPOTENCY_CONFLICT',
  message: {
    ru: 'Это пополнение уже начато с другими данными. Начните новое',
    tt: 'Бу тулыландыру башка мәгълүмат белән башланган. Яңасын башлагыз',
    en: 'This top-up was started with other details. Start a new one',
  },
};

export const CHILD_LEFT: ErrorDefinition = {
  statusCode: 422,
  code: 'CHILD_LEFT',
  message: {
    ru: 'Ребёнок больше не учится в этой школе, поэтому карту нельзя пополнить',
    tt: 'Бала бу мәктәптә инде укымый, шуңа күрә картаны тулыландырып булмый',
    en: 'The child has left the school, so the card cannot be topped up',
  },
};
