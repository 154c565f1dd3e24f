import type { CalendarDate } from '../../shared/dates';
import type { Unit } from '../../shared/enums';
import { createRestrictionCheck, normalizeName, type Restrictions } from '../../shared/foods';
import { fromBaseQuantity, type Amount } from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import { isCovered } from '../matching/allocation';
import { matchRecipe, type RecipeMatch } from '../matching/matchRecipe';
import { prepareRecipe } from '../matching/preparedRecipe';
import { subtractAllocations } from '../matching/remainingStock';
import { buildStockIndex } from '../matching/stockIndex';
import type { StoredRecipe } from '../recipes/recipe';
import { replaceNeeds, type FoodNeed } from './listEdits';
import type { NeedSource, ShoppingEntry } from './shoppingEntry';

type Entries = readonly ShoppingEntry[];

interface RecipeListing {
  recipe: StoredRecipe;
  servings: number;
  /** Where the list's other recipes are looked up. */
  storedRecipes: readonly StoredRecipe[];
  items: readonly InventoryItem[];
  restrictions: Restrictions;
  today: CalendarDate;
}

/** Grams and millilitres round up to a whole number: a 5 oz bag leaves 58.25 g of 200 g to buy. */
function toNeededAmount(baseQuantity: number, unit: Unit): Amount {
  const quantity = fromBaseQuantity(baseQuantity, unit);
  return { quantity: unit === 'g' || unit === 'ml' ? Math.ceil(quantity) : quantity, unit };
}

/** Returns what the required lines of `match` are short of or lack, in the recipe's units. */
function getNeeds(match: RecipeMatch, isPlanned: boolean): FoodNeed[] {
  const { recipe, servings } = match;
  const source = { recipeId: recipe.id, recipeTitle: recipe.title, servings, isPlanned };
  return match.lines
    .filter(line => !line.ingredient.optional && !isCovered(line))
    .map(({ ingredient, amount, unallocatedBaseQuantity }) => ({
      name: ingredient.name,
      need: {
        amount: amount && toNeededAmount(unallocatedBaseQuantity, amount.unit),
        isPackCount: false,
        source,
      },
    }));
}

/** Brings the plan's share of the list up to date with `matches`, its meals still to cook. */
export function listPlanNeeds(
  entries: Entries,
  matches: readonly RecipeMatch[],
  createId: () => string,
): Entries {
  const plannedRecipeIds = new Set(matches.map(({ recipe }) => recipe.id));
  return replaceNeeds(
    entries,
    matches.flatMap(match => getNeeds(match, true)),
    ({ need: { source } }) =>
      source !== null && (source.isPlanned || plannedRecipeIds.has(source.recipeId)),
    createId,
  );
}

/**
 * Lists what one recipe lacks. Stock counts once across all the recipes on the list, so the needs
 * of the other unplanned recipes are calculated again for the foods that they share with it.
 */
export function listRecipeNeeds(
  entries: Entries,
  { recipe, servings, storedRecipes, items, restrictions, today }: RecipeListing,
  createId: () => string,
): Entries {
  const listedSources = getListedSources(entries);
  const ownSource = listedSources.find(({ recipeId }) => recipeId === recipe.id);
  // The plan's needs know the day of the meal, so they are the more exact.
  if (ownSource?.isPlanned && ownSource.servings >= servings) return entries;

  const foodNames = new Set(recipe.ingredients.map(({ normalizedName }) => normalizedName));
  const isReplaced = ({ name, need: { source } }: FoodNeed) =>
    source !== null &&
    (source.recipeId === recipe.id || (!source.isPlanned && foodNames.has(normalizeName(name))));

  const otherRecipes = listedSources.flatMap(source => {
    const other = storedRecipes.find(({ id }) => id === source.recipeId);
    return other && other.id !== recipe.id ? [{ ...source, recipe: other }] : [];
  });
  const isRestricted = createRestrictionCheck(restrictions);
  let remainingItems = items;
  const foodNeeds: FoodNeed[] = [];
  for (const listed of [...otherRecipes, { recipe, servings, isPlanned: false }]) {
    const stock = buildStockIndex(remainingItems, today, isRestricted);
    const match = matchRecipe(prepareRecipe(listed.recipe), listed.servings, stock);
    foodNeeds.push(...getNeeds(match, listed.isPlanned));
    remainingItems = subtractAllocations(remainingItems, match);
  }
  return replaceNeeds(entries, foodNeeds.filter(isReplaced), isReplaced, createId);
}

/** Returns each recipe on the list once, planned recipes first. */
function getListedSources(entries: Entries): NeedSource[] {
  const sources = entries
    .filter(({ status }) => status !== 'stocked')
    .flatMap(({ needs }) => needs.flatMap(({ source }) => source ?? []));
  return [...new Map(sources.map(source => [source.recipeId, source])).values()].sort(
    (left, right) => Number(right.isPlanned) - Number(left.isPlanned),
  );
}
