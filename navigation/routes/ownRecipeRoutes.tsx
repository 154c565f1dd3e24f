import type { ImportedRecipe } from '../../domain/recipeImport';
import { RecipeEditorScreen } from '../../screens/ownRecipes/RecipeEditorScreen';
import { RecipeImportScreen } from '../../screens/ownRecipes/RecipeImportScreen';
import { Stack } from '../stack';

export type OwnRecipeParamList = {
  RecipeImport: undefined;
  /** Edits the own recipe `recipeId`, checks an `imported` one, or else starts blank. */
  RecipeEditor: { recipeId?: string; imported?: ImportedRecipe } | undefined;
};

export const ownRecipeRoutes = (
  <>
    <Stack.Screen name="RecipeImport" component={RecipeImportScreen} />
    <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
  </>
);
