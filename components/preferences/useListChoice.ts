import type { Preferences } from '../../domain/preferences';
import { useChangePreferences } from '../../hooks/account/useChangePreferences';
import { usePreferences } from '../../hooks/useSetting';

type ListName = 'diets' | 'allergens' | 'intolerances' | 'avoidedFoods' | 'cuisines';

/** Returns a function that gives the props of the control that toggles a value in one list. */
export function useListChoice<Name extends ListName>(listName: Name) {
  const selectedValues: readonly string[] = usePreferences()[listName];
  const changePreferences = useChangePreferences();

  return (value: Preferences[Name][number]) => {
    const isSelected = selectedValues.includes(value);
    return {
      isSelected,
      onPress: () =>
        changePreferences(stored => {
          const storedValues: readonly string[] = stored[listName];
          const otherValues = storedValues.filter(other => other !== value);
          return { [listName]: isSelected ? otherValues : [...otherValues, value] };
        }),
    };
  };
}
