import type { CalendarDate } from '../../shared/dates';
import { getUrgency } from '../inventory/urgency';
import type { RecipeMatch } from '../matching/matchRecipe';
import type { StoredRecipe } from '../recipes/recipe';
import { allocatePlan } from './allocatePlan';
import { getOutlook, type ItemOutlook } from './atRisk';
import { hasMainMealOn, type PlanContext } from './planContext';
import {
  compareMeals,
  getLeftovers,
  getPlanDates,
  PLAN_DAY_COUNT,
  type PlannedMeal,
} from './plannedMeal';
import { getMaxMinutes, getScheduleDay } from './schedule';

export type MealState =
  | { kind: 'toCook'; match: RecipeMatch; leftovers: PlannedMeal[] }
  | { kind: 'leftovers'; sourceMeal: PlannedMeal | undefined }
  /** `excluded` breaks the current preferences; `deleted` has no stored recipe. */
  | { kind: 'cooked' | 'excluded' | 'deleted' };

export interface MealView {
  meal: PlannedMeal;
  /** Null unless the recipe may be shown and opened. */
  recipe: StoredRecipe | null;
  state: MealState;
}

export interface DayView {
  date: CalendarDate;
  isCookingDay: boolean;
  maxMinutes: number | null;
  hasMainMeal: boolean;
  meals: MealView[];
}

export interface WeekView {
  days: DayView[];
  outlook: ItemOutlook[];
  /** Of the meals that are still to cook, in date order. */
  matches: readonly RecipeMatch[];
}

/** Derives everything that the Plan tab shows from the stored meals and the current stock. */
export function buildWeekView(
  context: PlanContext,
  meals: readonly PlannedMeal[],
  storedRecipes: readonly StoredRecipe[],
): WeekView {
  const { matchesByMealId, ledger } = allocatePlan(context, meals);

  function getState(meal: PlannedMeal): MealState {
    if (meal.cookEventId !== null) return { kind: 'cooked' };
    if (!context.recipesById.has(meal.recipeId)) {
      return {
        kind: storedRecipes.some(({ id }) => id === meal.recipeId) ? 'excluded' : 'deleted',
      };
    }
    const match = matchesByMealId.get(meal.id);
    return match
      ? { kind: 'toCook', match, leftovers: getLeftovers(meals, meal).sort(compareMeals) }
      : { kind: 'leftovers', sourceMeal: meals.find(({ id }) => id === meal.sourceMealId) };
  }

  const days = getPlanDates(context.today).map(date => ({
    date,
    isCookingDay: getScheduleDay(context.schedule, date).isCookingDay,
    maxMinutes: getMaxMinutes(context.schedule, date, context.preferences),
    hasMainMeal: hasMainMealOn(context, meals, date),
    meals: meals
      .filter(meal => meal.date === date)
      .sort(compareMeals)
      .map(meal => ({
        meal,
        recipe: context.recipesById.get(meal.recipeId)?.recipe ?? null,
        state: getState(meal),
      })),
  }));
  return { days, outlook: getOutlook(context, ledger), matches: ledger.matches };
}

/** Returns the at-risk foods that `match` uses, soonest first, once each. */
export function getRescuedFoods(
  match: RecipeMatch,
  today: CalendarDate,
): { name: string; useBy: CalendarDate }[] {
  return match.urgentEntries
    .map(({ item }) => ({ name: item.name, ...getUrgency(item, today) }))
    .filter(({ daysLeft }) => daysLeft < PLAN_DAY_COUNT)
    .sort((left, right) => left.daysLeft - right.daysLeft)
    .map(({ name, useBy }) => ({ name, useBy }));
}

/** True when planning the week would fill a day and replace no meal. */
export function isUnplanned(days: readonly DayView[]): boolean {
  const isReplaceable = ({ meal, state }: MealView) => state.kind === 'toCook' && !meal.isLocked;
  return (
    days.some(day => day.isCookingDay && !day.hasMainMeal) &&
    !days.some(day => day.meals.some(isReplaceable))
  );
}
