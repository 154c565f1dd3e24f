import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import {
  createBlankFormValues,
  toImportedFormValues,
  toStoredFormValues,
} from '../../domain/ownRecipes/recipeForm';
import { getHostName, type ImportedRecipe } from '../../domain/recipeImport';
import { isOwnRecipe } from '../../domain/recipes/recipe';
import { useDeleteOwnRecipe, useSaveOwnRecipe } from '../../hooks/ownRecipes/useOwnRecipeActions';
import { useRecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import { useRecipes } from '../../hooks/recipes/useRecipes';
import { usePreferences } from '../../hooks/useSetting';
import type { StackScreenProps } from '../../navigation/types';
import { DetailFields } from './DetailFields';
import { IngredientSection } from './IngredientSection';
import { StepSection } from './StepSection';
import { SummaryFields } from './SummaryFields';
import { useLeaveEditor } from './useLeaveEditor';

export function RecipeEditorScreen({ route }: StackScreenProps<'RecipeEditor'>) {
  const { recipeId, imported } = route.params ?? {};
  const recipes = useRecipes();
  const { householdSize } = usePreferences();
  // Read once, so that the screen keeps its content while it closes after a delete.
  const [recipe] = useState(() => recipes?.filter(isOwnRecipe).find(({ id }) => id === recipeId));
  const [initialValues] = useState(() => {
    if (recipe) return toStoredFormValues(recipe);
    return imported ? toImportedFormValues(imported) : createBlankFormValues(householdSize);
  });
  const form = useRecipeForm(initialValues);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { isSavedRef, closeEditor, closeDeletedRecipe, openNewRecipe } = useLeaveEditor();
  const save = useSaveOwnRecipe(({ id }) => (recipe ? closeEditor() : openNewRecipe(id)));
  const remove = useDeleteOwnRecipe(closeDeletedRecipe);
  const hostName = getHostName(initialValues.sourceUrl);

  return (
    <Screen
      footer={
        <>
          {form.listErrors.length > 0 && (
            <Text
              role="alert"
              aria-live="polite"
              variant="caption"
              font="semibold"
              color="danger"
              className="text-center"
            >
              {form.listErrors[0]}
            </Text>
          )}
          <Button
            label="Save recipe"
            isLoading={save.isPending}
            isDisabled={save.isSuccess}
            onPress={() => form.submitForm(draft => save.run({ recipeId: recipe?.id, draft }))}
          />
        </>
      }
    >
      <TopBar
        actions={
          recipe && (
            <IconButton
              icon={Trash}
              label="Delete recipe"
              color="danger"
              onPress={() => setIsDeleteDialogOpen(true)}
            />
          )
        }
      />
      <ScreenScrollView>
        <ScreenTitle
          title={recipe ? 'Edit recipe' : getNewRecipeHeading(imported)}
          subtitle={hostName === null ? undefined : `From ${hostName}`}
        />
        <SummaryFields form={form} />
        <IngredientSection form={form} />
        <StepSection form={form} />
        <DetailFields form={form} />
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasChanges={form.hasChanges || imported !== undefined}
        isSavedRef={isSavedRef}
      />
      {recipe && isDeleteDialogOpen && (
        <ConfirmDialog
          title={`Delete ${recipe.title}?`}
          message="This can’t be undone. Meals you’ve already cooked stay in Savings."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            setIsDeleteDialogOpen(false);
            remove.run(recipe.id);
          }}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

function getNewRecipeHeading(imported: ImportedRecipe | undefined): string {
  return imported ? 'Check the recipe' : 'New recipe';
}
