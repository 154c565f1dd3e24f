import { parseNumber } from '../../../../../shared/numbers.js';
import type { InputUnit } from '../../../../../shared/units.js';

/** What a description says about the amount: "2 COLA 6X330ML" has all three parts. */
export interface PrintedSize {
  remainingText: string;
  /** A number before the name: the packs bought, or the pieces in one ("6 EGGS"). */
  leadingCount: number | null;
  pieceCount: number | null;
  size: { quantity: number; unit: InputUnit } | null;
  /** True when `size` is that of each piece ("6X330ML"). */
  isSizePerPiece: boolean;
}

const UNIT_SPELLINGS: readonly [spelling: string, unit: InputUnit, factor?: number][] = [
  ['kg|kilo', 'kg'],
  ['g|gr|gm|grm|grams?', 'g'],
  ['ml', 'ml'],
  ['cl', 'ml', 10],
  ['l|lt|ltr|litres?|liters?', 'l'],
  ['fl\\.? ?oz|fz|fo', 'fl oz'],
  ['oz?|z|ounces?', 'oz'],
  ['lbs?|#|pounds?', 'lb'],
  ['pts?|pints?|pnt', 'pint'],
  ['qt|quarts?', 'quart'],
  ['gal|gallons?|gl', 'gallon'],
];
const UNIT = `(?<unit>${UNIT_SPELLINGS.map(([spelling]) => spelling).join('|')})(?![a-z])`;
/** The point in "POT.10LB" ends an abbreviation, and is not decimal. */
const NUMBER = String.raw`(?<!\d|(?<![a-z])\.)(?<number>[13]\/[24]|(?:\d{1,4}|(?<![a-z]))\.\d{1,3}|\d{1,4})`;

const SIZE_PATTERNS = [
  String.raw`(?<![\d.])(?!1\/2)(?<count>\d{1,2}) ?[x/] ?${NUMBER} ?${UNIT}`,
  String.raw`${NUMBER} ?${UNIT} ?x ?(?<count>\d{1,2})\b`,
  String.raw`${NUMBER}[ -]?${UNIT}`,
  String.raw`\b(?<half>half |hlf )?(?<unit>gal|gallon|qt|quart|pint)\b`,
].map(pattern => new RegExp(pattern, 'i'));
const PIECE_COUNT =
  /(?<![\d.])(\d{1,3})[ -]?(?:ct|cnt|count|pk|pck|pack|pce?s?|pieces?|ea|'?s|p)\b|(?<![a-z])x ?(\d{1,2})\b/i;
const DOZEN = /(?:(?<![\d.])(\d(?:\.5)?|1\/2|half) ?|\b)(?:dozen|doz|dz)\b/i;
/** The exceptions are names that begin with a number. */
const LEADING_COUNT =
  /^([1-9]\d?)(?: ?x)? +(?!%|up\b|spice|bean|cheese [a-z]|grain|seed|layer|percent)(?=\D|365)/i;

export function extractSize(description: string): PrintedSize {
  const text = description.replace(/\bHG\b/, '1/2 GAL');
  const sizeMatch = SIZE_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  const { number, unit: unitText, count, half } = sizeMatch?.groups ?? {};
  const [, unit, factor = 1] =
    UNIT_SPELLINGS.find(([spelling]) =>
      new RegExp(`^(?:${spelling})$`, 'i').test(unitText ?? ''),
    ) ?? [];
  const quantity = factor * (parseNumber(number ?? (half ? '0.5' : '1')) ?? 0);

  const textWithoutSize = sizeMatch ? text.replace(sizeMatch[0], ' ') : text;
  const textWithoutCount = textWithoutSize.replace(PIECE_COUNT, ' ').replace(DOZEN, ' ').trim();
  return {
    remainingText: textWithoutCount.replace(LEADING_COUNT, '').replace(/ +/g, ' '),
    leadingCount: Number(LEADING_COUNT.exec(textWithoutCount)?.[1]) || null,
    pieceCount: Number(count) || findPieceCount(textWithoutSize),
    size: unit && quantity > 0 ? { quantity, unit } : null,
    isSizePerPiece: count !== undefined,
  };
}

function findPieceCount(text: string): number | null {
  const [, count, trailingCount] = PIECE_COUNT.exec(text) ?? [];
  const dozen = DOZEN.exec(text);
  const dozenCount = dozen ? (parseNumber(dozen[1] ?? '1') ?? 0.5) : 0;
  return Number(count ?? trailingCount) || 12 * dozenCount || null;
}
