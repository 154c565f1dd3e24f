import { z } from 'zod';
import { USER_SOURCE_ID } from '../../domain/recipes/recipe';
import { DRAWN_ARTWORK_NAMES, NOTO_ARTWORK_NAMES } from '../../shared/artwork';
import { ALLERGENS, DIETS, MEAL_TYPES, RECIPE_SEASONS, UNITS } from '../../shared/enums';
import { MAX_QUANTITY } from '../../shared/limits';

const text = z.string().min(1);

const ingredientSchema = z.object({
  name: text,
  normalizedName: text,
  quantity: z.number().positive().max(MAX_QUANTITY).nullable(),
  unit: z.enum(UNITS).nullable(),
  optional: z.boolean(),
  note: z.string().nullable(),
});

const recipeSchema = z.object({
  id: text,
  sourceId: text.refine(sourceId => sourceId !== USER_SOURCE_ID),
  title: text,
  cuisine: text,
  mealType: z.enum(MEAL_TYPES),
  seasons: z.array(z.enum(RECIPE_SEASONS)),
  totalMinutes: z.int().positive(),
  baseServings: z.int().positive(),
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(text).min(1),
  imageUrl: z.string().nullable(),
  // A newer server may name a picture that this version of the app does not ship.
  artwork: z
    .enum([...NOTO_ARTWORK_NAMES, ...DRAWN_ARTWORK_NAMES])
    .catch('fork-and-knife-with-plate'),
  isBatchFriendly: z.boolean(),
  tags: z.array(z.enum(DIETS)),
  allergens: z.array(z.enum(ALLERGENS)),
});

export const catalogueUpdateSchema = z.object({
  recipes: z
    .array(recipeSchema)
    .refine(recipes => new Set(recipes.map(({ id }) => id)).size === recipes.length),
  deletedRecipeIds: z.array(text),
  serverTime: z.iso.datetime({ offset: true }),
  revision: z.int().nonnegative(),
});
