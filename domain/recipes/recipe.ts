import type { Recipe } from '../../shared/catalogue/types';

export const USER_SOURCE_ID = 'user';

/** A catalogue recipe or one of the household's own, as the phone stores it. */
export interface StoredRecipe extends Recipe {
  fetchedAt: string;
  /** The page that an own recipe was imported from. */
  sourceUrl: string | null;
  /** Normalized names that the lexicon lacks and that the user has confirmed as suitable. */
  confirmedIngredientNames: string[];
}

export function isOwnRecipe(recipe: Pick<Recipe, 'sourceId'>): boolean {
  return recipe.sourceId === USER_SOURCE_ID;
}
