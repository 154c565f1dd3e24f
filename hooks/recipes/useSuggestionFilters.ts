import { useMemo, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { scheduleSetting } from '../../database/schedule';
import { getMaxMinutes } from '../../domain/planning/schedule';
import type { RecipeFilters } from '../../domain/recipes/filters';
import { getSeason } from '../../domain/seasons';
import { usePreferences, useSetting } from '../useSetting';

/** The chips of the Recipes tab. They start again whenever what preselects them changes. */
export function useSuggestionFilters() {
  const today = useToday();
  const preferences = usePreferences();
  const { cuisines } = preferences;
  const maxMinutes = getMaxMinutes(useSetting(scheduleSetting), today, preferences);
  const season = getSeason(today, useDevice().localization.getLocale().region);
  const defaults = useMemo<RecipeFilters>(
    () => ({ maxMinutes, season, mealType: null, cuisines }),
    [maxMinutes, season, cuisines],
  );
  const [choice, setChoice] = useState({ defaults, filters: defaults });
  const filters = choice.defaults === defaults ? choice.filters : defaults;

  function changeFilters(changes: Partial<RecipeFilters>) {
    setChoice({ defaults, filters: { ...filters, ...changes } });
  }

  return { filters, changeFilters };
}
