import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { RecipeDraft } from '../../domain/ownRecipes/ownRecipe';
import { recipeFormSchema, type RecipeFormValues } from '../../domain/ownRecipes/recipeForm';

export type RecipeForm = ReturnType<typeof useRecipeForm>;

const resolver = zodResolver(recipeFormSchema);

export function useRecipeForm(defaultValues: RecipeFormValues) {
  const {
    control,
    setValue,
    handleSubmit,
    formState: { errors, isDirty, isSubmitted },
  } = useForm<RecipeFormValues, unknown, RecipeDraft>({ defaultValues, resolver });

  function setField<Name extends keyof RecipeFormValues>(
    name: Name,
    value: RecipeFormValues[Name],
  ) {
    setValue<keyof RecipeFormValues>(name, value, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  /** Calls `onValid` with the draft, or else shows each error. */
  function submitForm(onValid: (draft: RecipeDraft) => void) {
    void handleSubmit(draft => onValid(draft))();
  }

  const listErrors = [errors.ingredients, errors.steps].flatMap(error => error?.message ?? []);
  return { control, hasChanges: isDirty, listErrors, setField, submitForm };
}
