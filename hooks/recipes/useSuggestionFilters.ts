import { useMemo, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { scheduleSetting } from '../../database/schedule';
import { getMaxMinutes } from '../../domain/planning/schedule';
import type { RecipeFilters } from '../../domain/recipes/filters';
import { getSeason } from '../../domain/seasons';
import { usePreferences, useSetting } from '../useSetting';

/** The chips of the Recipes tab. Each follows the preferences and the date until it is changed. */
export function useSuggestionFilters() {
  const today = useToday();
  const preferences = usePreferences();
  const { cuisines } = preferences;
  const maxMinutes = getMaxMinutes(useSetting(scheduleSetting), today, preferences);
  const season = getSeason(today, useDevice().localization.getLocale().region);
  const [overrides, setOverrides] = useState<Partial<RecipeFilters>>({});

  const filters = useMemo<RecipeFilters>(
    () => ({ maxMinutes, season, mealType: null, cuisines, ...overrides }),
    [maxMinutes, season, cuisines, overrides],
  );

  function changeFilters(changes: Partial<RecipeFilters>) {
    setOverrides(current => ({ ...current, ...changes }));
  }

  return { filters, changeFilters };
}
