import { plannedMealsTable } from '../../database/plannedMeals';
import * as mealEdits from '../../domain/planning/mealEdits';
import type { PlanContext } from '../../domain/planning/planContext';
import type { PlannedMeal } from '../../domain/planning/plannedMeal';
import { planWeek } from '../../domain/planning/planWeek';
import type { CalendarDate } from '../../shared/dates';
import type { AppServices } from '../appServices';
import { createId } from '../createId';
import { editRows } from '../rowEdits';

type Services = Pick<AppServices, 'database'>;
type Meals = readonly PlannedMeal[];

function editMeals({ database }: Services, edit: (meals: Meals) => Meals) {
  return database.transact(transaction => editRows(transaction, plannedMealsTable, edit));
}

/** Changes nothing if the meal has been removed. */
function editMeal(
  services: Services,
  mealId: string,
  edit: (meals: Meals, meal: PlannedMeal) => Meals,
) {
  return editMeals(services, meals => {
    const meal = meals.find(({ id }) => id === mealId);
    return meal ? edit(meals, meal) : meals;
  });
}

export function fillWeek(services: Services, context: PlanContext) {
  return editMeals(services, meals => planWeek(context, meals, createId));
}

export function clearPlan(services: Services) {
  return editMeals(services, () => []);
}

export function addMeal(
  services: Services,
  { recipe, ...meal }: { recipe: mealEdits.PlannableRecipe; date: CalendarDate; servings: number },
) {
  return editMeals(services, meals =>
    mealEdits.addMeal(meals, recipe, { ...meal, id: createId() }),
  );
}

export function removeMeal(services: Services, mealId: string) {
  return editMeal(services, mealId, mealEdits.removeMeal);
}

export function swapMeal(
  services: Services,
  { mealId, recipe }: { mealId: string; recipe: mealEdits.PlannableRecipe },
) {
  return editMeal(services, mealId, (meals, meal) => mealEdits.swapMeal(meals, meal, recipe));
}

export function moveMeal(
  services: Services,
  { mealId, date }: { mealId: string; date: CalendarDate },
) {
  return editMeal(services, mealId, (meals, meal) => mealEdits.moveMeal(meals, meal, date));
}

/** Changes nothing if `date` already has these leftovers, as after a double tap. */
export function addLeftovers(
  services: Services,
  { mealId, date }: { mealId: string; date: CalendarDate },
) {
  return editMeal(services, mealId, (meals, meal) =>
    mealEdits.getLeftoverDates(meals, meal, meal.date).includes(date)
      ? mealEdits.addLeftovers(meals, meal, { id: createId(), date })
      : meals,
  );
}

export function setMealLock(
  services: Services,
  { mealId, isLocked }: { mealId: string; isLocked: boolean },
) {
  return editMeal(services, mealId, (meals, meal) =>
    mealEdits.updateMeal(meals, meal, { isLocked }),
  );
}

export function setMealServings(
  services: Services,
  { mealId, servings }: { mealId: string; servings: number },
) {
  return editMeal(services, mealId, (meals, meal) => mealEdits.setServings(meals, meal, servings));
}
