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

/** Only this many recipes, the best by estimate, are considered for a day. */
const CANDIDATE_COUNT = 250;
/** Only this many candidates, the best by estimate, are matched by amount. */
const SHORTLIST_SIZE = 20;

interface DayInput extends ScoringInput {
  date: CalendarDate;
}

interface RankingInput extends DayInput {
  /** From `findCandidates`. */
  candidates: readonly PreparedRecipe[];
  servings: number;
  /** The meals whose recipes would be repeats. */
  meals: readonly PlannedMeal[];
}

/** Returns the most promising lunches and dinners that fit the time on `date`. */
export function findCandidates(input: DayInput): readonly PreparedRecipe[] {
  const { context, ledger, date } = input;
  const maxMinutes = getMaxMinutes(context.schedule, date, context.preferences) ?? Infinity;
  const recipes = context.recipes.filter(
    ({ recipe }) => isMainMeal(recipe) && recipe.totalMinutes <= maxMinutes,
  );
  if (recipes.length <= CANDIDATE_COUNT) return recipes;
  const stock = indexStockOn(context, ledger.remainingItems, date);
  return takeBest(recipes, CANDIDATE_COUNT, createMealScorer(input, stock).estimateMeal);
}

/** Ranks meals for `date`, best first. Each `score` is that of the whole plan with the meal added. */
export function rankMeals(input: RankingInput): RecipeMatch[] {
  const { context, ledger, date, candidates, servings, meals } = input;
  const stock = indexStockOn(context, ledger.remainingItems, date);
  const { estimateMeal, scoreMeal, scoreLedger } = createMealScorer(input, stock);
  const ledgerScore = scoreLedger();
  const usedRecipeIds = new Set(meals.map(({ recipeId }) => recipeId));
  const unusedRecipes = candidates.filter(({ recipe }) => !usedRecipeIds.has(recipe.id));

  return takeBest(unusedRecipes, SHORTLIST_SIZE, estimateMeal)
    .map(prepared => matchRecipe(prepared, servings, stock))
    .map(match => ({ ...match, score: ledgerScore + scoreMeal(match) }))
    .sort(compareByScore);
}

function takeBest(
  recipes: readonly PreparedRecipe[],
  count: number,
  estimateScore: (prepared: PreparedRecipe) => number,
): PreparedRecipe[] {
  const scores = recipes.map(estimateScore);
  // A typed array sorts natively. Without a JIT, a comparator over every recipe costs far more.
  const minScore = Float64Array.from(scores).sort()[scores.length - count] ?? -Infinity;
  const bestRecipes: (PreparedRecipe & { score: number })[] = [];
  recipes.forEach((prepared, index) => {
    const score = scores[index] ?? -Infinity;
    if (score >= minScore) bestRecipes.push({ ...prepared, score });
  });
  return bestRecipes.sort(compareByScore).slice(0, count);
}

/** Ranks the meals that could be added on `date`, or take the place of `replacedMeal`. */
export function suggestMeals(
  context: PlanContext,
  meals: readonly PlannedMeal[],
  date: CalendarDate,
  replacedMeal?: PlannedMeal,
): RecipeMatch[] {
  const otherMeals = meals.filter(({ id }) => id !== replacedMeal?.id);
  const day = {
    context,
    atRiskItems: getAtRiskItems(context),
    ledger: allocatePlan(context, otherMeals).ledger,
    date,
    laterDates: [],
  };
  return rankMeals({
    ...day,
    candidates: findCandidates(day),
    servings: replacedMeal
      ? getBatchServings(meals, replacedMeal)
      : context.preferences.householdSize,
    meals: meals.filter(meal => meal.date >= context.today),
  });
}
