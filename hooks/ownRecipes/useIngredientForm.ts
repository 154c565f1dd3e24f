import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../contexts/FormatterContext';
import {
  createIngredientFormSchema,
  type IngredientFormValues,
} from '../../domain/ownRecipes/ingredientForm';
import type { DraftIngredient } from '../../domain/ownRecipes/ownRecipe';
import { toDisplayAmount } from '../../utils/displayAmount';
import type { Formatter } from '../../utils/formatter';

export type IngredientForm = ReturnType<typeof useIngredientForm>;

function toFormValues(ingredient: DraftIngredient, formatter: Formatter): IngredientFormValues {
  const { quantity, unit, note } = ingredient;
  const amount =
    quantity === null || unit === null
      ? null
      : toDisplayAmount({ quantity, unit }, formatter.unitSystem);
  return {
    ...ingredient,
    quantity: amount ? formatter.formatNumberInput(amount.quantity) : '',
    unit: amount?.unit ?? 'g',
    note: note ?? '',
  };
}

export function useIngredientForm(ingredient: DraftIngredient) {
  const formatter = useFormatter();
  const {
    control,
    setValue,
    handleSubmit,
    formState: { dirtyFields, isDirty },
  } = useForm<IngredientFormValues, unknown, DraftIngredient>({
    defaultValues: toFormValues(ingredient, formatter),
    resolver: zodResolver(createIngredientFormSchema(formatter.locale.decimalSeparator)),
  });
  const hasEditedAmount = Boolean(dirtyFields.quantity) || Boolean(dirtyFields.unit);

  function setField<Name extends keyof IngredientFormValues>(
    name: Name,
    value: IngredientFormValues[Name],
  ) {
    setValue<keyof IngredientFormValues>(name, value, { shouldDirty: true });
  }

  function submitForm(onValid: (editedIngredient: DraftIngredient) => void) {
    // The field shows a rounded amount, which must not replace the exact one unless it was edited.
    const exactAmount = hasEditedAmount
      ? {}
      : { quantity: ingredient.quantity, unit: ingredient.unit };
    void handleSubmit(edited => onValid({ ...edited, ...exactAmount }))();
  }

  return { control, hasChanges: isDirty, setField, submitForm };
}
