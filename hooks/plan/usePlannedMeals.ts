import { plannedMealsTable } from '../../database/plannedMeals';
import type { PlannedMeal } from '../../domain/planning/plannedMeal';
import { useTable } from '../useTable';

export function usePlannedMeals(): PlannedMeal[] | undefined {
  return useTable(plannedMealsTable);
}
