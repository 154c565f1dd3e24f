import { View } from 'react-native';
import type { ArtworkName } from '../../shared/artwork';
import { DIETS, type Diet } from '../../shared/enums';
import { DIET_LABELS } from '../../utils/labels';
import { ChoiceCard } from './ChoiceCard';
import { useListChoice } from './useListChoice';

const DIET_CARDS: Record<Diet, { description: string; artwork: ArtworkName }> = {
  vegetarian: { description: 'No meat or fish', artwork: 'broccoli' },
  vegan: { description: 'Nothing from animals', artwork: 'seedling' },
  pescatarian: { description: 'Fish, but no meat', artwork: 'fish' },
  gluten_free: { description: 'No wheat, barley or rye', artwork: 'cooked-rice' },
  dairy_free: { description: 'No milk, butter or cheese', artwork: 'coconut' },
  pork_free: { description: 'No pork, ham or bacon', artwork: 'poultry-leg' },
};

export function DietEditor() {
  const getChoiceProps = useListChoice('diets');
  return (
    <View className="gap-2">
      {DIETS.map(diet => (
        <ChoiceCard
          key={diet}
          title={DIET_LABELS[diet]}
          {...DIET_CARDS[diet]}
          {...getChoiceProps(diet)}
        />
      ))}
    </View>
  );
}
