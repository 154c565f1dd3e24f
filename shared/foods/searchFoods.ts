import { commonFoodNames } from './data/commonFoodNames.ts';
import { foods } from './data/index.ts';
import type { Food } from './types.ts';
import { foldName, splitWords } from './words.ts';

export interface FoodSuggestion {
  food: Food;
  /** The name or alias that matched. */
  name: string;
}

interface SearchEntry extends FoodSuggestion {
  /** The folded name after a space, so that every word starts with one. */
  text: string;
}

/** Added to a name's length, which orders otherwise equal matches. The lowest total is first. */
const PENALTIES = { partialName: 1000, uncommonFood: 200, laterWord: 250, alias: 220 };

let searchEntries: SearchEntry[] | undefined;

function getSearchEntries(): SearchEntry[] {
  searchEntries ??= foods.flatMap(food =>
    [food.name, ...food.aliases].map(name => ({ food, name, text: ` ${foldName(name)}` })),
  );
  return searchEntries;
}

function getPenalty({ food, name, text }: SearchEntry, prefixes: readonly string[]): number {
  return (
    text.length +
    (prefixes.includes(text) ? 0 : PENALTIES.partialName) +
    (commonFoodNames.has(food.name) ? 0 : PENALTIES.uncommonFood) +
    (prefixes.some(prefix => text.startsWith(prefix)) ? 0 : PENALTIES.laterWord) +
    (name === food.name ? 0 : PENALTIES.alias)
  );
}

/** Suggests up to `limit` distinct foods with a word in a name or alias that starts with `query`. */
export function searchFoods(query: string, limit: number): FoodSuggestion[] {
  if (foldName(query) === '') return [];
  const typedPrefix = ` ${foldName(query)}`;
  const standardPrefix = ` ${splitWords(query).join(' ')}`;
  const matches = getSearchEntries()
    .filter(({ text }) => text.includes(typedPrefix) || text.includes(standardPrefix))
    .map(entry => ({ entry, penalty: getPenalty(entry, [typedPrefix, standardPrefix]) }))
    .sort((a, b) => a.penalty - b.penalty);

  const suggestions: FoodSuggestion[] = [];
  for (const { entry } of matches) {
    if (suggestions.length >= limit) break;
    if (!suggestions.some(({ food }) => food === entry.food)) {
      suggestions.push({ food: entry.food, name: entry.name });
    }
  }
  return suggestions;
}
