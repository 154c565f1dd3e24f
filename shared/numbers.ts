export type DecimalSeparator = '.' | ',';

const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[.,' ]\d{3})+$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d+)$/;

/** Rewrites Unicode fractions and compatibility digits as ASCII: `1½` becomes `1 1/2`. */
export function expandFractions(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKC')
    .replace(/⁄/g, '/');
}

/**
 * Parses `1.5`, `1,5`, `1/2`, `1 1/2`, `½` and `1,234.5`; returns null for anything else.
 * `decimalSeparator` only settles a single separator before three digits, as in `1,000`.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator = '.'): number | null {
  const numberText = expandFractions(text).trim();

  const fraction = FRACTION.exec(numberText);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    return Number(denominator) === 0
      ? null
      : Number(whole) + Number(numerator) / Number(denominator);
  }

  const groupedDecimal = GROUPED_DECIMAL.exec(numberText);
  if (groupedDecimal) {
    const [, whole = '', , decimals] = groupedDecimal;
    return Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  }

  const hasOneDecimalSeparator = numberText.split(decimalSeparator).length === 2;
  if (GROUPED_INTEGER.test(numberText) && !hasOneDecimalSeparator) {
    return Number(numberText.replace(/\D/g, ''));
  }

  return DECIMAL.test(numberText) ? Number(numberText.replace(',', '.')) : null;
}
