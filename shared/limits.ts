export const MAX_NAME_LENGTH = 60;
export const MIN_QUANTITY = 0.01;
export const MAX_QUANTITY = 99_999;
/** In major currency units. */
export const MAX_PRICE = 999_999;

export const MAX_HOUSEHOLD_SIZE = 12;
export const MAX_SERVINGS = 24;

export const MAX_REVIEW_ITEMS = 200;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 64;
export const MAX_RECORDING_SECONDS = 60;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
