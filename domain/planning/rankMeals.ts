import type { CalendarDate } from '../../shared/dates';
import { matchRecipe, type RecipeMatch } from '../matching/matchRecipe';
import { compareByScore } from '../matching/ranking';
import { allocatePlan } from './allocatePlan';
import { getAtRiskItems } from './atRisk';
import { createMealScorer, type ScoringInput } from './mealScore';
import { indexStockOn, type PlanContext } from './planContext';
import { getBatchServings, type PlannedMeal } from './plannedMeal';
import { getMaxMinutes } from './schedule';

/** Only this many recipes, the best by estimate, are matched by amount. */
const SHORTLIST_SIZE = 30;

interface RankingInput extends ScoringInput {
  date: CalendarDate;
  servings: number;
  /** The recipes that would be repeats. */
  usedRecipeIds: ReadonlySet<string>;
}

/** Returns the best lunches and dinners that fit the time on `date`, best first. */
export function rankMeals(input: RankingInput): RecipeMatch[] {
  const { context, ledger, date, servings, usedRecipeIds } = input;
  const maxMinutes = getMaxMinutes(context.schedule, date, context.preferences) ?? Infinity;
  const stock = indexStockOn(context, ledger.remainingItems, date);
  const { estimateScore, calculateScore } = createMealScorer(input);

  return context.recipes
    .filter(
      ({ recipe }) =>
        (recipe.mealType === 'dinner' || recipe.mealType === 'lunch') &&
        recipe.totalMinutes <= maxMinutes &&
        !usedRecipeIds.has(recipe.id),
    )
    .map(prepared => {
      const { recipe, demands, foldedTitle } = prepared;
      return { recipe, demands, foldedTitle, score: estimateScore(prepared, stock) };
    })
    .sort(compareByScore)
    .slice(0, SHORTLIST_SIZE)
    .map(prepared => matchRecipe(prepared, servings, stock))
    .map(match => ({ ...match, score: calculateScore(match) }))
    .sort(compareByScore);
}

/** Ranks meals for `date`, to add or in place of `replacedMeal`, with what the other meals leave. */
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
    openDates: [date],
    servings: replacedMeal
      ? getBatchServings(meals, replacedMeal)
      : context.preferences.householdSize,
    usedRecipeIds: new Set(currentMeals.map(({ recipeId }) => recipeId)),
  });
}
