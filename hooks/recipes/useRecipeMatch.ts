import { useMemo } from 'react';
import { matchRecipe, type RecipeMatch } from '../../domain/matching/matchRecipe';
import { prepareRecipe } from '../../domain/matching/preparedRecipe';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { useStockIndex } from './useStockIndex';

export function useRecipeMatch(recipe: StoredRecipe, servings: number): RecipeMatch {
  const stock = useStockIndex();
  return useMemo(
    () => matchRecipe(prepareRecipe(recipe), servings, stock),
    [recipe, servings, stock],
  );
}
