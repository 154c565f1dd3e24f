export const MAX_TITLE_LENGTH = 120;
export const MAX_BASE_SERVINGS = 100;
/** Two weeks, for cures and ferments. */
export const MAX_TOTAL_MINUTES = 20_160;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_NOTE_LENGTH = 300;
export const MAX_STEP_COUNT = 100;
export const MAX_STEP_LENGTH = 3000;

export const MAX_PASTED_TEXT_LENGTH = 20_000;
export const MAX_PAGE_MEGABYTES = 5;
export const PAGE_TIMEOUT_SECONDS = 15;
