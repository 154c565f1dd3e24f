import { View } from 'react-native';
import { useChangePreferences } from '../../hooks/account/useChangePreferences';
import { usePreferences } from '../../hooks/useSetting';
import { MAX_HOUSEHOLD_SIZE } from '../../shared/limits';
import { formatCount } from '../../utils/text';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { ChoiceFrame } from './ChoiceFrame';

const SIZES = Array.from({ length: MAX_HOUSEHOLD_SIZE }, (_, index) => index + 1);
const DISHES = ['spaghetti', 'green-salad', 'curry-rice', 'soup-bowl', 'grain-bowl'] as const;
const MAX_LARGE_DISH_COUNT = 3;

export function formatHouseholdSize(size: number): string {
  return formatCount(size, 'person', 'people');
}

export function HouseholdEditor() {
  const { householdSize } = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <View className="gap-5">
      <View role="radiogroup" aria-label="Household size" className="-m-1 flex-row flex-wrap">
        {SIZES.map(size => (
          <View key={size} className="w-1/4 p-1">
            <ChoiceFrame
              role="radio"
              title={formatHouseholdSize(size)}
              isSelected={size === householdSize}
              onPress={() => changePreferences(() => ({ householdSize: size }))}
              className="min-h-[60px] justify-center"
            >
              <Text variant="subtitle" color={size === householdSize ? 'primary' : 'text'}>
                {size}
              </Text>
            </ChoiceFrame>
          </View>
        ))}
      </View>
      <View className="min-h-[184px] items-center justify-center gap-2 rounded-card bg-surface-muted p-4">
        <View className="flex-row flex-wrap justify-center gap-2">
          {SIZES.slice(0, householdSize).map((size, index) => (
            <Artwork
              key={size}
              name={DISHES[index % DISHES.length] ?? DISHES[0]}
              size={householdSize > MAX_LARGE_DISH_COUNT ? 46 : 76}
            />
          ))}
        </View>
        <Text variant="cardTitle" className="text-center">
          Dinner for {householdSize}
        </Text>
      </View>
    </View>
  );
}
