import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/Field';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import { CUISINES, MEAL_TYPES } from '../../shared/enums';
import { MEAL_TYPE_LABELS, toOptions } from '../../utils/labels';

const MEAL_TYPE_OPTIONS = toOptions(MEAL_TYPES, MEAL_TYPE_LABELS);
const CUISINE_OPTIONS = [
  { value: '', label: 'Other' },
  ...CUISINES.map(cuisine => ({ value: cuisine, label: cuisine })),
];

/** The fields that the filters and the week plan use. */
export function DetailFields({ form }: { form: RecipeForm }) {
  const [mealType, cuisine, isBatchFriendly] = useWatch({
    control: form.control,
    name: ['mealType', 'cuisine', 'isBatchFriendly'],
  });
  return (
    <View className="mt-2">
      <SectionHeading title="Details" />
      <FieldPair>
        <SelectField
          label="Meal"
          options={MEAL_TYPE_OPTIONS}
          value={mealType}
          onChange={value => form.setField('mealType', value)}
        />
        <SelectField
          label="Cuisine"
          options={CUISINE_OPTIONS}
          value={cuisine}
          onChange={value => form.setField('cuisine', value)}
        />
      </FieldPair>
      <Card className="mt-4">
        <SwitchRow
          title="Good for batch cooking"
          subtitle="It keeps for a few days"
          value={isBatchFriendly}
          onChange={value => form.setField('isBatchFriendly', value)}
        />
      </Card>
    </View>
  );
}
