export const MAX_IDENTIFIER_LENGTH = 64;
export const MAX_SHORT_TEXT_LENGTH = 255;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_URL_LENGTH = 2048;
export const MIN_YEAR = 1970;
export const MAX_YEAR = 2199;

export const MIN_CARD_DIGIT_COUNT = 8;
export const MAX_CARD_DIGIT_COUNT = 19;
export const VISIBLE_DIGIT_COUNT = 4;

export const MAX_AMOUNT_KOPECKS = 100_000_000;
export const MAX_PURCHASE_ITEM_COUNT = 100;
export const MAX_ITEM_QUANTITY = 100;
export const MIN_TOP_UP_KOPECKS = 10_000;
export const MAX_TOP_UP_KOPECKS = 1_500_000;
export const TOP_UP_FEE_KOPECKS = 0;
export const DEFAULT_LOW_BALANCE_THRESHOLD_KOPECKS = 20_000;

export const MAX_PLANNED_ABSENCE_DAY_COUNT = 60;

export const MAX_MARK_LENGTH = 8;
export const MAX_LESSON_INDEX = 99;
export const MAX_RANGE_DAY_COUNT = 366;
export const MAX_AGE = 150;
export const MAX_SLOT_CAPACITY = 1_000_000;
export const MAX_STORY_PAGE_COUNT = 100;

export const SIGN_IN_CODE_LENGTH = 6;
export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
export const PAGE_SIZE = 50;
export const MAX_PUSH_TOKEN_LENGTH = 1024;
export const MAX_READ_NOTIFICATION_COUNT = 1000;
export const MAX_FEED_RECORD_COUNT = 1000;
export const MAX_FEED_BODY_BYTES = 4 * 1024 * 1024;
