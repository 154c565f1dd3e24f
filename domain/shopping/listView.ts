import { CATEGORIES, type Category } from '../../shared/enums';
import { foldName } from '../../shared/foods';
import { proposeStorage } from '../inventory/proposals';
import type { RecipeMatch } from '../matching/matchRecipe';
import { compareText } from '../ordering';
import { sumNeeds } from './amounts';
import { listPlanNeeds } from './recipeNeeds';
import type { ShoppingEntry } from './shoppingEntry';

export interface ShoppingGroup {
  category: Category;
  entries: ShoppingEntry[];
}

export interface ShoppingView {
  /** The entries still to buy, by category and then by name. */
  groups: ShoppingGroup[];
  boughtEntries: ShoppingEntry[];
}

export function buildShoppingView(entries: readonly ShoppingEntry[]): ShoppingView {
  const sortedEntries = [...entries].sort((left, right) =>
    compareText(foldName(left.name), foldName(right.name)),
  );
  const neededEntries = sortedEntries.filter(({ status }) => status === 'needed');
  const groups = CATEGORIES.map(category => ({
    category,
    entries: neededEntries.filter(({ name }) => proposeStorage(name).category === category),
  }));
  return {
    groups: groups.filter(group => group.entries.length > 0),
    boughtEntries: sortedEntries.filter(({ status }) => status !== 'needed'),
  };
}

/** True when `listPlanNeeds` would change a food or an amount on the list. */
export function isListBehindPlan(
  entries: readonly ShoppingEntry[],
  matches: readonly RecipeMatch[],
): boolean {
  const serializeTotals = (list: readonly ShoppingEntry[]) =>
    JSON.stringify(list.map(({ name, needs }) => [name, sumNeeds(needs)]));
  return serializeTotals(listPlanNeeds(entries, matches, () => '')) !== serializeTotals(entries);
}
