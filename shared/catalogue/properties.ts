import { ALLERGENS } from '../enums.ts';
import { getAllergens, getDiets } from '../foods/index.ts';
import type { Recipe, RecipeIngredient } from './types.ts';

/** Optional ingredients count too, so that a recipe is safe however it is cooked. */
export function deriveRecipeProperties(
  ingredients: readonly Pick<RecipeIngredient, 'name'>[],
): Pick<Recipe, 'allergens' | 'tags'> {
  const names = ingredients.map(ingredient => ingredient.name);
  const allergens = new Set(names.flatMap(name => getAllergens(name)));
  return {
    allergens: ALLERGENS.filter(allergen => allergens.has(allergen)),
    tags: getDiets(names),
  };
}
