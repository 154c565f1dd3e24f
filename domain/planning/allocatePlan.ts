import type { InventoryItem } from '../inventory/item';
import { matchRecipe, type RecipeMatch } from '../matching/matchRecipe';
import { subtractAllocations, sumAllocations } from '../matching/remainingStock';
import { indexStockOn, type PlanContext } from './planContext';
import { compareMeals, getBatchServings, needsCooking, type PlannedMeal } from './plannedMeal';

/** The stock after some meals have drawn on it. */
export interface StockLedger {
  remainingItems: readonly InventoryItem[];
  /** The items that any of the meals uses, by a known amount or not. */
  usedItemIds: ReadonlySet<string>;
  matches: readonly RecipeMatch[];
}

export interface PlanAllocation {
  /** Has no entry for leftovers, or for a cooked, past, excluded or deleted meal. */
  matchesByMealId: ReadonlyMap<string, RecipeMatch>;
  ledger: StockLedger;
}

/** Draws each meal from what the earlier meals leave, as that stock will be on the meal's date. */
export function allocatePlan(context: PlanContext, meals: readonly PlannedMeal[]): PlanAllocation {
  const matchesByMealId = new Map<string, RecipeMatch>();
  let ledger: StockLedger = { remainingItems: context.items, usedItemIds: new Set(), matches: [] };

  for (const meal of [...meals].sort(compareMeals)) {
    const prepared = context.recipesById.get(meal.recipeId);
    if (!prepared || !needsCooking(meal) || meal.date < context.today) continue;
    const stock = indexStockOn(context, ledger.remainingItems, meal.date);
    const match = matchRecipe(prepared, getBatchServings(meals, meal), stock);
    matchesByMealId.set(meal.id, match);
    ledger = recordMatch(ledger, match);
  }
  return { matchesByMealId, ledger };
}

export function recordMatch(ledger: StockLedger, match: RecipeMatch): StockLedger {
  return {
    remainingItems: subtractAllocations(ledger.remainingItems, match),
    usedItemIds: new Set([...ledger.usedItemIds, ...sumAllocations(match).keys()]),
    matches: [...ledger.matches, match],
  };
}
