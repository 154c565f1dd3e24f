import { useDeferredValue, useMemo } from 'react';
import { rankRecipes } from '../../domain/matching/ranking';
import { usePreferences } from '../useSetting';
import { useAllowedRecipes } from './useAllowedRecipes';
import { useStockIndex } from './useStockIndex';

/** Ranks the allowed recipes at the household size. `rankedRecipes` is undefined while loading. */
export function useRanking() {
  const recipes = useAllowedRecipes();
  // The Recipes tab stays mounted, so it would otherwise delay the screen that changes the stock.
  const stock = useDeferredValue(useStockIndex());
  const servings = usePreferences().householdSize;
  const rankedRecipes = useMemo(
    () => recipes && rankRecipes(recipes, servings, stock),
    [recipes, servings, stock],
  );
  return { rankedRecipes, servings, stock };
}
