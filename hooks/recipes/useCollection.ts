import { useMemo } from 'react';
import { filterByItemUsage } from '../../domain/matching/itemUsage';
import type { RankedRecipe } from '../../domain/matching/ranking';
import { isOwnRecipe } from '../../domain/recipes/recipe';
import { useFavouriteIds } from './useFavouriteIds';
import type { useRanking } from './useRanking';

export type Collection =
  { name: 'all' | 'favourites' | 'own' | 'useSoon' } | { name: 'item'; itemId: string };

/** Returns the ranked recipes that belong to `collection`; undefined while loading. */
export function useCollection(
  collection: Collection,
  { rankedRecipes, stock }: ReturnType<typeof useRanking>,
): RankedRecipe[] | undefined {
  const favouriteIds = useFavouriteIds();
  return useMemo(() => {
    if (!rankedRecipes || !favouriteIds) return undefined;
    switch (collection.name) {
      case 'all':
        return rankedRecipes;
      case 'favourites':
        return rankedRecipes.filter(({ recipe }) => favouriteIds.has(recipe.id));
      case 'own':
        return rankedRecipes.filter(({ recipe }) => isOwnRecipe(recipe));
      case 'useSoon':
        return filterByItemUsage(rankedRecipes, stock, ({ urgency }) => urgency.level === 'soon');
      case 'item':
        return filterByItemUsage(rankedRecipes, stock, ({ item }) => item.id === collection.itemId);
    }
  }, [collection, rankedRecipes, stock, favouriteIds]);
}
