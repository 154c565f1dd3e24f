export type RecipeParamList = {
  /** `itemId` lists the recipes that use that item; `isUseSoon` those that use food about to expire. */
  RecipeBrowser: { itemId?: string; isUseSoon?: boolean } | undefined;
  RecipeDetail: { recipeId: string; servings?: number };
};

export const recipeRoutes = null;
