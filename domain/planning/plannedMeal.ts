import type { Recipe } from '../../shared/catalogue/types';
import { addDays, type CalendarDate } from '../../shared/dates';
import { compareText } from '../ordering';

export const PLAN_DAY_COUNT = 7;
/** Cooked food keeps for this many days in a fridge. */
export const MAX_LEFTOVER_DAYS = 3;

export interface PlannedMeal {
  id: string;
  date: CalendarDate;
  recipeId: string;
  /** A copy, so that the meal can still be named after its recipe is deleted. */
  recipeTitle: string;
  /** The servings eaten on `date`. Those of the meal's leftovers are cooked in addition. */
  servings: number;
  /** Planning the week again keeps a locked meal. */
  isLocked: boolean;
  /** For leftovers, the id of the earlier meal that they are cooked with; otherwise null. */
  sourceMealId: string | null;
  /** The finished cook event that ticked the meal; null until then. */
  cookEventId: string | null;
}

export function getPlanDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: PLAN_DAY_COUNT }, (_, index) => addDays(today, index));
}

export function isMainMeal({ mealType }: Pick<Recipe, 'mealType'>): boolean {
  return mealType === 'dinner' || mealType === 'lunch';
}

/** True for a meal that has yet to draw on stock. */
export function needsCooking(meal: PlannedMeal): boolean {
  return meal.sourceMealId === null && meal.cookEventId === null;
}

export function getLeftovers(meals: readonly PlannedMeal[], meal: PlannedMeal): PlannedMeal[] {
  return meals.filter(({ sourceMealId }) => sourceMealId === meal.id);
}

/** Returns the servings to cook: those of `meal` and of its leftovers. */
export function getBatchServings(meals: readonly PlannedMeal[], meal: PlannedMeal): number {
  return getLeftovers(meals, meal).reduce((total, { servings }) => total + servings, meal.servings);
}

export function compareMeals(left: PlannedMeal, right: PlannedMeal): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.recipeTitle, right.recipeTitle) ||
    compareText(left.id, right.id)
  );
}

/**
 * Returns the meal that cooking `recipeId` on `today` ticks: the next one of that recipe, unless
 * its leftovers are planned for later than food cooked today would keep.
 */
export function findMealToTick(
  meals: readonly PlannedMeal[],
  recipeId: string,
  today: CalendarDate,
): PlannedMeal | undefined {
  const lastLeftoverDate = addDays(today, MAX_LEFTOVER_DAYS);
  return meals
    .filter(meal => meal.recipeId === recipeId && meal.date >= today && needsCooking(meal))
    .filter(meal => getLeftovers(meals, meal).every(({ date }) => date <= lastLeftoverDate))
    .sort(compareMeals)[0];
}
