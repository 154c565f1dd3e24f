import { deriveRecipeProperties } from '../../shared/catalogue/properties';
import { findFood, normalizeName } from '../../shared/foods';
import type { ImportedIngredient } from '../recipeImport';
import { USER_SOURCE_ID, type StoredRecipe } from '../recipes/recipe';

export interface DraftIngredient extends ImportedIngredient {
  /** True once the user has checked a name that the lexicon lacks. */
  isConfirmed: boolean;
}

/** The fields of an own recipe that the user sets. The others are derived. */
export interface RecipeDraft extends Pick<
  StoredRecipe,
  | 'title'
  | 'cuisine'
  | 'mealType'
  | 'totalMinutes'
  | 'baseServings'
  | 'steps'
  | 'imageUrl'
  | 'artwork'
  | 'isBatchFriendly'
  | 'sourceUrl'
> {
  ingredients: DraftIngredient[];
}

export function toDraftIngredient(ingredient: ImportedIngredient): DraftIngredient {
  return { ...ingredient, isConfirmed: false };
}

export function needsConfirmation({ name, isConfirmed }: DraftIngredient): boolean {
  return !isConfirmed && findFood(name) === null;
}

/** Notes count too: "or peanut oil" and "plus butter for the tin" name foods. */
export function deriveDraftProperties(ingredients: readonly ImportedIngredient[]) {
  const texts = ingredients.flatMap(({ name, note }) => (note === null ? [name] : [name, note]));
  return deriveRecipeProperties(texts.map(name => ({ name })));
}

export function createOwnRecipe(draft: RecipeDraft, id: string, now: string): StoredRecipe {
  const confirmedNames = draft.ingredients
    .filter(({ isConfirmed }) => isConfirmed)
    .map(({ name }) => normalizeName(name));
  return {
    ...draft,
    ...deriveDraftProperties(draft.ingredients),
    id,
    sourceId: USER_SOURCE_ID,
    seasons: ['all'],
    ingredients: draft.ingredients.map(({ isConfirmed, ...ingredient }) => ({
      ...ingredient,
      normalizedName: normalizeName(ingredient.name),
    })),
    confirmedIngredientNames: [...new Set(confirmedNames)],
    fetchedAt: now,
  };
}

export function getDraftIngredients(recipe: StoredRecipe): DraftIngredient[] {
  return recipe.ingredients.map(({ normalizedName, ...ingredient }) => ({
    ...ingredient,
    isConfirmed: recipe.confirmedIngredientNames.includes(normalizedName),
  }));
}
