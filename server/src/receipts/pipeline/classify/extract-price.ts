/** Matches an amount with two decimals, with an optional currency sign. */
export const AMOUNT_PATTERN = String.raw`\$?(?<![\d.])\d{0,4}\.\d\d`;

const UNIT_SUFFIX = String.raw` ?(?:\/|%|(?:lbs?|kg|oz|l|ltr|ml|g|ea|each|am|pm)\b)`;
/** Tax codes, of which "O" and "I" are often read as digits, and marks beyond the paper's edge. */
const FLAGS = String.raw`\d?(?: *[^\w ]| *[A-Z]{1,4}\b| +\d\b| {2,}\w{1,4}\b){0,3}`;
const TRAILING_PRICE = new RegExp(
  String.raw`(?<prefix>(?<![A-Z])- ?\$?|\$-|\(|-(?=\$))?(?<amount>${AMOUNT_PATTERN})(?!${UNIT_SUFFIX})(?<suffix> ?-|\)| ?CR\b)?${FLAGS}$`,
  'i',
);

export interface ExtractedPrice {
  remainingText: string;
  cents: number | null;
  isNegative: boolean;
}

export function toCents(amount: string): number {
  return Math.round(Number(amount.replace('$', '')) * 100);
}

/** Splits the price, with its sign and tax flags, from the end of a normalized row. */
export function extractPrice(text: string): ExtractedPrice {
  const match = TRAILING_PRICE.exec(text);
  const { prefix, amount, suffix } = match?.groups ?? {};
  if (!match || !amount) return { remainingText: text, cents: null, isNegative: false };
  return {
    remainingText: text.slice(0, match.index).trim(),
    cents: toCents(amount),
    isNegative: Boolean(prefix ?? suffix),
  };
}
