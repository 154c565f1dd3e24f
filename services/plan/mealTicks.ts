import type { Transaction } from '../../database';
import { plannedMealsTable } from '../../database/plannedMeals';
import type { CookEvent } from '../../domain/cooking/cookEvent';
import { findMealToTick } from '../../domain/planning/plannedMeal';
import type { CalendarDate } from '../../shared/dates';

/** Ticks the next planned meal of the finished recipe, if there is one. */
export async function tickPlannedMeal(
  transaction: Transaction,
  event: Pick<CookEvent, 'id' | 'recipeId'>,
  today: CalendarDate,
): Promise<void> {
  const meal = findMealToTick(await plannedMealsTable.getAll(transaction), event.recipeId, today);
  if (meal) plannedMealsTable.update(transaction, [{ ...meal, cookEventId: event.id }]);
}

export async function untickPlannedMeal(
  transaction: Transaction,
  cookEventId: string,
): Promise<void> {
  const meals = await plannedMealsTable.getAllBy(transaction, 'cookEventId', cookEventId);
  plannedMealsTable.update(
    transaction,
    meals.map(meal => ({ ...meal, cookEventId: null })),
  );
}
