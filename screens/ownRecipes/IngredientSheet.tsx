import { useWatch } from 'react-hook-form';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { QUANTITY_KEYBOARD } from '../../components/keyboards';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import type { DraftIngredient } from '../../domain/ownRecipes/ownRecipe';
import { useIngredientForm } from '../../hooks/ownRecipes/useIngredientForm';
import { findFood } from '../../shared/foods';
import { INPUT_UNITS } from '../../shared/units';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { toOptions, UNIT_LABELS } from '../../utils/labels';
import { EntryEditorSheet } from './EntryEditorSheet';
import { UnknownFoodCheck } from './UnknownFoodCheck';

const UNIT_OPTIONS = toOptions(INPUT_UNITS, UNIT_LABELS);

interface IngredientSheetProps {
  ingredient: DraftIngredient;
  /** Receives the edited ingredient, or none if it is removed. */
  onReplace: (replacements: DraftIngredient[]) => void;
  onClose: () => void;
}

export function IngredientSheet({ ingredient, onReplace, onClose }: IngredientSheetProps) {
  const form = useIngredientForm(ingredient);
  const { control, setField } = form;
  const [name, unit, isOptional] = useWatch({ control, name: ['name', 'unit', 'optional'] });
  const food = findFood(name);

  return (
    <EntryEditorSheet
      title="Edit ingredient"
      removeLabel="Remove ingredient"
      hasChanges={form.hasChanges}
      onDone={() => form.submitForm(edited => onReplace([edited]))}
      onRemove={() => onReplace([])}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={food ? `Matches ${food.name} in your inventory` : undefined}
        autoCapitalize="none"
        leading={<Artwork name={getFoodArtwork(name)} size={26} />}
        onChangeText={() => setField('isConfirmed', false)}
      />
      {food === null && name.trim() !== '' && <UnknownFoodCheck form={form} />}
      <FieldPair>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          placeholder="Any"
          keyboardType={QUANTITY_KEYBOARD}
          selectTextOnFocus
        />
        <SelectField
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={value => setField('unit', value)}
        />
      </FieldPair>
      <FormTextField control={control} name="note" label="Note" placeholder="e.g. finely chopped" />
      <Card className="mt-1.5">
        <SwitchRow
          title="Optional"
          subtitle="You can cook without it"
          value={isOptional}
          onChange={value => setField('optional', value)}
        />
      </Card>
    </EntryEditorSheet>
  );
}
