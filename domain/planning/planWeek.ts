import { addDays, type CalendarDate } from '../../shared/dates';
import { compareByScore } from '../matching/ranking';
import { allocatePlan, recordMatch } from './allocatePlan';
import { getAtRiskItems } from './atRisk';
import { createMeal } from './mealEdits';
import { hasMainMealOn, type PlanContext } from './planContext';
import { getPlanDates, MAX_LEFTOVER_DAYS, needsCooking, type PlannedMeal } from './plannedMeal';
import { findCandidates, rankMeals } from './rankMeals';
import { getScheduleDay } from './schedule';

const BEAM_WIDTH = 6;

type Meals = readonly PlannedMeal[];

interface OpenDay {
  mealId: string;
  date: CalendarDate;
  servings: number;
}

/**
 * Returns `meals` with every open cooking day filled. Locked and cooked meals stay, with their
 * leftovers, and take their stock first. A day that no recipe fits stays empty.
 */
export function planWeek(context: PlanContext, meals: Meals, createId: () => string): Meals {
  const fixedMeals = getFixedMeals(context, meals);
  const replacedMeals = meals.filter(meal => needsCooking(meal) && !fixedMeals.includes(meal));
  const openDays = getPlanDates(context.today)
    .filter(date => getScheduleDay(context.schedule, date).isCookingDay)
    .filter(date => !hasMainMealOn(context, fixedMeals, date))
    .map(date => {
      // A replanned day keeps its row and its servings, which may have been changed for guests.
      const previousMeal = replacedMeals.find(meal => meal.date === date);
      const servings = previousMeal?.servings ?? context.preferences.householdSize;
      return { mealId: previousMeal?.id ?? createId(), date, servings };
    });

  return fillDays(context, fixedMeals, openDays);
}

function getFixedMeals(context: PlanContext, meals: Meals): Meals {
  // Recent meals stay, unseen, as the source of leftovers and so that they are not repeated.
  const oldestDate = addDays(context.today, -MAX_LEFTOVER_DAYS);
  const isAllowed = (meal: PlannedMeal) => context.recipesById.has(meal.recipeId);
  const fixedSources = meals.filter(
    meal =>
      meal.sourceMealId === null &&
      meal.date >= oldestDate &&
      (meal.cookEventId !== null || (meal.isLocked && isAllowed(meal))),
  );
  const fixedLeftovers = meals.filter(
    meal => isAllowed(meal) && fixedSources.some(({ id }) => id === meal.sourceMealId),
  );
  return [...fixedSources, ...fixedLeftovers];
}

/** A beam search: each day extends the best few partial plans, and keeps the best few results. */
function fillDays(context: PlanContext, fixedMeals: Meals, openDays: readonly OpenDay[]): Meals {
  const atRiskItems = getAtRiskItems(context);
  const fixedPlan = { meals: fixedMeals, ledger: allocatePlan(context, fixedMeals).ledger };
  let plans = [fixedPlan];

  for (const [index, { mealId, date, servings }] of openDays.entries()) {
    const laterDates = openDays.slice(index + 1).map(openDay => openDay.date);
    const day = { context, atRiskItems, date, laterDates };
    const [bestPlan = fixedPlan] = plans;
    const candidates = findCandidates({ ...day, ledger: bestPlan.ledger });
    const extensions = plans.flatMap(plan =>
      rankMeals({ ...day, ...plan, candidates, servings }).map(match => ({ ...plan, match })),
    );
    if (extensions.length === 0) continue;
    plans = extensions
      .sort((left, right) => compareByScore(left.match, right.match))
      .slice(0, BEAM_WIDTH)
      .map(({ meals, ledger, match }) => ({
        meals: [...meals, createMeal(mealId, match.recipe, date, servings)],
        ledger: recordMatch(ledger, match),
      }));
  }
  return plans[0]?.meals ?? fixedMeals;
}
