import { useMemo } from 'react';
import { createExclusionCheck } from '../../domain/recipes/exclusions';
import { isOwnRecipe } from '../../domain/recipes/recipe';
import { usePreferences } from '../useSetting';
import { useRecipes } from './useRecipes';

/** The household's own recipes that are never suggested, each with the reason. */
export function useWithheldOwnRecipes() {
  const recipes = useRecipes();
  const preferences = usePreferences();
  return useMemo(() => {
    const getExclusion = createExclusionCheck(preferences);
    return (recipes ?? []).filter(isOwnRecipe).flatMap(recipe => {
      const exclusion = getExclusion(recipe);
      return exclusion ? [{ recipe, exclusion }] : [];
    });
  }, [recipes, preferences]);
}
