import { useMemo } from 'react';
import { prepareAllowedRecipes, type PreparedRecipe } from '../../domain/matching/preparedRecipe';
import { usePreferences } from '../useSetting';
import { useRecipes } from './useRecipes';

/** The recipes that may be suggested to the household; undefined until the first read ends. */
export function useAllowedRecipes(): PreparedRecipe[] | undefined {
  const recipes = useRecipes();
  const preferences = usePreferences();
  return useMemo(
    () => recipes && prepareAllowedRecipes(recipes, preferences),
    [recipes, preferences],
  );
}
