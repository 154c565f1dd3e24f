import type { CalendarDate } from '../../shared/dates';
import { createRestrictionCheck } from '../../shared/foods';
import type { InventoryItem } from '../inventory/item';
import { getUrgency } from '../inventory/urgency';
import type { PreparedRecipe } from '../matching/preparedRecipe';
import { buildStockIndex, type StockIndex } from '../matching/stockIndex';
import { compareText } from '../ordering';
import type { Preferences } from '../preferences';
import { isMainMeal, type PlannedMeal } from './plannedMeal';
import type { Schedule } from './schedule';

export interface PlanInput {
  today: CalendarDate;
  /** Decides the season. */
  regionCode: string;
  items: readonly InventoryItem[];
  /** From `prepareAllowedRecipes`, so that no excluded recipe can be planned. */
  recipes: readonly PreparedRecipe[];
  preferences: Preferences;
  schedule: Schedule;
}

/** `PlanInput` with the lookups that every step of planning shares. */
export interface PlanContext extends PlanInput {
  recipesById: ReadonlyMap<string, PreparedRecipe>;
  isRestricted: (name: string) => boolean;
}

export function createPlanContext(input: PlanInput): PlanContext {
  return {
    ...input,
    // Scores are floating-point sums over the items, which would otherwise depend on their order.
    items: [...input.items].sort((left, right) => compareText(left.id, right.id)),
    recipesById: new Map(input.recipes.map(prepared => [prepared.recipe.id, prepared])),
    isRestricted: createRestrictionCheck(input.preferences),
  };
}

/** A breakfast, snack or dessert leaves its day open. A meal without an allowed recipe fills it. */
export function hasMainMealOn(
  context: PlanContext,
  meals: readonly PlannedMeal[],
  date: CalendarDate,
): boolean {
  return meals.some(meal => {
    const recipe = context.recipesById.get(meal.recipeId)?.recipe;
    return meal.date === date && (!recipe || isMainMeal(recipe));
  });
}

/** Indexes the `items` that are still in date on `date`. A plan relies on no passed estimate. */
export function indexStockOn(
  context: PlanContext,
  items: readonly InventoryItem[],
  date: CalendarDate,
): StockIndex {
  const inDateItems = items.filter(item => (item.useBy ?? getUrgency(item, date).useBy) >= date);
  return buildStockIndex(inDateItems, date, context.isRestricted);
}
