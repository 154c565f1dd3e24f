import type { Recipe } from '../../shared/catalogue/types';
import { normalizeName } from '../../shared/foods';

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

export function hasStaleName(named: { name: string; normalizedName: string }): boolean {
  return named.normalizedName !== normalizeName(named.name);
}

/** Derives `normalizedName` with this app's lexicon, which may differ from the one that wrote it. */
export function renormalizeName<Named extends { name: string }>(named: Named): Named {
  return { ...named, normalizedName: normalizeName(named.name) };
}

export function renormalizeIngredients<AnyRecipe extends Recipe>(recipe: AnyRecipe): AnyRecipe {
  return { ...recipe, ingredients: recipe.ingredients.map(renormalizeName) };
}
