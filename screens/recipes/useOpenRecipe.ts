import { useCallback } from 'react';
import { useStackNavigation } from '../../navigation/stack';

/** Returns a stable function, so that memoized cards do not re-render. */
export function useOpenRecipe(): (recipeId: string) => void {
  const navigation = useStackNavigation();
  return useCallback(recipeId => navigation.navigate('RecipeDetail', { recipeId }), [navigation]);
}
