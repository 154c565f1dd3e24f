import { inventoryItemsTable } from '../../database/inventoryItems';
import { catalogueSetting, recipesTable, type CatalogueState } from '../../database/recipes';
import { hasStaleName, renormalizeIngredients, renormalizeName } from '../../domain/recipes/recipe';
// Metro inlines this import, so the recipes are evaluated only by a launch that installs them.
import { recipes as bundledRecipes } from '../../shared/catalogue';
import { CATALOGUE_REVISION } from '../../shared/catalogue/revision';
import type { AppServices } from '../appServices';
import { writeCatalogueChanges } from './writeCatalogueChanges';

export function isCatalogueInstalled(state: CatalogueState): boolean {
  return state.bundledRevision === CATALOGUE_REVISION;
}

/**
 * Runs once per bundled revision, as one batch. Stores the bundled recipes unless a refresh has
 * brought newer ones, and updates the normalized names that an earlier lexicon derived.
 */
export function installCatalogue({
  database,
  device,
}: Pick<AppServices, 'database' | 'device'>): Promise<void> {
  return database.transact(async transaction => {
    const state = await catalogueSetting.get(transaction);
    if (isCatalogueInstalled(state)) return;

    const items = await inventoryItemsTable.getAll(transaction);
    inventoryItemsTable.update(transaction, items.filter(hasStaleName).map(renormalizeName));
    const storedRecipes = await recipesTable.getAll(transaction);
    const staleRecipes = storedRecipes.filter(recipe => recipe.ingredients.some(hasStaleName));
    recipesTable.update(transaction, staleRecipes.map(renormalizeIngredients));

    if (state.revision >= CATALOGUE_REVISION) {
      catalogueSetting.set(transaction, { ...state, bundledRevision: CATALOGUE_REVISION });
      return;
    }

    writeCatalogueChanges(
      transaction,
      { recipes: bundledRecipes, deletedRecipeIds: storedRecipes.map(({ id }) => id) },
      storedRecipes,
      device.clock.now().toISOString(),
    );
    catalogueSetting.set(transaction, {
      ...catalogueSetting.defaultValue,
      revision: CATALOGUE_REVISION,
      bundledRevision: CATALOGUE_REVISION,
    });
  });
}
