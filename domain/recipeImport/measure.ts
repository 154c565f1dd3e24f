import { toSingular } from '../../shared/foods/words';
import { combineAmounts } from '../../shared/itemList/readAmount';
import { readFood } from '../../shared/itemList/readFood';
import { readNumber } from '../../shared/itemList/readNumber';
import { getWord, isPunctuation, skipPhrase, tokenizeRow } from '../../shared/itemList/tokens';
import type { Match, Token } from '../../shared/itemList/tokens';
import { CONTAINER_WORDS, UNIT_WORDS, type UnitWord } from '../../shared/itemList/unitWords';
import { toAmount, type Amount } from '../../shared/units';
import {
  APPROXIMATIONS,
  LENGTH_WORDS,
  PART_NOUNS,
  RECIPE_CONTAINER_NOUNS,
  RECIPE_UNIT_WORDS,
  SIZE_WORDS,
  WHOLE_NOUNS,
} from './ingredientWords';

/** The words that state how much: "2 x 400 g tins of" has a count, an amount and a noun. */
export interface Measure {
  count: number | null;
  /** With a `count`, the size of each. */
  amount: Amount | null;
  /** The singular noun of a container or a part. */
  noun: string | null;
  /** The size words and the noun as written: "small tins". */
  nounText: string;
  /** The text that the measure spans. */
  text: string;
  /** The text after the measure. */
  rest: string;
}

interface Line {
  text: string;
  tokens: readonly Token[];
}

function skipAll({ tokens }: Line, index: number, phrases: readonly string[]): number {
  let next = index;
  while (skipPhrase(tokens, next, phrases) > next) next = skipPhrase(tokens, next, phrases);
  return next;
}

function sliceTokens({ text, tokens }: Line, start: number, end: number): string {
  return start < end ? text.slice(tokens[start]?.start, tokens[end - 1]?.end) : '';
}

function isNoun(word: string): boolean {
  const nounSets = [CONTAINER_WORDS, RECIPE_CONTAINER_NOUNS, PART_NOUNS, WHOLE_NOUNS];
  return nounSets.some(nouns => nouns.has(toSingular(word)));
}

function readUnit(line: Line, index: number): Match<UnitWord> | null {
  const position = skipAll(line, index, SIZE_WORDS);
  const word = getWord(line.tokens, position);
  const twoWordUnit = UNIT_WORDS.get(`${word} ${getWord(line.tokens, position + 1)}`);
  if (twoWordUnit) return { value: twoWordUnit, next: position + 2 };

  const unit =
    RECIPE_UNIT_WORDS.get(sliceTokens(line, position, position + 1)) ??
    RECIPE_UNIT_WORDS.get(word) ??
    UNIT_WORDS.get(word);
  const isFoodName = word.length === 1 && getWord(line.tokens, position + 1) === 'bone';
  return unit && !isNoun(word) && !isFoodName ? { value: unit, next: position + 1 } : null;
}

/** Reads a number, or the lower bound of "2-3" and "2 to 3". "Five spice" holds no number. */
function readQuantity(line: Line, index: number): Match<number> | null {
  const { text, tokens } = line;
  const lower = readNumber(tokens, index, '.');
  if (!lower || lower.value === 0) return null;
  const isWord = /^[a-z]/.test(getWord(tokens, index));
  if (isWord && (readFood(tokens, index)?.next ?? 0) > lower.next) return null;

  const upperIndex = skipPhrase(tokens, lower.next, ['to', 'or']);
  const separator = text.slice(tokens[lower.next - 1]?.end, tokens[upperIndex]?.start);
  const upper = /[-–—]|to|or/i.test(separator) ? readNumber(tokens, upperIndex, '.') : null;
  if (!upper) return lower;
  // "2-14 oz cans" is a count and a size.
  const unit = readUnit(line, upper.next);
  const isPackSize = unit && isNoun(getWord(tokens, unit.next)) && upper.value > 3 * lower.value;
  return isPackSize ? lower : { value: lower.value, next: upper.next };
}

function readSingleAmount(line: Line, index: number): Match<Amount> | null {
  const quantity = readQuantity(line, index);
  const unit =
    quantity && readUnit(line, skipPhrase(line.tokens, quantity.next, ['of a', 'a', 'an']));
  if (!unit) return null;
  return { value: toAmount(quantity.value * unit.value.factor, unit.value.unit), next: unit.next };
}

