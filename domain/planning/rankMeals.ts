import type { CalendarDate } from '../../shared/dates';
import { matchRecipe, type RecipeMatch } from '../matching/matchRecipe';
import type { PreparedRecipe } from '../matching/preparedRecipe';
import { compareByScore } from '../matching/ranking';
import { allocatePlan } from './allocatePlan';
import { getAtRiskItems } from './atRisk';
import { createMealScorer, type ScoringInput } from './mealScore';
import { indexStockOn, type PlanContext } from './planContext';
import { getBatchServings, isMainMeal, type PlannedMeal } from './plannedMeal';
import { getMaxMinutes } from './schedule';

/** Only this many recipes, the best by estimate, are matched by amount. */
const SHORTLIST_SIZE = 20;

interface RankingInput extends ScoringInput {
  date: CalendarDate;
  servings: number;
  /** The recipes that would be repeats. */
  usedRecipeIds: ReadonlySet<string>;
}

/**
 * Returns the best lunches and dinners that fit the time on `date`, best first. Each `score` is
 * that of the whole plan with the meal added.
 */
export function rankMeals(input: RankingInput): RecipeMatch[] {
  const { context, ledger, date, servings, usedRecipeIds } = input;
  const maxMinutes = getMaxMinutes(context.schedule, date, context.preferences) ?? Infinity;
  const stock = indexStockOn(context, ledger.remainingItems, date);
  const { estimateMeal, scoreMeal, scoreLedger } = createMealScorer(input, stock);
  const ledgerScore = scoreLedger();

  const candidates = context.recipes.filter(
    ({ recipe }) =>
      isMainMeal(recipe) && recipe.totalMinutes <= maxMinutes && !usedRecipeIds.has(recipe.id),
  );
  return getShortlist(candidates, estimateMeal)
    .map(prepared => matchRecipe(prepared, servings, stock))
    .map(match => ({ ...match, score: ledgerScore + scoreMeal(match) }))
    .sort(compareByScore);
}

function getShortlist(
  candidates: readonly PreparedRecipe[],
  estimateScore: (prepared: PreparedRecipe) => number,
): PreparedRecipe[] {
  const scores = candidates.map(estimateScore);
  // A typed array sorts natively. Without a JIT, a comparator over every recipe costs far more.
  const minScore = Float64Array.from(scores).sort()[scores.length - SHORTLIST_SIZE] ?? -Infinity;
  const shortlist: (PreparedRecipe & { score: number })[] = [];
  candidates.forEach((prepared, index) => {
    const score = scores[index] ?? -Infinity;
    if (score >= minScore) shortlist.push({ ...prepared, score });
  });
  return shortlist.sort(compareByScore).slice(0, SHORTLIST_SIZE);
}

/** Ranks the meals that could be added on `date`, or take the place of `replacedMeal`. */
export function suggestMeals(
  context: PlanContext,
  meals: readonly PlannedMeal[],
  date: CalendarDate,
  replacedMeal?: PlannedMeal,
): RecipeMatch[] {
  const otherMeals = meals.filter(({ id }) => id !== replacedMeal?.id);
  const currentMeals = meals.filter(meal => meal.date >= context.today);
  return rankMeals({
    context,
    atRiskItems: getAtRiskItems(context),
    ledger: allocatePlan(context, otherMeals).ledger,
    date,
    laterDates: [],
    servings: replacedMeal
      ? getBatchServings(meals, replacedMeal)
      : context.preferences.householdSize,
    usedRecipeIds: new Set(currentMeals.map(({ recipeId }) => recipeId)),
  });
}
