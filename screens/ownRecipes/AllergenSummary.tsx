import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import {
  deriveDraftProperties,
  needsConfirmation,
  type DraftIngredient,
} from '../../domain/ownRecipes/ownRecipe';
import { hasRestrictions } from '../../domain/recipes/exclusions';
import { usePreferences } from '../../hooks/useSetting';
import { ALLERGEN_LABELS } from '../../utils/labels';
import { formatCount, formatList } from '../../utils/text';

interface AllergenSummaryProps {
  ingredients: readonly DraftIngredient[];
  /** Receives the index of the first ingredient that needs confirmation. */
  onReview: (index: number) => void;
}

export function AllergenSummary({ ingredients, onReview }: AllergenSummaryProps) {
  const isRestricted = hasRestrictions(usePreferences());
  const allergenNames = deriveDraftProperties(ingredients).allergens.map(allergen =>
    ALLERGEN_LABELS[allergen].toLowerCase(),
  );
  const finding =
    allergenNames.length > 0
      ? `Contains ${formatList(allergenNames)}.`
      : 'No major allergens found.';
  const unconfirmedCount = ingredients.filter(needsConfirmation).length;
  const countText = formatCount(unconfirmedCount, 'ingredient');

  return (
    <View className="mt-3 gap-2">
      {unconfirmedCount > 0 && (
        <Banner
          tone="warning"
          message={
            isRestricted
              ? `Confirm ${countText} before we can suggest this recipe to you.`
              : `We can’t check ${countText} for allergens.`
          }
          action={{
            label: 'Review',
            onPress: () => onReview(ingredients.findIndex(needsConfirmation)),
          }}
        />
      )}
      <Banner message={`${finding} Always check product labels.`} />
    </View>
  );
}
