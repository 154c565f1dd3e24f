import { z } from 'zod';
import {
  ALLERGENS,
  CATEGORIES,
  DIETS,
  LOCATIONS,
  MEAL_TYPES,
  RECIPE_SEASONS,
} from '../../shared/enums';
import { MAX_QUANTITY } from '../../shared/limits';
import type { LineCorrection } from '../capture/lineCorrection';
import type { CookEvent } from '../cooking/cookEvent';
import { ITEM_SOURCES, type InventoryItem } from '../inventory/item';
import { REMOVAL_OUTCOMES, type Removal } from '../inventory/removal';
import type { PlannedMeal } from '../planning/plannedMeal';
import { USER_SOURCE_ID, type StoredRecipe } from '../recipes/recipe';
import { SHOPPING_STATUSES, type ShoppingEntry } from '../shopping/shoppingEntry';
import {
  amountSchema,
  artworkSchema,
  countSchema,
  dateSchema,
  idSchema,
  labelSchema,
  moneySchema,
  quantitySchema,
  textSchema,
  timestampSchema,
  unitSchema,
  webUrlSchema,
} from './valueSchemas';

export const itemSchema = z.object({
  id: idSchema,
  name: labelSchema,
  normalizedName: textSchema,
  quantity: quantitySchema.max(MAX_QUANTITY),
  initialQuantity: quantitySchema,
  unit: unitSchema,
  category: z.enum(CATEGORIES),
  location: z.enum(LOCATIONS),
  purchasedAt: dateSchema,
  useBy: dateSchema.nullable(),
  isUseByEstimated: z.boolean(),
  pricePaid: moneySchema.nullable(),
  countedValue: moneySchema,
  source: z.enum(ITEM_SOURCES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<InventoryItem>;

export const removalSchema = z.object({
  id: idSchema,
  outcome: z.enum(REMOVAL_OUTCOMES),
  name: labelSchema,
  normalizedName: textSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  value: moneySchema,
  removedAt: timestampSchema,
}) satisfies z.ZodType<Removal>;

export const ownRecipeSchema = z.object({
  id: idSchema,
  sourceId: z.literal(USER_SOURCE_ID),
  title: labelSchema,
  cuisine: textSchema,
  mealType: z.enum(MEAL_TYPES),
  seasons: z.array(z.enum(RECIPE_SEASONS)),
  totalMinutes: countSchema,
  baseServings: countSchema,
  ingredients: z
    .array(
      z.object({
        name: labelSchema,
        normalizedName: textSchema,
        quantity: quantitySchema.nullable(),
        unit: unitSchema.nullable(),
        optional: z.boolean(),
        note: textSchema.nullable(),
      }),
    )
    .min(1),
  steps: z.array(textSchema).min(1),
  imageUrl: webUrlSchema.nullable(),
  artwork: artworkSchema,
  isBatchFriendly: z.boolean(),
  tags: z.array(z.enum(DIETS)),
  allergens: z.array(z.enum(ALLERGENS)),
  fetchedAt: timestampSchema,
  sourceUrl: webUrlSchema.nullable(),
  confirmedIngredientNames: z.array(textSchema),
}) satisfies z.ZodType<StoredRecipe>;

export const finishedCookEventSchema = z.object({
  id: idSchema,
  recipeId: idSchema,
  recipeTitle: labelSchema,
  recipeArtwork: artworkSchema,
  servings: countSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  status: z.literal('finished'),
  deductions: z.array(
    z.object({
      itemId: idSchema,
      itemName: labelSchema,
      amount: quantitySchema,
      unit: unitSchema,
      value: moneySchema,
    }),
  ),
  estimatedSaving: moneySchema,
}) satisfies z.ZodType<CookEvent>;

export const plannedMealSchema = z.object({
  id: idSchema,
  date: dateSchema,
  recipeId: idSchema,
  recipeTitle: labelSchema,
  servings: countSchema,
  isLocked: z.boolean(),
  sourceMealId: idSchema.nullable(),
  cookEventId: idSchema.nullable(),
}) satisfies z.ZodType<PlannedMeal>;

export const shoppingEntrySchema = z.object({
  id: idSchema,
  name: labelSchema,
  needs: z.array(
    z.object({
      amount: amountSchema.nullable(),
      isPackCount: z.boolean(),
      source: z
        .object({
          recipeId: idSchema,
          recipeTitle: labelSchema,
          servings: countSchema,
          isPlanned: z.boolean(),
        })
        .nullable(),
    }),
  ),
  status: z.enum(SHOPPING_STATUSES),
}) satisfies z.ZodType<ShoppingEntry>;

export const lineCorrectionSchema = z.object({
  id: idSchema,
  name: labelSchema,
  category: z.enum(CATEGORIES),
  location: z.enum(LOCATIONS).nullable(),
  amountChange: z.object({ parsed: amountSchema, corrected: amountSchema }).nullable(),
}) satisfies z.ZodType<LineCorrection>;
