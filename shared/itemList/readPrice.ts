import type { DecimalSeparator } from '../numbers.ts';
import { readNumber } from './readNumber.ts';
import { getWord, isPunctuation, skipPhrase, type Match, type Token } from './tokens.ts';
import { UNIT_WORDS, type UnitWord } from './unitWords.ts';

export interface StatedPrice {
  /** In major currency units. */
  value: number;
  /** What one `value` buys: an item, a unit as in "$3.99/lb", or null for the whole line. */
  per: 'item' | UnitWord | null;
}

const INTRODUCTIONS = [
  'for',
  'at',
  'cost',
  'costs',
  'costing',
  'it cost',
  'cost me',
  'cost us',
  'paid',
  'price',
];
const SYMBOLS = ['$', '£', '€'];
const MAJOR_UNITS = ['dollar', 'dollars', 'bucks', 'euro', 'euros', 'quid', 'usd', 'eur', 'gbp'];
/** These are a mass unless a word such as "for" comes first, or pence follow. */
const AMBIGUOUS_MAJOR_UNITS = ['pound', 'pounds'];
const MINOR_UNITS = ['cent', 'cents', 'pence', 'p', 'c'];
const PER_ITEM_WORDS = ['each', 'apiece', 'ea'];

function isClauseEnd(tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  return (
    isPunctuation(word) || ['', 'and', 'in', 'use', 'best', 'per', ...PER_ITEM_WORDS].includes(word)
  );
}

/** Reads the cents of "two dollars fifty", but not the count of "two dollars, twelve eggs". */
function readMinorPart(tokens: readonly Token[], index: number): Match<number> | null {
  const start = skipPhrase(tokens, index, ['and']);
  const number = readNumber(tokens, start, '.');
  if (!number || !Number.isInteger(number.value) || number.value >= 100) return null;
  const next = skipPhrase(tokens, number.next, MINOR_UNITS);
  const isMinorPart = next > number.next || (start === index && isClauseEnd(tokens, next));
  return isMinorPart ? { value: number.value / 100, next } : null;
}

function readMoney(
  tokens: readonly Token[],
  index: number,
  isIntroduced: boolean,
  decimalSeparator: DecimalSeparator,
): Match<number> | null {
  const start = skipPhrase(tokens, index, SYMBOLS);
  const number = readNumber(tokens, start, decimalSeparator);
  if (!number || start > index) return number;

  const afterMinorUnit = skipPhrase(tokens, number.next, MINOR_UNITS);
  if (afterMinorUnit > number.next) return { value: number.value / 100, next: afterMinorUnit };

  // In "2 £1.50" the symbol belongs to the second number.
  const hasTrailingSymbol =
    SYMBOLS.includes(getWord(tokens, number.next)) && !/^\d/.test(getWord(tokens, number.next + 1));
  if (hasTrailingSymbol) return { value: number.value, next: number.next + 1 };

  const next = skipPhrase(tokens, number.next, [...MAJOR_UNITS, ...AMBIGUOUS_MAJOR_UNITS]);
  const hasUnit = next > number.next;
  const minorPart = isIntroduced || hasUnit ? readMinorPart(tokens, next) : null;
  const isMass = !isIntroduced && AMBIGUOUS_MAJOR_UNITS.includes(getWord(tokens, number.next));
  if (isMass && !minorPart) return null;
  if (minorPart) return { value: number.value + minorPart.value, next: minorPart.next };

  const hasTwoDecimals = /^\d+[.,]\d\d$/.test(getWord(tokens, start));
  const isBarePrice = (isIntroduced || hasTwoDecimals) && isClauseEnd(tokens, next);
  return hasUnit || isBarePrice ? { value: number.value, next } : null;
}

/** Reads "£2.49", "2,49 €", "99p each", "$3.99/lb", "for two ninety nine" and "at three pounds fifty". */
export function readPrice(
  tokens: readonly Token[],
  index: number,
  decimalSeparator: DecimalSeparator,
): Match<StatedPrice> | null {
  const start = skipPhrase(tokens, index, INTRODUCTIONS);
  const money = readMoney(tokens, start, start > index, decimalSeparator);
  if (!money) return null;
  const unitIndex = skipPhrase(tokens, money.next, ['/', 'per', 'a']);
  const unit = unitIndex > money.next ? UNIT_WORDS.get(getWord(tokens, unitIndex)) : undefined;
  // In "milk for two dollars a pound of ham" the unit starts the next item.
  if (unit && isClauseEnd(tokens, unitIndex + 1)) {
    return { value: { value: money.value, per: unit }, next: unitIndex + 1 };
  }
  const next = skipPhrase(tokens, money.next, PER_ITEM_WORDS);
  return { value: { value: money.value, per: next > money.next ? 'item' : null }, next };
}
