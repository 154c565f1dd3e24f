import type { CalendarDate } from '../dates.ts';
import type { Location } from '../enums.ts';
import type { DecimalSeparator } from '../numbers.ts';
import {
  CONJUNCTIONS,
  CORRECTIONS,
  FILLERS,
  HESITATIONS,
  LOCATION_WORDS,
  NEGATIONS,
  RETRACTIONS,
} from './phraseWords.ts';
import { readAmount, type StatedAmount } from './readAmount.ts';
import { readFood } from './readFood.ts';
import { readNumber } from './readNumber.ts';
import { readPrice, type StatedPrice } from './readPrice.ts';
import { readUseBy } from './readUseBy.ts';
import { getWord, isPunctuation, skipPhrase, tokenizeRow } from './tokens.ts';
import type { Match, Token } from './tokens.ts';

export interface ItemListOptions {
  today: CalendarDate;
  decimalSeparator?: DecimalSeparator;
  /** ISO 3166-1 alpha-2. It settles the size of a pint. */
  region?: string;
}

type MarkerKind =
  | 'punctuation'
  | 'conjunction'
  | 'hesitation'
  | 'filler'
  | 'correction'
  | 'retraction'
  | 'negation';

type Meaning =
  | { kind: MarkerKind }
  | { kind: 'food' | 'unknownWord' }
  | { kind: 'amount'; amount: StatedAmount }
  | { kind: 'price'; price: StatedPrice }
  | { kind: 'location'; location: Location }
  | { kind: 'useBy'; useBy: CalendarDate | null };

/** Consecutive tokens with one meaning. `start` and `end` are offsets into the row. */
export type Phrase = Meaning & { text: string; start: number; end: number };

const LOCATION_PREPOSITIONS = ['in', 'into', 'to', 'for', 'from'];
const MARKERS: readonly [MarkerKind, readonly string[]][] = [
  ['retraction', RETRACTIONS],
  ['correction', CORRECTIONS],
  ['negation', NEGATIONS],
  ['conjunction', CONJUNCTIONS],
  ['hesitation', HESITATIONS],
  ['filler', FILLERS],
];

function readLocation(tokens: readonly Token[], index: number): Match<Meaning> | null {
  const afterPreposition = skipPhrase(tokens, index, LOCATION_PREPOSITIONS);
  const position = skipPhrase(tokens, afterPreposition, ['the', 'my', 'our']);
  const location = LOCATION_WORDS.get(getWord(tokens, position));
  return location ? { value: { kind: 'location', location }, next: position + 1 } : null;
}

/** "No" corrects in "four, no, six", but is part of the name in "no added sugar jam". */
function isCorrectingNo(tokens: readonly Token[], index: number): boolean {
  return (
    getWord(tokens, index) === 'no' &&
    (isPunctuation(getWord(tokens, index + 1)) ||
      skipPhrase(tokens, index + 1, CORRECTIONS) > index + 1 ||
      readNumber(tokens, index + 1, '.') !== null)
  );
}

/** "No" negates in "no eggs", but not in "no salt butter". */
function isNegatingNo(tokens: readonly Token[], index: number): boolean {
  const food = getWord(tokens, index) === 'no' ? readFood(tokens, index + 1) : null;
  const startsClause = index === 0 || isClauseBoundary(getWord(tokens, index - 1));
  return food !== null && startsClause && isClauseBoundary(getWord(tokens, food.next));
}

function isClauseBoundary(word: string): boolean {
  return word === '' || isPunctuation(word) || CONJUNCTIONS.includes(word);
}

/** "7up" and "B12" are names, not amounts. */
function isPartOfWord(tokens: readonly Token[], index: number, next: number): boolean {
  const isJoined = (left: number) =>
    tokens[left]?.end === tokens[left + 1]?.start && /^[a-z]/.test(getWord(tokens, left + 1));
  const previous = getWord(tokens, index - 1);
  const followsLetter = tokens[index - 1]?.end === tokens[index]?.start && /^[a-z]$/.test(previous);
  return followsLetter || (isJoined(next - 1) && getWord(tokens, next).length <= 2);
}

function readSingleToken(tokens: readonly Token[], index: number): Match<Meaning> {
  const next = index + 1;
  if (isPunctuation(getWord(tokens, index))) return { value: { kind: 'punctuation' }, next };
  if (isCorrectingNo(tokens, index)) return { value: { kind: 'correction' }, next };
  if (isNegatingNo(tokens, index)) return { value: { kind: 'negation' }, next };
  const isSymbol = /^[$£€x]$/.test(getWord(tokens, index));
  return { value: { kind: isSymbol ? 'filler' : 'unknownWord' }, next };
}

/** Returns the longest reading at `index`. Of equally long readings, the first listed wins. */
function readMeaning(
  tokens: readonly Token[],
  index: number,
  { today, decimalSeparator = '.' }: ItemListOptions,
): Match<Meaning> {
  const price = readPrice(tokens, index, decimalSeparator);
  const amount = readAmount(tokens, index, decimalSeparator);
  const useBy = readUseBy(tokens, index, today);
  const food = readFood(tokens, index);
  const readings: (Match<Meaning> | null)[] = [
    price && { value: { kind: 'price', price: price.value }, next: price.next },
    useBy && { value: { kind: 'useBy', useBy: useBy.value }, next: useBy.next },
    readLocation(tokens, index),
    ...MARKERS.map(([kind, phrases]) => ({
      value: { kind },
      next: skipPhrase(tokens, index, phrases),
    })),
    amount && !isPartOfWord(tokens, index, amount.next)
      ? { value: { kind: 'amount', amount: amount.value }, next: amount.next }
      : null,
    food && { value: { kind: 'food' }, next: food.next },
  ];
  let longest: Match<Meaning> | null = null;
  for (const reading of readings) {
    if (reading && reading.next > (longest?.next ?? index)) longest = reading;
  }
  return longest ?? readSingleToken(tokens, index);
}

export function readPhrases(row: string, options: ItemListOptions): Phrase[] {
  const tokens = tokenizeRow(row);
  const phrases: Phrase[] = [];
  for (let index = 0; index < tokens.length;) {
    const { value, next } = readMeaning(tokens, index, options);
    const start = tokens[index]?.start ?? 0;
    const end = tokens[next - 1]?.end ?? 0;
    phrases.push({ ...value, text: row.slice(start, end), start, end });
    index = next;
  }
  return phrases;
}
