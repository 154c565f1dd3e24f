import type { DecimalSeparator } from '../numbers.ts';
import { readNumber } from './readNumber.ts';
import { getWord, isPunctuation, skipPhrase, type Match, type Token } from './tokens.ts';

export interface StatedPrice {
  /** In major currency units. */
  value: number;
  isPerItem: boolean;
}

const INTRODUCTIONS = ['for', 'at', 'cost', 'costs', 'costing', 'it cost', 'paid', 'price'];
const SYMBOLS = ['$', '£', '€'];
const MAJOR_UNITS = ['dollar', 'dollars', 'bucks', 'euro', 'euros', 'quid', 'usd', 'eur', 'gbp'];
/** These are a mass unless a word such as "for" comes first. */
const AMBIGUOUS_MAJOR_UNITS = ['pound', 'pounds'];
const MINOR_UNITS = ['cent', 'cents', 'pence', 'p', 'c'];
const PER_ITEM_WORDS = ['each', 'apiece', 'ea'];

function isClauseEnd(tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  return isPunctuation(word) || ['', 'and', 'in', 'use', 'best', ...PER_ITEM_WORDS].includes(word);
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

  const units = isIntroduced ? [...MAJOR_UNITS, ...AMBIGUOUS_MAJOR_UNITS] : MAJOR_UNITS;
  const next = skipPhrase(tokens, number.next, units);
  const hasUnit = next > number.next;
  const minorPart = isIntroduced || hasUnit ? readMinorPart(tokens, next) : null;
  if (minorPart) return { value: number.value + minorPart.value, next: minorPart.next };

  const hasTwoDecimals = /^\d+[.,]\d\d$/.test(getWord(tokens, start));
  const isBarePrice = (isIntroduced || hasTwoDecimals) && isClauseEnd(tokens, next);
  return hasUnit || isBarePrice ? { value: number.value, next } : null;
}

/** Reads "£2.49", "2,49 €", "99p each", "for two ninety nine" and "at three pounds fifty". */
export function readPrice(
  tokens: readonly Token[],
  index: number,
  decimalSeparator: DecimalSeparator,
): Match<StatedPrice> | null {
  const start = skipPhrase(tokens, index, INTRODUCTIONS);
  const money = readMoney(tokens, start, start > index, decimalSeparator);
  if (!money) return null;
  const next = skipPhrase(tokens, money.next, PER_ITEM_WORDS);
  return { value: { value: money.value, isPerItem: next > money.next }, next };
}
