import { findExactFood } from './findExactFood.ts';
import { findFood } from './findFood.ts';
import { memoize } from './memoize.ts';
import { splitWords, toSingular } from './words.ts';

/** Their varieties are staples too: sea salt, white pepper, olive oil. */
const STAPLE_NAMES = ['salt', 'pepper', 'water', 'oil'];

/** Keeps a plural whose singular is another food: stuffed peppers hold no black pepper. */
function toEquivalentSingular(word: string): string {
  const singular = toSingular(word);
  return findExactFood([singular]) === findExactFood([word]) ? singular : word;
}

/** Returns the food's name if it is known, else the folded singular form. Idempotent. */
export const normalizeName = memoize((name): string => {
  const food = findFood(name);
  if (food) return food.name;
  const words = splitWords(name);
  const lastWord = words.pop();
  if (lastWord === undefined) return name.trim();
  const singularName = splitWords([...words, toEquivalentSingular(lastWord)].join(' ')).join(' ');
  return findFood(singularName)?.name ?? singularName;
});

/** Returns `normalizedName`, then each more general food that it can stand in for. */
export const getCoveredNames = memoize((normalizedName): readonly string[] => {
  const coveredName = findFood(normalizedName)?.covers;
  return coveredName ? [normalizedName, ...getCoveredNames(coveredName)] : [normalizedName];
});

export function coversIngredient(stockName: string, ingredientName: string): boolean {
  return getCoveredNames(normalizeName(stockName)).includes(normalizeName(ingredientName));
}

export const isStaple = memoize(name =>
  STAPLE_NAMES.some(stapleName => coversIngredient(name, stapleName)),
);
