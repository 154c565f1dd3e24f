import type { PlannedMeal } from '../domain/planning/plannedMeal';
import { Table } from './table';

export const plannedMealsTable = new Table<PlannedMeal>('plannedMeals', {
  id: 'plain',
  date: 'plain',
  recipeId: 'plain',
  recipeTitle: 'plain',
  servings: 'plain',
  isLocked: 'boolean',
  sourceMealId: 'plain',
  cookEventId: 'plain',
});
