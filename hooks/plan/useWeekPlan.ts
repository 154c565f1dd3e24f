import { useMemo } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { createPlanContext, type PlanContext } from '../../domain/planning/planContext';
import type { PlannedMeal } from '../../domain/planning/plannedMeal';
import { buildWeekView, type WeekView } from '../../domain/planning/weekView';
import { useInventoryItems } from '../inventory/useInventoryItems';
import { useAllowedRecipes } from '../recipes/useAllowedRecipes';
import { useRecipes } from '../recipes/useRecipes';
import { usePreferences } from '../useSetting';
import { usePlannedMeals } from './usePlannedMeals';
import { useSchedule } from './useSchedule';

export interface WeekPlan extends WeekView {
  context: PlanContext;
  meals: readonly PlannedMeal[];
}

/** The seven days from today against the current stock; undefined until the first reads end. */
export function useWeekPlan(): WeekPlan | undefined {
  const context = usePlanContext();
  const meals = usePlannedMeals();
  const storedRecipes = useRecipes();
  return useMemo(
    () =>
      context &&
      meals &&
      storedRecipes && { context, meals, ...buildWeekView(context, meals, storedRecipes) },
    [context, meals, storedRecipes],
  );
}

function usePlanContext(): PlanContext | undefined {
  const today = useToday();
  const regionCode = useDevice().localization.getLocale().region;
  const items = useInventoryItems();
  const recipes = useAllowedRecipes();
  const preferences = usePreferences();
  const schedule = useSchedule();
  return useMemo(
    () =>
      recipes && createPlanContext({ today, regionCode, items, recipes, preferences, schedule }),
    [today, regionCode, items, recipes, preferences, schedule],
  );
}
