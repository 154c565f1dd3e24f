import { View } from 'react-native';
import { useChangePreferences } from '../../hooks/account/useChangePreferences';
import { usePreferences } from '../../hooks/useSetting';
import { MAX_HOUSEHOLD_SIZE } from '../../shared/limits';
import { Artwork } from '../Artwork';
import { Stepper } from '../Stepper';

const MAX_LARGE_PLATE_COUNT = 4;

export function HouseholdEditor() {
  const { householdSize } = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <View className="items-center gap-5">
      <View className="h-[216px] w-full flex-row flex-wrap content-center justify-center gap-x-2 rounded-card bg-primary-subtle px-3">
        {Array.from({ length: householdSize }, (_, index) => (
          <Artwork
            key={index}
            name="fork-and-knife-with-plate"
            size={householdSize > MAX_LARGE_PLATE_COUNT ? 56 : 92}
          />
        ))}
      </View>
      <Stepper
        value={householdSize}
        maximum={MAX_HOUSEHOLD_SIZE}
        noun={['person', 'people']}
        onChange={size => changePreferences(() => ({ householdSize: size }))}
      />
    </View>
  );
}
