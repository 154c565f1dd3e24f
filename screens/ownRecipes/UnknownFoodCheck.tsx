import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { CheckMark } from '../../components/Checkbox';
import { Text } from '../../components/Text';
import type { IngredientForm } from '../../hooks/ownRecipes/useIngredientForm';

/** Lets the user vouch for a name that the lexicon lacks. */
export function UnknownFoodCheck({ form }: { form: IngredientForm }) {
  const isConfirmed = useWatch({ control: form.control, name: 'isConfirmed' });
  return (
    <View className="rounded-tile bg-warning-subtle px-3.5 pb-1 pt-3">
      <Text variant="caption" font="semibold" color="warning">
        We don’t know this food, so we may miss its allergens. Try a simpler name, or check it
        yourself.
      </Text>
      <Pressable
        role="checkbox"
        aria-checked={isConfirmed}
        onPress={() => form.setField('isConfirmed', !isConfirmed)}
        className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <CheckMark isChecked={isConfirmed} />
        <Text font="semibold" className="flex-1">
          It suits our diet and allergies
        </Text>
      </Pressable>
    </View>
  );
}
