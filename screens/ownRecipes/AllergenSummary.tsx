import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { describeAllergens } from '../../components/recipes/describeAllergens';
import {
  deriveDraftProperties,
  needsConfirmation,
  type DraftIngredient,
} from '../../domain/ownRecipes/ownRecipe';
import { hasRestrictions } from '../../domain/recipes/exclusions';
import { usePreferences } from '../../hooks/useSetting';
import { formatCount } from '../../utils/text';

interface AllergenSummaryProps {
  ingredients: readonly DraftIngredient[];
  /** Receives the index of the first ingredient that needs confirmation. */
  onReview: (index: number) => void;
}

export function AllergenSummary({ ingredients, onReview }: AllergenSummaryProps) {
  const isRestricted = hasRestrictions(usePreferences());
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
      <Banner message={describeAllergens(deriveDraftProperties(ingredients).allergens)} />
    </View>
  );
}
