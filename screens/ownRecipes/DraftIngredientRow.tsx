import { Pressable, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { describeIngredient } from '../../components/recipes/describeIngredient';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useFormatter } from '../../contexts/FormatterContext';
import { getIngredientError } from '../../domain/ownRecipes/ingredientForm';
import { needsConfirmation, type DraftIngredient } from '../../domain/ownRecipes/ownRecipe';
import { capitalize } from '../../shared/capitalize';
import { getFoodArtwork } from '../../utils/foodArtwork';

interface DraftIngredientRowProps {
  ingredient: DraftIngredient;
  /** Without it the row only previews the ingredient. */
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[54px] flex-row items-center gap-3 px-3.5 py-2';

/** Shows how a line was understood: the food, the amount that will be deducted, and the rest. */
export function DraftIngredientRow({ ingredient, onPress }: DraftIngredientRowProps) {
  const { formatIngredientAmount } = useFormatter();
  const isLargeText = useIsLargeText();
  const { name, quantity, unit } = ingredient;
  const description = describeIngredient(ingredient, 1, 1);
  const error = getIngredientError(ingredient);

  const content = (
    <>
      {!isLargeText && <Artwork name={getFoodArtwork(name)} size={28} />}
      <View className="flex-1 items-start gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 self-stretch">
          <Text font="semibold" numberOfLines={3} className="shrink">
            {capitalize(name)}
          </Text>
          {quantity !== null && unit !== null && (
            <Text font="semibold">{formatIngredientAmount({ quantity, unit })}</Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {error !== null && <Badge label={error} tone="danger" />}
        {error === null && needsConfirmation(ingredient) && (
          <Badge label="Not recognised" tone="warning" />
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits the ingredient"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
    >
      {content}
    </Pressable>
  );
}