/** Reads "200 g", and the sums "1 lb 4 oz" and "1 cup plus 2 tbsp". */
function readSum(line: Line, index: number): Match<Amount> | null {
  const first = readSingleAmount(line, index);
  const second =
    first && readSingleAmount(line, skipPhrase(line.tokens, first.next, ['plus', 'and']));
  if (!second) return first;
  if (first.value.unit === second.value.unit) {
    const isAdded = second.value.quantity < 0.95 * first.value.quantity;
    const quantity = first.value.quantity + (isAdded ? second.value.quantity : 0);
    return { value: { ...first.value, quantity }, next: second.next };
  }
  const sum = combineAmounts(
    { ...first.value, hasContainer: false },
    { ...second.value, hasContainer: false },
  );
  return {
    value: { ...first.value, quantity: sum?.quantity ?? first.value.quantity },
    next: second.next,
  };
}

/** Reads an amount, and skips its equivalents: "75 g/3 oz". */
function readAmount(line: Line, index: number): Match<Amount> | null {
  const amount = readSum(line, index);
  if (!amount) return null;
  const equivalentIndex = skipPhrase(line.tokens, amount.next, ['/', '|', 'or', 'to']);
  const equivalent =
    equivalentIndex > amount.next && readAmount(line, skipAll(line, equivalentIndex, SIZE_WORDS));
  return equivalent ? { ...amount, next: equivalent.next } : amount;
}

/** Skips a dimension such as "5 cm/2 in". */
function skipLength(line: Line, index: number): number {
  const quantity = readQuantity(line, index);
  if (!quantity || !LENGTH_WORDS.includes(getWord(line.tokens, quantity.next))) return index;
  const next = skipPhrase(line.tokens, quantity.next + 1, ['long', 'thick', 'wide']);
  return getWord(line.tokens, next) === '/' ? skipLength(line, next + 1) : next;
}

/** True for the noun in "2 strip steaks" and "1 little gem", but not in "a little oil". */
function startsFoodName(tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  if (word === 'little') return getWord(tokens, index - 1) !== 'a';
  const food = readFood(tokens, index);
  const isModifier = toSingular(word) === word && getWord(tokens, index + 1) !== 'of';
  if (!food || !isModifier || food.next === index + 1) return false;
  return food.value.category === 'meat' || food.value.name.startsWith(word);
}

/** Reads "small bunch". The noun is the food itself in "4 cloves". */
function readNoun(line: Line, index: number): Match<string> | null {
  const { tokens } = line;
  const position = skipAll(line, index, SIZE_WORDS);
  const [word, following] = [getWord(tokens, position), getWord(tokens, position + 1)];
  if (!isNoun(word) || following === '' || isPunctuation(following)) return null;
  return startsFoodName(tokens, position) ? null : { value: toSingular(word), next: position + 1 };
}

function readCountAndAmount(
  line: Line,
  index: number,
): Match<Pick<Measure, 'count' | 'amount'>> | null {
  const amount = readAmount(line, index);
  if (amount) return { value: { count: null, amount: amount.value }, next: amount.next };

  const count = skipLength(line, index) > index ? null : readQuantity(line, index);
  if (!count) return null;
  const sizeIndex = skipAll(line, count.next, ['x', 'of', 'a', 'an']);
  const size = readAmount(line, sizeIndex);
  return {
    value: { count: count.value, amount: size?.value ?? null },
    next: size?.next ?? sizeIndex,
  };
}

/** Reads the measure that starts `text`. Returns null if there is none. */
export function readMeasure(text: string): Measure | null {
  const line = { text, tokens: tokenizeRow(text) };
  const start = skipAll(line, 0, [...APPROXIMATIONS, 'x']);
  // The article in "a heaped 1/2 cup" is not a count.
  const sizedAmountIndex = skipAll(line, skipPhrase(line.tokens, start, ['a']), SIZE_WORDS);
  const numbers = readCountAndAmount(
    line,
    readAmount(line, sizedAmountIndex) ? sizedAmountIndex : start,
  );

  const nounStart = numbers?.next ?? start;
  const noun = readNoun(line, skipLength(line, nounStart));
  if (!numbers && !noun) return null;

  // The size follows the noun in "2 cans of 400 g tomatoes".
  const sizeIndex = noun && skipPhrase(line.tokens, noun.next, ['of', 'x']);
  const size = sizeIndex !== null && !numbers?.value.amount ? readAmount(line, sizeIndex) : null;
  const end = size?.next ?? noun?.next ?? nounStart;
  const restIndex = skipAll(line, end, ['.', 'of', 'each']);
  return {
    count: numbers?.value.count ?? null,
    amount: numbers?.value.amount ?? size?.value ?? null,
    noun: noun?.value ?? null,
    nounText: noun ? sliceTokens(line, nounStart, noun.next) : '',
    text: sliceTokens(line, start, end),
    rest: text.slice(line.tokens[restIndex - 1]?.end).replace(/^[\s.,:;–—-]+/, ''),
  };
}
