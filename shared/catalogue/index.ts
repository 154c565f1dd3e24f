import { CUISINES, MEAL_TYPES, type Cuisine, type MealType } from '../enums.ts';
import { normalizeName } from '../foods/index.ts';
import type { IngredientDefinition, RecipeDefinition } from './definition.ts';
import { deriveRecipeProperties } from './properties.ts';
import { RECIPE_DEFINITIONS } from './recipes/index.ts';
import type { Recipe, RecipeIngredient } from './types.ts';

function buildIngredient(definition: IngredientDefinition, optional: boolean): RecipeIngredient {
  const [name, quantity = null, unit = null, note = null] = definition;
  return { name, normalizedName: normalizeName(name), quantity, unit, optional, note };
}

function buildRecipe(definition: RecipeDefinition, cuisine: Cuisine, mealType: MealType): Recipe {
  const ingredients = [
    ...definition.required.map(ingredient => buildIngredient(ingredient, false)),
    ...(definition.optional ?? []).map(ingredient => buildIngredient(ingredient, true)),
  ];
  return {
    id: definition.id,
    sourceId: 'stillgood',
    title: definition.title,
    cuisine,
    mealType,
    seasons: definition.seasons ? [...definition.seasons] : ['all'],
    totalMinutes: definition.minutes,
    baseServings: definition.servings,
    ingredients,
    steps: [...definition.steps],
    imageUrl: null,
    artwork: definition.artwork,
    isBatchFriendly: definition.isBatchFriendly ?? false,
    ...deriveRecipeProperties(ingredients),
  };
}

/** The catalogue that the app bundles and the server loads. */
export const recipes: Recipe[] = CUISINES.flatMap(cuisine =>
  MEAL_TYPES.flatMap(mealType =>
    (RECIPE_DEFINITIONS[cuisine][mealType] ?? []).map(definition =>
      buildRecipe(definition, cuisine, mealType),
    ),
  ),
);
