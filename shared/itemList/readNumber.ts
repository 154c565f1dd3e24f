import { parseNumber, type DecimalSeparator } from '../numbers.ts';
import { CARDINAL_WORDS, FRACTION_WORDS, GROUP_WORDS } from './numberWords.ts';
import { getWord, skipPhrase, type Match, type Token } from './tokens.ts';

const ARTICLES = ['a', 'an'];
const SCALES = [
  { word: 'hundred', factor: 100 },
  { word: 'thousand', factor: 1000 },
];

/** Reads number words from "zero" to "ninety nine". */
export function readSmallCardinal(tokens: readonly Token[], index: number): Match<number> | null {
  const value = CARDINAL_WORDS.get(getWord(tokens, index));
  if (value === undefined) return null;
  const ones = CARDINAL_WORDS.get(getWord(tokens, index + 1)) ?? 0;
  return value >= 20 && ones >= 1 && ones <= 9
    ? { value: value + ones, next: index + 2 }
    : { value, next: index + 1 };
}

function readCardinal(
  tokens: readonly Token[],
  index: number,
  scaleIndex = SCALES.length - 1,
): Match<number> | null {
  const scale = SCALES[scaleIndex];
  if (!scale) return readSmallCardinal(tokens, index);

  const leading = readCardinal(tokens, index, scaleIndex - 1);
  const scalePosition = leading?.next ?? skipPhrase(tokens, index, ARTICLES);
  if (getWord(tokens, scalePosition) !== scale.word) return leading;

  const rest = readCardinal(tokens, skipPhrase(tokens, scalePosition + 1, ['and']), scaleIndex - 1);
  return {
    value: (leading?.value ?? 1) * scale.factor + (rest?.value ?? 0),
    next: rest?.next ?? scalePosition + 1,
  };
}

/** Reads "point five", "point two five" and "point seventy five". */
function readDecimals(tokens: readonly Token[], index: number): Match<number> | null {
  if (getWord(tokens, index) !== 'point') return null;
  let digits = '';
  let next = index + 1;
  for (let part = readSmallCardinal(tokens, next); part; part = readSmallCardinal(tokens, next)) {
    digits += String(part.value);
    next = part.next;
  }
  return digits === '' ? null : { value: Number(`0.${digits}`), next };
}

/** Reads "half", "a third" and "three quarters". */
function readFraction(tokens: readonly Token[], index: number): Match<number> | null {
  const numerator = CARDINAL_WORDS.get(getWord(tokens, index));
  const position = numerator === undefined ? skipPhrase(tokens, index, ARTICLES) : index + 1;
  const fraction = FRACTION_WORDS.get(getWord(tokens, position));
  return fraction === undefined ? null : { value: (numerator ?? 1) * fraction, next: position + 1 };
}

/** Reads "and a half", which may follow a number or its unit. */
export function readAddedFraction(tokens: readonly Token[], index: number): Match<number> | null {
  const isJoined = getWord(tokens, index) === 'and' && getWord(tokens, index + 1) !== 'half';
  return isJoined ? readFraction(tokens, index + 1) : null;
}

function readDigits(
  tokens: readonly Token[],
  index: number,
  decimalSeparator: DecimalSeparator,
): Match<number> | null {
  const word = getWord(tokens, index);
  // "80/20" is a fat content and "6/14" a date, not a fraction.
  if (!/^\.?\d/.test(word) || /\/\d\d|\d\d\//.test(word)) return null;
  const partIndex = skipPhrase(tokens, index + 1, ['and']);
  const part = getWord(tokens, partIndex);
  // "1 1/2", "1 and 1/2" and "1 000" are one number; "2 400" is a count and a size.
  const hasPart = /^\d+$/.test(word) && /^(\d\/\d|0\d\d)$/.test(part);
  const value = parseNumber(hasPart ? `${word} ${part}` : word, decimalSeparator);
  return value === null ? null : { value, next: hasPart ? partIndex + 1 : index + 1 };
}

function readGroup(tokens: readonly Token[], index: number): Match<number> | null {
  const position = skipPhrase(tokens, index, ARTICLES);
  const value = GROUP_WORDS.get(getWord(tokens, position));
  return value === undefined ? null : { value, next: position + 1 };
}

/** Reads a number in digits or words. An article is 1. */
export function readNumber(
  tokens: readonly Token[],
  index: number,
  decimalSeparator: DecimalSeparator,
): Match<number> | null {
  const wordNumber =
    readFraction(tokens, index) ?? readGroup(tokens, index) ?? readDecimals(tokens, index);
  if (wordNumber) return wordNumber;

  const whole = readDigits(tokens, index, decimalSeparator) ?? readCardinal(tokens, index);
  if (!whole)
    return ARTICLES.includes(getWord(tokens, index)) ? { value: 1, next: index + 1 } : null;

  const part = readDecimals(tokens, whole.next) ?? readAddedFraction(tokens, whole.next);
  return part ? { value: whole.value + part.value, next: part.next } : whole;
}
