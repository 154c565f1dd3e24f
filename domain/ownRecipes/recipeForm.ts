import { z } from 'zod';
import type { ArtworkName } from '../../shared/artwork';
import { MEAL_TYPES } from '../../shared/enums';
import type { ImportedRecipe } from '../recipeImport';
import { parseMinutes } from '../recipeImport/details';
import type { StoredRecipe } from '../recipes/recipe';
import { collapseWhitespace } from '../whitespace';
import { proposeArtwork } from './dishArtwork';
import { getIngredientError } from './ingredientForm';
import {
  MAX_BASE_SERVINGS,
  MAX_INGREDIENT_COUNT,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_MINUTES,
} from './limits';
import {
  getDraftIngredients,
  toDraftIngredient,
  type DraftIngredient,
  type RecipeDraft,
} from './ownRecipe';

export interface RecipeFormValues extends Omit<
  RecipeDraft,
  'baseServings' | 'totalMinutes' | 'artwork'
> {
  baseServings: string;
  totalMinutes: string;
  /** Null until the user chooses a picture; until then it follows the title. */
  artwork: ArtworkName | null;
}

const SERVINGS_MESSAGE = `Enter a number from 1 to ${MAX_BASE_SERVINGS}`;

export const recipeFormSchema: z.ZodType<RecipeDraft, RecipeFormValues> = z
  .object({
    title: z
      .string()
      .transform(collapseWhitespace)
      .pipe(
        z
          .string()
          .min(1, 'Enter a title')
          .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`),
      ),
    baseServings: z
      .string()
      .transform(Number)
      .pipe(
        z.int(SERVINGS_MESSAGE).min(1, SERVINGS_MESSAGE).max(MAX_BASE_SERVINGS, SERVINGS_MESSAGE),
      ),
    totalMinutes: z
      .string()
      .transform(text => parseMinutes(text) ?? NaN)
      .pipe(
        z
          .number('Enter the time it takes')
          .max(MAX_TOTAL_MINUTES, `Enter up to ${MAX_TOTAL_MINUTES} minutes`),
      ),
    mealType: z.enum(MEAL_TYPES),
    cuisine: z.string(),
    ingredients: z
      .array(z.custom<DraftIngredient>())
      .min(1, 'Add at least one ingredient')
      .max(MAX_INGREDIENT_COUNT, `Keep to ${MAX_INGREDIENT_COUNT} ingredients`)
      .refine(
        ingredients => ingredients.every(ingredient => getIngredientError(ingredient) === null),
        'Fix the ingredients marked in red',
      ),
    steps: z
      .array(z.string())
      .min(1, 'Add at least one step')
      .max(MAX_STEP_COUNT, `Keep to ${MAX_STEP_COUNT} steps`)
      .refine(
        steps => steps.every(step => step.length <= MAX_STEP_LENGTH),
        `Keep each step to ${MAX_STEP_LENGTH} characters`,
      ),
    isBatchFriendly: z.boolean(),
    artwork: z.custom<ArtworkName>().nullable(),
    imageUrl: z.string().nullable(),
    sourceUrl: z.string().nullable(),
  })
  .transform(values => ({ ...values, artwork: values.artwork ?? proposeArtwork(values.title) }));

export function createBlankFormValues(householdSize: number): RecipeFormValues {
  return {
    title: '',
    baseServings: String(householdSize),
    totalMinutes: '',
    mealType: 'dinner',
    cuisine: '',
    ingredients: [],
    steps: [],
    isBatchFriendly: false,
    artwork: null,
    imageUrl: null,
    sourceUrl: null,
  };
}

/** Unstated servings stay blank, since a guess would scale every amount wrongly. */
export function toImportedFormValues(recipe: ImportedRecipe): RecipeFormValues {
  return {
    ...recipe,
    baseServings: String(recipe.baseServings ?? ''),
    totalMinutes: String(recipe.totalMinutes ?? ''),
    mealType: recipe.mealType ?? 'dinner',
    ingredients: recipe.ingredients.map(toDraftIngredient),
    isBatchFriendly: false,
    artwork: null,
  };
}

export function toStoredFormValues(recipe: StoredRecipe): RecipeFormValues {
  return {
    ...recipe,
    baseServings: String(recipe.baseServings),
    totalMinutes: String(recipe.totalMinutes),
    ingredients: getDraftIngredients(recipe),
  };
}
