import { View } from 'react-native';
import type { ArtworkName } from '../../shared/artwork';
import { ALLERGENS, INTOLERANCES, type Allergen, type Intolerance } from '../../shared/enums';
import { ALLERGEN_LABELS, INTOLERANCE_LABELS } from '../../utils/labels';
import { SectionHeading } from '../SectionHeading';
import { AvoidedFoodsEditor } from './AvoidedFoodsEditor';
import { ChoiceCard } from './ChoiceCard';
import { ChoiceGrid } from './ChoiceGrid';
import { useListChoice } from './useListChoice';

const ALLERGEN_ARTWORK: Record<Allergen, ArtworkName> = {
  peanut: 'peanuts',
  tree_nut: 'almonds',
  milk: 'milk-carton',
  egg: 'egg',
  gluten: 'bread',
  soy: 'tofu',
  fish: 'fish',
  crustacean: 'shrimp',
  mollusc: 'oyster',
  sesame: 'bagel',
  celery: 'celery',
  mustard: 'jar',
  lupin: 'beans',
  sulphite: 'wine-glass',
};

const INTOLERANCE_CARDS: Record<Intolerance, { description: string; artwork: ArtworkName }> = {
  lactose: { description: 'Milk, cream and soft cheese', artwork: 'cream-jug' },
  gluten: { description: 'Wheat, barley and rye', artwork: 'sheaf-of-rice' },
  alliums: { description: 'Leeks, shallots and chives too', artwork: 'garlic' },
  nightshades: { description: 'Tomatoes, peppers and potatoes', artwork: 'eggplant' },
};

export function AllergyEditor() {
  const getAllergenProps = useListChoice('allergens');
  const getIntoleranceProps = useListChoice('intolerances');
  return (
    <View className="-mt-4">
      <SectionHeading title="Allergens" />
      <ChoiceGrid
        choices={ALLERGENS.map(allergen => ({
          title: ALLERGEN_LABELS[allergen],
          artwork: ALLERGEN_ARTWORK[allergen],
          ...getAllergenProps(allergen),
        }))}
      />
      <SectionHeading title="Intolerances" />
      <View className="gap-2">
        {INTOLERANCES.map(intolerance => (
          <ChoiceCard
            key={intolerance}
            // Gluten is also an allergen, and two controls need two names.
            title={
              intolerance === 'gluten' ? 'Gluten sensitivity' : INTOLERANCE_LABELS[intolerance]
            }
            {...INTOLERANCE_CARDS[intolerance]}
            {...getIntoleranceProps(intolerance)}
          />
        ))}
      </View>
      <SectionHeading title="Anything else?" />
      <AvoidedFoodsEditor />
    </View>
  );
}
