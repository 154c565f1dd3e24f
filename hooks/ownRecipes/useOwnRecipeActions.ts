import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { deleteOwnRecipe, saveOwnRecipe } from '../../services/ownRecipes/ownRecipeActions';
import { useAction } from '../useAction';

export function useSaveOwnRecipe(onSaved: (recipe: StoredRecipe) => void) {
  const { haptics } = useDevice();
  const showToast = useShowToast();
  return useAction(saveOwnRecipe, {
    isExclusive: true,
    onSuccess: (recipe, { recipeId }) => {
      haptics.play('success');
      if (recipeId === undefined) showToast({ message: 'Saved to My recipes' });
      onSaved(recipe);
    },
  });
}

export function useDeleteOwnRecipe(onDeleted: () => void) {
  const { haptics } = useDevice();
  const showToast = useShowToast();
  return useAction(deleteOwnRecipe, {
    isExclusive: true,
    onSuccess: () => {
      haptics.play('impact');
      showToast({ message: 'Recipe deleted' });
      onDeleted();
    },
  });
}
