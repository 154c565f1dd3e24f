import { View } from 'react-native';
import { FieldPair } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import { CoverPicker } from './CoverPicker';

export function SummaryFields({ form }: { form: RecipeForm }) {
  const { control } = form;
  return (
    <View className="gap-4">
      <CoverPicker form={form} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Sunday tomato soup"
        enterKeyHint="done"
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="baseServings"
          label="Servings"
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="totalMinutes"
          label="Total minutes"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldPair>
    </View>
  );
}
