import { favouritesTable } from '../../database/favourites';
import { plannedMealsTable } from '../../database/plannedMeals';
import { recipesTable } from '../../database/recipes';
import { createOwnRecipe, type RecipeDraft } from '../../domain/ownRecipes/ownRecipe';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import type { AppServices } from '../appServices';
import { createId } from '../createId';

/** Saves `draft` as a new recipe, or over the own recipe `recipeId`, whose planned meals take its title. */
export async function saveOwnRecipe(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  { recipeId, draft }: { recipeId?: string; draft: RecipeDraft },
): Promise<StoredRecipe> {
  const recipe = createOwnRecipe(draft, recipeId ?? createId(), device.clock.now().toISOString());
  await database.transact(async transaction => {
    const meals = await plannedMealsTable.getAllBy(transaction, 'recipeId', recipe.id);
    recipesTable.replace(transaction, [recipe]);
    plannedMealsTable.update(
      transaction,
      meals.map(meal => ({ ...meal, recipeTitle: recipe.title })),
    );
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
