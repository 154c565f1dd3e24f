export type OwnRecipeParamList = {
  RecipeImport: undefined;
  RecipeEditor: { recipeId: string } | undefined;
};

export const ownRecipeRoutes = null;
