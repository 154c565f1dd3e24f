import { View } from 'react-native';
import { FieldPair } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import { CoverPicker } from './CoverPicker';

export function SummaryFields({ form }: { form: RecipeForm }) {
  const { control } = form;
  return (
    <View className="gap-4">
      <View className="flex-row items-start gap-3.5">
        <CoverPicker form={form} />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What’s it called?"
          multiline
          style={{ minHeight: 64 }}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          className="flex-1"
        />
      </View>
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
