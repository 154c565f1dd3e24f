import { favouritesTable } from '../../database/favourites';
import { recipesTable } from '../../database/recipes';
import { createOwnRecipe, type RecipeDraft } from '../../domain/ownRecipes/ownRecipe';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import type { AppServices } from '../appServices';
import { createId } from '../createId';

/** Saves `draft` as a new recipe, or over the own recipe `recipeId`. */
export async function saveOwnRecipe(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  { recipeId, draft }: { recipeId?: string; draft: RecipeDraft },
): Promise<StoredRecipe> {
  const recipe = createOwnRecipe(draft, recipeId ?? createId(), device.clock.now().toISOString());
  await database.transact(transaction => {
    recipesTable.replace(transaction, [recipe]);
  });
  return recipe;
}

/** Cook events and planned meals stay, with their own copy of the title. */
export function deleteOwnRecipe(
  { database }: Pick<AppServices, 'database'>,
  recipeId: string,
): Promise<void> {
  return database.transact(transaction => {
    recipesTable.delete(transaction, [recipeId]);
    favouritesTable.delete(transaction, [recipeId]);
  });
}
