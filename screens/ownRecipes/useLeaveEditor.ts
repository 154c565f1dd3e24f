import { CommonActions } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '../../navigation/stack';

/** The ways out of the editor once its recipe is saved or deleted. */
export function useLeaveEditor() {
  const navigation = useStackNavigation();
  const isSavedRef = useRef(false);

  function replaceRoutes(
    removedNames: string[],
    addedRoutes: { name: string; params: object }[] = [],
  ) {
    isSavedRef.current = true;
    navigation.dispatch(state => {
      const remainingRoutes = state.routes.filter(({ name }) => !removedNames.includes(name));
      const routes = [...remainingRoutes, ...addedRoutes];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  }

  return {
    isSavedRef,
    closeEditor: () => replaceRoutes(['RecipeEditor']),
    closeDeletedRecipe: () => replaceRoutes(['RecipeDetail', 'RecipeEditor']),
    openNewRecipe: (recipeId: string) =>
      replaceRoutes(
        ['RecipeImport', 'RecipeEditor'],
        [{ name: 'RecipeDetail', params: { recipeId } }],
      ),
  };
}
