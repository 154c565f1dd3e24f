import type { Recipe } from '../../shared/catalogue/types';
import type { MealType, Season } from '../../shared/enums';

/** The chips of the Recipes tab. Null and the empty list mean any. */
export interface RecipeFilters {
  maxMinutes: number | null;
  season: Season | null;
  mealType: MealType | null;
  cuisines: readonly string[];
}

export const NO_RECIPE_FILTERS: RecipeFilters = {
  maxMinutes: null,
  season: null,
  mealType: null,
  cuisines: [],
};

export function passesFilters(recipe: Recipe, filters: RecipeFilters): boolean {
  const { maxMinutes, season, mealType, cuisines } = filters;
  return (
    (maxMinutes === null || recipe.totalMinutes <= maxMinutes) &&
    (season === null || recipe.seasons.includes('all') || recipe.seasons.includes(season)) &&
    (mealType === null || recipe.mealType === mealType) &&
    (cuisines.length === 0 || cuisines.includes(recipe.cuisine))
  );
}
