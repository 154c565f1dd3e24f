import { CookModeScreen } from '../../screens/cook/CookModeScreen';
import { DeductionPreviewScreen } from '../../screens/cook/DeductionPreviewScreen';
import { RecipeBrowserScreen } from '../../screens/recipes/browser/RecipeBrowserScreen';
import { RecipeDetailScreen } from '../../screens/recipes/detail/RecipeDetailScreen';
import { Stack } from '../stack';
import { STATUS_BAR_STYLES } from '../statusBar';

export type RecipeParamList = {
  RecipeBrowser:
    | {
        collection?: 'all' | 'favourites' | 'own';
        /** Lists the recipes that use this item. */
        itemId?: string;
        /** Lists the recipes that use food about to expire. */
        isUseSoon?: boolean;
        /** Opens with the keyboard. */
        isSearching?: boolean;
      }
    | undefined;
  /** `servings` defaults to the household size. */
  RecipeDetail: { recipeId: string; servings?: number };
  /** Both show the stored cook session. */
  CookMode: undefined;
  DeductionPreview: undefined;
};

export const recipeRoutes = (
  <>
    <Stack.Screen name="RecipeBrowser" component={RecipeBrowserScreen} />
    <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    <Stack.Screen
      name="CookMode"
      component={CookModeScreen}
      options={{ statusBarStyle: STATUS_BAR_STYLES.dark }}
    />
    <Stack.Screen name="DeductionPreview" component={DeductionPreviewScreen} />
  </>
);
