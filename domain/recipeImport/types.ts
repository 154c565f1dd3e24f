import type { RecipeIngredient } from '../../shared/catalogue/types';
import type { MealType } from '../../shared/enums';

export type ImportedIngredient = Omit<RecipeIngredient, 'normalizedName'>;

/** What a page or a text states about a recipe. Null and '' mean that it states nothing. */
export interface ImportedRecipe {
  title: string;
  baseServings: number | null;
  totalMinutes: number | null;
  ingredients: ImportedIngredient[];
  steps: string[];
  cuisine: string;
  mealType: MealType | null;
  imageUrl: string | null;
  sourceUrl: string | null;
}
