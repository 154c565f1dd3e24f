import { compareText } from '../ordering';
import { matchRecipe, type RecipeMatch } from './matchRecipe';
import type { PreparedRecipe } from './preparedRecipe';
import type { StockIndex } from './stockIndex';

const MAX_ALMOST_MISSING_COUNT = 2;

export type Readiness = 'cookNow' | 'almost' | 'other';

/**
 * A match without its lines. Keeping those for the whole catalogue doubles the ranking time in
 * garbage collection, so a visible card calls `matchRecipe` again for its details.
 */
export interface RankedRecipe extends PreparedRecipe {
  score: number;
  readiness: Readiness;
}

/** Matches every recipe at `servings`, best first. */
export function rankRecipes(
  recipes: readonly PreparedRecipe[],
  servings: number,
  stock: StockIndex,
): RankedRecipe[] {
  const rankedRecipes = recipes.map(prepared => {
    const match = matchRecipe(prepared, servings, stock);
    const { recipe, demands, foldedTitle } = prepared;
    return { recipe, demands, foldedTitle, score: match.score, readiness: getReadiness(match) };
  });
  return rankedRecipes.sort(compareByScore);
}

export function compareByScore(
  left: Omit<RankedRecipe, 'readiness'>,
  right: Omit<RankedRecipe, 'readiness'>,
): number {
  return (
    right.score - left.score ||
    left.recipe.totalMinutes - right.recipe.totalMinutes ||
    compareText(left.foldedTitle, right.foldedTitle) ||
    compareText(left.recipe.id, right.recipe.id)
  );
}

export function getReadiness({ usesStock, missingCount }: RecipeMatch): Readiness {
  if (!usesStock || missingCount > MAX_ALMOST_MISSING_COUNT) return 'other';
  return missingCount === 0 ? 'cookNow' : 'almost';
}
