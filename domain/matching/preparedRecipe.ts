import type { RecipeIngredient } from '../../shared/catalogue/types';
import { foldName, getCoveredNames, isStaple } from '../../shared/foods';
import type { Restrictions } from '../../shared/foods/types';
import { createExclusionCheck } from '../recipes/exclusions';
import type { StoredRecipe } from '../recipes/recipe';

/** The required lines, or the optional lines, of one food in a recipe. */
export interface Demand {
  normalizedName: string;
  isOptional: boolean;
  isStaple: boolean;
  /** `index` is the line's index in `recipe.ingredients`. */
  lines: { index: number; ingredient: RecipeIngredient }[];
}

/** What matching needs from a recipe and that depends on neither stock, date nor servings. */
export interface PreparedRecipe {
  recipe: StoredRecipe;
  /** In allocation order. */
  demands: Demand[];
  foldedTitle: string;
}

// Shared by every screen, and dropped with the recipe when it changes.
const preparedRecipes = new WeakMap<StoredRecipe, PreparedRecipe>();

export function prepareRecipe(recipe: StoredRecipe): PreparedRecipe {
  let prepared = preparedRecipes.get(recipe);
  if (prepared === undefined) {
    prepared = { recipe, demands: listDemands(recipe), foldedTitle: foldName(recipe.title) };
    preparedRecipes.set(recipe, prepared);
  }
  return prepared;
}

function listDemands(recipe: StoredRecipe): Demand[] {
  const demands: Demand[] = [];
  recipe.ingredients.forEach((ingredient, index) => {
    const { normalizedName, optional: isOptional } = ingredient;
    const line = { index, ingredient };
    const demand = demands.find(
      other => other.normalizedName === normalizedName && other.isOptional === isOptional,
    );
    if (demand) demand.lines.push(line);
    else {
      demands.push({
        normalizedName,
        isOptional,
        isStaple: isStaple(normalizedName),
        lines: [line],
      });
    }
  });
  return demands.sort(compareDemands);
}

/** Prepares the recipes that `restrictions` allow. Every list of suggestions starts from these. */
export function prepareAllowedRecipes(
  recipes: readonly StoredRecipe[],
  restrictions: Restrictions,
): PreparedRecipe[] {
  const getExclusion = createExclusionCheck(restrictions);
  return recipes.filter(recipe => getExclusion(recipe) === null).map(prepareRecipe);
}

/**
 * Required before optional, then specific before general: a "cheese" line must not take the
 * cheddar that only the "cheddar" line can use.
 */
function compareDemands(left: Demand, right: Demand): number {
  return (
    Number(left.isOptional) - Number(right.isOptional) ||
    getCoveredNames(right.normalizedName).length - getCoveredNames(left.normalizedName).length
  );
}
