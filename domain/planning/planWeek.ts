import { addDays } from '../../shared/dates';
import { allocatePlan, recordMatch } from './allocatePlan';
import { getAtRiskItems } from './atRisk';
import { createMeal, MAX_LEFTOVER_DAYS } from './mealEdits';
import type { PlanContext } from './planContext';
import { getPlanDates, needsCooking, type PlannedMeal } from './plannedMeal';
import { rankMeals } from './rankMeals';
import { getScheduleDay } from './schedule';

/**
 * Returns `meals` with every open cooking day filled, earliest first. Locked and cooked meals stay,
 * with their leftovers, and take their stock first. A day that no recipe fits stays empty.
 */
export function planWeek(
  context: PlanContext,
  meals: readonly PlannedMeal[],
  createId: () => string,
): PlannedMeal[] {
  const plannedMeals = getKeptMeals(context, meals);
  const openDates = getPlanDates(context.today).filter(
    date =>
      getScheduleDay(context.schedule, date).isCookingDay &&
      !plannedMeals.some(meal => meal.date === date),
  );
  const atRiskItems = getAtRiskItems(context);
  let { ledger } = allocatePlan(context, plannedMeals);

  for (const [index, date] of openDates.entries()) {
    // A replanned day keeps its row and its servings, which may have been changed for guests.
    const previousMeal = meals.find(
      meal => meal.date === date && needsCooking(meal) && !plannedMeals.includes(meal),
    );
    const servings = previousMeal?.servings ?? context.preferences.householdSize;
    const [match] = rankMeals({
      context,
      atRiskItems,
      ledger,
      date,
      openDates: openDates.slice(index),
      servings,
      usedRecipeIds: new Set(plannedMeals.map(({ recipeId }) => recipeId)),
    });
    if (!match) continue;
    plannedMeals.push(createMeal(previousMeal?.id ?? createId(), match.recipe, date, servings));
    ledger = recordMatch(ledger, match);
  }
  return plannedMeals;
}

function getKeptMeals(context: PlanContext, meals: readonly PlannedMeal[]): PlannedMeal[] {
  // Recent meals stay, unseen, as the source of leftovers and so that they are not repeated.
  const oldestDate = addDays(context.today, -MAX_LEFTOVER_DAYS);
  const isAllowed = (meal: PlannedMeal) => context.recipesById.has(meal.recipeId);
  const keptSources = meals.filter(
    meal =>
      meal.sourceMealId === null &&
      meal.date >= oldestDate &&
      (meal.cookEventId !== null || (meal.isLocked && isAllowed(meal))),
  );
  const keptLeftovers = meals.filter(
    meal => isAllowed(meal) && keptSources.some(({ id }) => id === meal.sourceMealId),
  );
  return [...keptSources, ...keptLeftovers];
}
