import type { ArtworkName } from '../artwork.ts';
import type { Allergen, Diet, MealType, RecipeSeason, Unit } from '../enums.ts';

export interface RecipeIngredient {
  name: string;
  normalizedName: string;
  /** For `baseServings`. Null asks for presence only. */
  quantity: number | null;
  unit: Unit | null;
  optional: boolean;
  /** Preparation, or the parts that a mass stands for at the base servings: "3 cloves, sliced". */
  note: string | null;
}

export interface Recipe {
  id: string;
  /** `stillgood` for catalogue recipes, `user` for a household's own. */
  sourceId: string;
  title: string;
  cuisine: string;
  mealType: MealType;
  seasons: RecipeSeason[];
  totalMinutes: number;
  baseServings: number;
  ingredients: RecipeIngredient[];
  steps: string[];
  imageUrl: string | null;
  /** The dish drawn on the cover. */
  artwork: ArtworkName;
  /** True when the dish keeps for days and is worth cooking in bulk. */
  isBatchFriendly: boolean;
  /** Every diet that the recipe satisfies. */
  tags: Diet[];
  allergens: Allergen[];
}

/** The body of `GET /recipes`. */
export interface CatalogueUpdate {
  recipes: Recipe[];
  deletedRecipeIds: string[];
  /** The ISO date-time to send as `since` on the next refresh. */
  serverTime: string;
  /** The `CATALOGUE_REVISION` that the server holds. */
  revision: number;
}
