import type { RecipeIngredient } from '../../shared/catalogue/types';
import type { Diet } from '../../shared/enums';
import { createRestrictionCheck, findFood } from '../../shared/foods';
import type { Restrictions } from '../../shared/foods/types';
import { isOwnRecipe, type StoredRecipe } from './recipe';

/** `restricted` breaks a restriction; `unconfirmed` has an ingredient that cannot be checked. */
export type Exclusion = 'restricted' | 'unconfirmed';

const STRICTER_DIETS: Partial<Record<Diet, Diet[]>> = {
  vegetarian: ['vegan'],
  pescatarian: ['vegan', 'vegetarian'],
};

export function hasRestrictions(restrictions: Restrictions): boolean {
  const { diets, allergens, intolerances, avoidedFoods } = restrictions;
  return diets.length + allergens.length + intolerances.length + avoidedFoods.length > 0;
}

/** Returns the ingredients of an own recipe that neither the lexicon nor the user has checked. */
export function getUnconfirmedIngredients(recipe: StoredRecipe): RecipeIngredient[] {
  if (!isOwnRecipe(recipe)) return [];
  return recipe.ingredients.filter(
    ({ name, normalizedName }) =>
      findFood(name) === null && !recipe.confirmedIngredientNames.includes(normalizedName),
  );
}

/** Returns a function that gives the reason why a recipe must not be suggested, or null. */
export function createExclusionCheck(
  restrictions: Restrictions,
): (recipe: StoredRecipe) => Exclusion | null {
  if (!hasRestrictions(restrictions)) return () => null;

  const isRestricted = createRestrictionCheck(restrictions);
  // Gluten is both an allergen and an intolerance, so declared allergens are checked against both.
  const excludedSubstances = new Set([...restrictions.allergens, ...restrictions.intolerances]);

  return recipe => {
    if (
      recipe.allergens.some(allergen => excludedSubstances.has(allergen)) ||
      restrictions.diets.some(diet => !satisfiesDiet(recipe.tags, diet)) ||
      recipe.ingredients.some(ingredient => isRestricted(ingredient.name)) ||
      // An imported note can name further foods, as in "or peanut oil".
      (isOwnRecipe(recipe) && recipe.ingredients.some(({ note }) => note && isRestricted(note)))
    ) {
      return 'restricted';
    }
    return getUnconfirmedIngredients(recipe).length > 0 ? 'unconfirmed' : null;
  };
}

function satisfiesDiet(tags: readonly Diet[], diet: Diet): boolean {
  return tags.some(tag => tag === diet || STRICTER_DIETS[diet]?.includes(tag));
}
