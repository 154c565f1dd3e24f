import type { Transaction } from '../../database';
import { recipesTable } from '../../database/recipes';
import {
  isOwnRecipe,
  renormalizeIngredients,
  type StoredRecipe,
} from '../../domain/recipes/recipe';
import type { CatalogueUpdate } from '../../shared/catalogue/types';

/** Queues the changes of `update`, except for those to an own recipe among `storedRecipes`. */
export function writeCatalogueChanges(
  transaction: Transaction,
  update: Pick<CatalogueUpdate, 'recipes' | 'deletedRecipeIds'>,
  storedRecipes: readonly StoredRecipe[],
  fetchedAt: string,
): void {
  const ownRecipeIds = new Set(storedRecipes.filter(isOwnRecipe).map(({ id }) => id));
  recipesTable.delete(
    transaction,
    update.deletedRecipeIds.filter(id => !ownRecipeIds.has(id)),
  );
  recipesTable.replace(
    transaction,
    update.recipes
      .filter(({ id }) => !ownRecipeIds.has(id))
      .map(recipe => ({
        ...renormalizeIngredients(recipe),
        fetchedAt,
        sourceUrl: null,
        confirmedIngredientNames: [],
      })),
  );
}
