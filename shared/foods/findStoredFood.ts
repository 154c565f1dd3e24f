import type { Category } from '../enums.ts';
import { findExactFood } from './findExactFood.ts';
import { findFood } from './findFood.ts';
import type { Food } from './types.ts';
import { splitWords } from './words.ts';

/** The USDA's limits for leftovers. */
const PERISHABLE_SHELF_LIFE_DAYS = { fridge: 4, freezer: 90 };
const MAX_OPENED_PERISHABLE_DAYS = 60;

const PRESERVED_WORDS = ['frozen', 'canned', 'jarred', 'dried'];
const CHILLED_CATEGORIES: readonly Category[] = ['dairy', 'meat', 'fish'];
const COOKED_WORDS = ['cooked', 'leftover', 'boiled', 'steamed', 'poached', 'grilled'];
/** Roasted nuts and baked crisps keep, but roasted carrots do not. */
const COOKED_PRODUCE_WORDS = ['roasted', 'baked', 'mashed', 'pureed'];
const UNSEALED_WORDS = ['homemade', 'fresh', 'freshly'];

/** True for stock, pesto and mayonnaise, whose pantry life is that of an unopened pack. */
function keepsOnlyWhileSealed({ category, shelfLifeDays: { pantry, fridge } }: Food): boolean {
  if (category === 'produce' || pantry === null || fridge === null) return false;
  return fridge < pantry && fridge <= MAX_OPENED_PERISHABLE_DAYS;
}

function isPerishableForm(words: readonly string[], food: Food): boolean {
  const hasAnyWord = (candidates: string[]) => words.some(word => candidates.includes(word));
  if (findExactFood(words) || hasAnyWord(PRESERVED_WORDS)) return false;
  return (
    hasAnyWord(COOKED_WORDS) ||
    (hasAnyWord(COOKED_PRODUCE_WORDS) && food.category === 'produce') ||
    (hasAnyWord(UNSEALED_WORDS) && keepsOnlyWhileSealed(food))
  );
}

/** Returns the chilled food that ends an unknown name, such as yogurt for "kids yoghurts". */
function findChilledKind(words: readonly string[]): Food | null {
  if (words.some(word => PRESERVED_WORDS.includes(word))) return null;
  const kind = words.map((_, index) => findExactFood(words.slice(index))).find(Boolean);
  return kind?.location === 'fridge' && CHILLED_CATEGORIES.includes(kind.category) ? kind : null;
}

/**
 * Returns the result of `findFood` with the location and shelf life that `name` implies:
 * "cooked quinoa" and "homemade stock" keep for days in the fridge, not for years in the pantry.
 * An unknown name may take its storage from a related food, so the result is not for matching.
 */
export function findStoredFood(name: string): Food | null {
  const words = splitWords(name);
  const food = findFood(name) ?? findChilledKind(words);
  if (!food || !isPerishableForm(words, food)) return food;
  return {
    ...food,
    location: 'fridge',
    shelfLifeDays: { pantry: null, ...PERISHABLE_SHELF_LIFE_DAYS },
  };
}
