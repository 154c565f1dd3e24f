import type { Transaction } from '../../database';
import { recipesTable } from '../../database/recipes';
import { renormalizeIngredients } from '../../domain/recipes/recipe';
import type { CatalogueUpdate } from '../../shared/catalogue/types';

/** Queues the changes of `update`, except for those that name one of `ownRecipeIds`. */
export function writeCatalogueChanges(
  transaction: Transaction,
  update: Pick<CatalogueUpdate, 'recipes' | 'deletedRecipeIds'>,
  ownRecipeIds: ReadonlySet<string>,
  fetchedAt: string,
): void {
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
