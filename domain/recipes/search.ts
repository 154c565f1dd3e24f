import { foldName, getCoveredNames, normalizeName } from '../../shared/foods';
import { memoize } from '../../shared/foods/memoize';
import type { PreparedRecipe } from '../matching/preparedRecipe';
import type { StoredRecipe } from './recipe';

// Built on the first search, and dropped with the recipe when the catalogue changes.
const searchTexts = new WeakMap<StoredRecipe, string>();

// Recipes share most of their ingredients, so each name is converted once.
const getWords = memoize(name => ` ${foldName(name)}`);
const getFoodKeys = memoize(normalizedName => `${getCoveredNames(normalizedName).join('|')}|`);

/**
 * Returns the recipes in which every word of `query` starts a word of the title, cuisine, meal type
 * or ingredients, or that use the food that `query` names. Title matches come first; within each
 * group the order of `recipes` is kept.
 */
export function searchRecipes<T extends PreparedRecipe>(recipes: readonly T[], query: string): T[] {
  const foldedQuery = foldName(query);
  if (foldedQuery === '') return [...recipes];
  const prefixes = foldedQuery.split(' ').map(word => ` ${word}`);
  const foodKey = `|${normalizeName(query)}|`;

  const titleMatches: T[] = [];
  const otherMatches: T[] = [];
  for (const prepared of recipes) {
    const text = getSearchText(prepared);
    const lastIndex = findLastPrefixIndex(text, prefixes);
    if (lastIndex >= 0 && lastIndex < text.indexOf('\n')) titleMatches.push(prepared);
    else if (lastIndex >= 0 || text.includes(foodKey)) otherMatches.push(prepared);
  }
  return titleMatches.concat(otherMatches);
}

/** Returns the highest index at which a prefix first occurs, or -1 when one does not occur. */
function findLastPrefixIndex(text: string, prefixes: readonly string[]): number {
  let lastIndex = -1;
  for (const prefix of prefixes) {
    const index = text.indexOf(prefix);
    if (index < 0) return -1;
    lastIndex = Math.max(lastIndex, index);
  }
  return lastIndex;
}

/** The first line holds the title's words, the second all other words, the third the food names. */
function getSearchText({ recipe, foldedTitle }: PreparedRecipe): string {
  let text = searchTexts.get(recipe);
  if (text === undefined) {
    let words = `${getWords(recipe.cuisine)}${getWords(recipe.mealType)}`;
    let foodKeys = '';
    for (const { name, normalizedName } of recipe.ingredients) {
      words += getWords(name);
      foodKeys += getFoodKeys(normalizedName);
    }
    text = ` ${foldedTitle}\n${words}\n|${foodKeys}`;
    searchTexts.set(recipe, text);
  }
  return text;
}
