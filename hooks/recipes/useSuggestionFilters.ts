import { useMemo, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import type { RecipeFilters } from '../../domain/recipes/filters';
import { getSeason } from '../../domain/seasons';
import { usePreferences } from '../useSetting';

/** The chips of the Recipes tab. Each follows the preferences and the date until it is changed. */
export function useSuggestionFilters() {
  const { defaultMaxMinutes, cuisines } = usePreferences();
  const season = getSeason(useToday(), useDevice().localization.getLocale().region);
  const [overrides, setOverrides] = useState<Partial<RecipeFilters>>({});

  const filters = useMemo<RecipeFilters>(
    () => ({ maxMinutes: defaultMaxMinutes, season, mealType: null, cuisines, ...overrides }),
    [defaultMaxMinutes, season, cuisines, overrides],
  );

  function changeFilters(changes: Partial<RecipeFilters>) {
    setOverrides(current => ({ ...current, ...changes }));
  }

  return { filters, changeFilters };
}
