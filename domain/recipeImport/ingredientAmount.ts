import { coversIngredient, findFood } from '../../shared/foods';
import { splitWords, toSingular } from '../../shared/foods/words';
import { getUnitKind, roundBaseQuantity, type Amount } from '../../shared/units';
import { PART_MASSES, PART_NOUNS, WHOLE_NOUNS } from './ingredientWords';
import type { Measure } from './measure';

/** An amount in brackets, as in "2 cans (400 g each)". */
export interface BracketedAmount {
  amount: Amount;
  text: string;
  /** True when only the count comes before it: "4 (150 g) steaks". */
  followsCount: boolean;
}

/** An ingredient's amount in terms of what is bought, so that it can be deducted from stock. */
export interface ResolvedAmount {
  name: string;
  amount: Amount | null;
  /** The measure in the recipe's own terms, where `amount` differs from it: "3 cloves". */
  remark: string;
}

const EACH = /\beach\b/i;
const CAN_NOUNS = ['can', 'tin'];

function multiplyAmount({ quantity, unit }: Amount, count: number): Amount {
  return { quantity: roundBaseQuantity(quantity * count), unit };
}

function isInStockKind(name: string, amount: Amount): boolean {
  const food = findFood(name);
  return food !== null && getUnitKind(food.packSize.unit) === getUnitKind(amount.unit);
}

function getPartAmount(name: string, noun: string, count: number): Amount | null {
  const part = PART_MASSES.find(
    ({ food, nouns }) => nouns.includes(noun) && coversIngredient(name, food),
  );
  return part ? multiplyAmount({ quantity: part.grams, unit: 'g' }, count) : null;
}

/** A can of tomatoes is another food than tomatoes; a can of chickpeas is not. */
function getCannedName(name: string): string {
  const cannedFood = findFood(`canned ${name}`);
  return cannedFood && cannedFood !== findFood(name) ? `canned ${name}` : name;
}

/** Returns the amount of `count` containers or parts of an unstated size, if it is known. */
function getTypicalAmount(name: string, noun: string, count: number): Amount | null {
  if (WHOLE_NOUNS.has(noun)) return { quantity: count, unit: 'pcs' };
  const food = findFood(name);
  if (CAN_NOUNS.includes(noun) && food?.category === 'canned') {
    return multiplyAmount(food.packSize, count);
  }
  return getPartAmount(name, noun, count);
}

/** A bracketed amount is the size of each can, but the total of sticks, slices or heads. */
function isSizeOfEach({ text, followsCount }: BracketedAmount, noun: string): boolean {
  if (/\btotal\b/i.test(text)) return false;
  return followsCount || EACH.test(text) || !(PART_NOUNS.has(noun) || WHOLE_NOUNS.has(noun));
}

function resolveNounMeasure(
  foodName: string,
  measure: Measure,
  noun: string,
  bracketed: BracketedAmount | null,
): ResolvedAmount {
  const name = CAN_NOUNS.includes(noun) ? getCannedName(foodName) : foodName;
  const count = measure.count ?? 1;
  const countText = /^[\d/. ]+(?= )/.exec(measure.text)?.[0] ?? String(count);
  const countedNoun = `${measure.count === null ? 1 : countText} ${measure.nounText}`;
  if (measure.amount) {
    // "200 g slices of ham" is a total, not one slice.
    const remark = measure.count === null && PART_NOUNS.has(noun) ? measure.nounText : countedNoun;
    return { name, amount: multiplyAmount(measure.amount, count), remark };
  }
  const amount =
    bracketed && !(WHOLE_NOUNS.has(noun) && findFood(name)?.unit === 'pcs')
      ? multiplyAmount(bracketed.amount, isSizeOfEach(bracketed, noun) ? count : 1)
      : getTypicalAmount(name, noun, count);
  return { name, amount, remark: measure.text };
}

/** "3 garlic cloves" and "4 lemon wedges" count parts of a food that is bought by the piece. */
function resolveCountedParts(name: string, measure: Measure, count: number): ResolvedAmount | null {
  const words = name.split(' ');
  const nounText = words.pop() ?? '';
  const noun = toSingular(nounText.toLowerCase());
  const wholeName = words.join(' ');
  const food = PART_NOUNS.has(noun) ? findFood(wholeName) : null;
  const namedFood = findFood(name);
  if (food?.unit !== 'pcs' || (namedFood !== null && namedFood !== food)) return null;
  if (splitWords(food.name).map(toSingular).includes(noun)) return null;
  const amount = getPartAmount(wholeName, noun, count);
  return { name: wholeName, amount, remark: `${measure.text} ${nounText}` };
}

export function resolveAmount(
  name: string,
  measure: Measure | null,
  bracketed: BracketedAmount | null,
): ResolvedAmount {
  if (!measure) return { name, amount: bracketed?.amount ?? null, remark: '' };
  if (measure.noun !== null) return resolveNounMeasure(name, measure, measure.noun, bracketed);
  const { count, amount } = measure;
  // "1 cup (120 g) flour" can be deducted only by its mass.
  if (
    count === null &&
    bracketed &&
    amount &&
    !isInStockKind(name, amount) &&
    isInStockKind(name, bracketed.amount)
  ) {
    return { name, amount: bracketed.amount, remark: measure.text };
  }
  if (count === null) return { name, amount, remark: '' };

  const statedAmount = amount ?? bracketed?.amount;
  const isEach = !bracketed || bracketed.followsCount || EACH.test(bracketed.text);
  const isBoughtByPiece = findFood(name)?.unit === 'pcs';
  if (statedAmount && (isEach ? !isBoughtByPiece : isInStockKind(name, statedAmount))) {
    const remark = count === 1 ? '' : `${count} pieces`;
    return { name, amount: multiplyAmount(statedAmount, isEach ? count : 1), remark };
  }
  return (
    resolveCountedParts(name, measure, count) ?? {
      name,
      amount: { quantity: count, unit: 'pcs' },
      remark: '',
    }
  );
}
