import { View } from 'react-native';
import { MAX_MINUTES_OPTIONS } from '../../domain/preferences';
import { useChangePreferences } from '../../hooks/account/useChangePreferences';
import { usePreferences } from '../../hooks/useSetting';
import { ChoiceCard } from './ChoiceCard';

const TIME_CARDS = {
  15: { description: 'On the table in no time', artwork: 'sandwich' },
  30: { description: 'An easy weeknight dinner', artwork: 'stir-fry' },
  60: { description: 'Time to let things simmer', artwork: 'pot-of-food' },
  any: { description: 'As long as it takes', artwork: 'roast-tray' },
} as const;

export function formatCookingTime(maxMinutes: number | null): string {
  return maxMinutes === null ? 'Any time' : `Up to ${maxMinutes} minutes`;
}

export function CookingTimeEditor() {
  const { defaultMaxMinutes } = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <View role="radiogroup" aria-label="Usual cooking time" className="gap-2">
      {MAX_MINUTES_OPTIONS.map(maxMinutes => (
        <ChoiceCard
          key={maxMinutes ?? 'any'}
          role="radio"
          title={formatCookingTime(maxMinutes)}
          {...TIME_CARDS[maxMinutes ?? 'any']}
          isSelected={maxMinutes === defaultMaxMinutes}
          onPress={() => changePreferences(() => ({ defaultMaxMinutes: maxMinutes }))}
        />
      ))}
    </View>
  );
}
