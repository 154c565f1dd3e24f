import type { DecimalSeparator } from '../numbers.ts';
import { convertAmount, toAmount, type InputUnit } from '../units.ts';
import { readFood } from './readFood.ts';
import { readAddedFraction, readNumber, readSmallCardinal } from './readNumber.ts';
import { readPrice } from './readPrice.ts';
import { getWord, isPunctuation, skipPhrase, type Match, type Token } from './tokens.ts';
import { CONTAINER_WORDS, UNIT_WORDS, type UnitWord } from './unitWords.ts';

export interface StatedAmount {
  quantity: number;
  /** Null for a bare number, and for a count of containers. */
  unit: InputUnit | null;
  hasContainer: boolean;
  /** The 2 of "2 x 400 g", whose `quantity` is the total. */
  packCount?: number;
}

const SIZE_WORDS = ['big', 'large', 'medium', 'small', 'little', 'whole', 'full', 'more'];

function readUnit(tokens: readonly Token[], index: number): Match<UnitWord> | null {
  const word = getWord(tokens, index);
  const twoWordUnit = UNIT_WORDS.get(`${word} ${getWord(tokens, index + 1)}`);
  if (twoWordUnit) return { value: twoWordUnit, next: index + 2 };
  const unit = UNIT_WORDS.get(word);
  return unit && !isFoodName(tokens, index) ? { value: unit, next: index + 1 } : null;
}

/** True when a unit or container word names the food instead: "six rolls", "a pound cake". */
function isFoodName(tokens: readonly Token[], index: number): boolean {
  // The lexicon ignores spaces, so it would read the abbreviation in "g oats" as part of "goats".
  const isAbbreviation = getWord(tokens, index).length <= 2;
  const food = readFood(tokens, index);
  if (!food || isAbbreviation || getWord(tokens, index + 1) === 'of') return false;
  if (food.next > index + 1) return food.value !== readFood(tokens, index + 1)?.value;
  const following = getWord(tokens, food.next);
  return following === '' || following === 'and' || isPunctuation(following);
}

function skipContainer(tokens: readonly Token[], index: number): number {
  const position = skipPhrase(tokens, index, SIZE_WORDS);
  const isContainer = CONTAINER_WORDS.has(getWord(tokens, position));
  return isContainer && !isFoodName(tokens, position) ? position + 1 : index;
}

/** Reads the hundreds that speech abbreviates: "two fifty grams" is 250 g. */
function readAbbreviatedHundreds(tokens: readonly Token[], index: number): Match<number> | null {
  const hundreds = readSmallCardinal(tokens, index);
  const rest = hundreds && hundreds.value < 10 && readSmallCardinal(tokens, hundreds.next);
  const unit = rest && rest.value >= 10 && readUnit(tokens, rest.next);
  if (!unit || !['g', 'ml'].includes(unit.value.unit)) return null;
  if (/[^s]$/.test(getWord(tokens, rest.next)) && /s$/.test(getWord(tokens, unit.next)))
    return null;
  return { value: hundreds.value * 100 + rest.value, next: rest.next };
}

/** Reads a number with its unit and container. The number is implied in "bag of". */
function readTerm(
  tokens: readonly Token[],
  index: number,
  decimalSeparator: DecimalSeparator,
): Match<StatedAmount> | null {
  const number =
    readAbbreviatedHundreds(tokens, index) ?? readNumber(tokens, index, decimalSeparator);
  if (number && getWord(tokens, number.next) === 'percent') return null;
  let quantity = number?.value ?? 1;
  let next = number?.next ?? index;
  if (quantity < 1) next = skipPhrase(tokens, next, ['of a', 'of an', 'a', 'an']);

  const unit = readUnit(tokens, number ? skipPhrase(tokens, next, ['of', 'more']) : next);
  if (unit) {
    const fraction = readAddedFraction(tokens, unit.next);
    // In "a kilo and a half litre of milk" the fraction starts another amount.
    const isOwnFraction = fraction !== null && !readUnit(tokens, fraction.next);
    quantity = (quantity + (isOwnFraction ? fraction.value : 0)) * unit.value.factor;
    next = isOwnFraction ? fraction.next : unit.next;
  }

  const containerStart = number && !unit ? skipPhrase(tokens, next, ['of']) : next;
  const containerEnd = skipContainer(tokens, containerStart);
  const hasContainer = containerEnd > containerStart;
  if (hasContainer) next = containerEnd;

  const isImplied =
    next > index && (getWord(tokens, next) === 'of' || unit?.value.unit === 'dozen');
  if (!number && !isImplied) return null;
  return { value: { quantity, unit: unit?.value.unit ?? null, hasContainer }, next };
}

/** Returns the total of a count and a size ("2" and "400 g"), or of "1 lb" and "4 oz". */
export function combineAmounts(first: StatedAmount, second: StatedAmount): StatedAmount | null {
  const hasContainer = first.hasContainer || second.hasContainer;
  if (first.unit === null || second.unit === null) {
    const unit = first.unit ?? second.unit;
    const isCountPerPack = unit === null && hasContainer;
    if (unit === null && !isCountPerPack) return null;
    const packCount = first.unit === null ? first.quantity : second.quantity;
    return {
      quantity: first.quantity * second.quantity,
      unit: unit ?? 'pcs',
      hasContainer,
      packCount,
    };
  }
  if (first.unit === second.unit) return null;
  const { quantity, unit } = toAmount(first.quantity, first.unit);
  const added = convertAmount(toAmount(second.quantity, second.unit), unit);
  return added === null || added >= quantity
    ? null
    : { quantity: quantity + added, unit, hasContainer };
}

/** Reads the term that completes `first`: the size in "2 x 400 g" and in "a pack of six". */
function readSecondTerm(
  tokens: readonly Token[],
  first: Match<StatedAmount>,
  decimalSeparator: DecimalSeparator,
): Match<StatedAmount> | null {
  const start = skipPhrase(tokens, first.next, ['x', 'times', 'of']);
  const term = readTerm(tokens, start, decimalSeparator);
  if (!term || readPrice(tokens, start, decimalSeparator)) return null;
  // The number starts the name in "a jar of five spice".
  if ((readFood(tokens, start)?.next ?? 0) > term.next) return null;

  if (getWord(tokens, first.next) === 'x') {
    return { value: { ...term.value, hasContainer: true }, next: term.next };
  }
  const isBareNumber = term.value.unit === null && !term.value.hasContainer;
  return isBareNumber && first.value.unit !== null ? null : term;
}

/** Reads "500 g", "x2", "half a dozen", "two 400 gram cans of" and "a pack of six". */
export function readAmount(
  tokens: readonly Token[],
  index: number,
  decimalSeparator: DecimalSeparator,
): Match<StatedAmount> | null {
  const first = readTerm(tokens, skipPhrase(tokens, index, ['x']), decimalSeparator);
  if (!first) return null;
  const second = readSecondTerm(tokens, first, decimalSeparator);
  const total = second && combineAmounts(first.value, second.value);
  const { value, next } = total ? { value: total, next: second.next } : first;
  return { value, next: skipPhrase(tokens, next, ['x', 'of', 'each']) };
}
