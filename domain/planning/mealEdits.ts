import type { Recipe } from '../../shared/catalogue/types';
import { countDaysBetween, type CalendarDate } from '../../shared/dates';
import { MAX_SERVINGS } from '../../shared/limits';
import {
  getBatchServings,
  getLeftovers,
  getPlanDates,
  isMainMeal,
  MAX_LEFTOVER_DAYS,
  needsCooking,
  type PlannedMeal,
} from './plannedMeal';

type Meals = readonly PlannedMeal[];
export type PlannableRecipe = Pick<Recipe, 'id' | 'title' | 'mealType'>;

export function createMeal(
  id: string,
  recipe: PlannableRecipe,
  date: CalendarDate,
  servings: number,
): PlannedMeal {
  return {
    id,
    date,
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    servings,
    isLocked: false,
    sourceMealId: null,
    cookEventId: null,
  };
}

export function updateMeal(meals: Meals, meal: PlannedMeal, changes: Partial<PlannedMeal>): Meals {
  return meals.map(other => (other.id === meal.id ? { ...other, ...changes } : other));
}

/** Returns the meal that adding `recipe` on `date` would take the place of. */
export function findReplacedMeal(
  meals: Meals,
  recipe: PlannableRecipe,
  date: CalendarDate,
): PlannedMeal | undefined {
  const duplicate = meals.find(
    meal => meal.date === date && meal.recipeId === recipe.id && needsCooking(meal),
  );
  return duplicate ?? (isMainMeal(recipe) ? findDisplacedMeal(meals, date) : undefined);
}

/** Adds a meal that the user chose, locked. A breakfast, snack or dessert joins the day's meal. */
export function addMeal(
  meals: Meals,
  recipe: PlannableRecipe,
  { id, date, servings }: Pick<PlannedMeal, 'id' | 'date' | 'servings'>,
): Meals {
  const replacedMeal = findReplacedMeal(meals, recipe, date);
  if (!replacedMeal)
    return [...meals, { ...createMeal(id, recipe, date, servings), isLocked: true }];
  return setServings(swapMeal(meals, replacedMeal, recipe), replacedMeal, servings);
}

export function setServings(meals: Meals, meal: PlannedMeal, servings: number): Meals {
  return updateMeal(meals, meal, { servings: Math.min(servings, getMaxServings(meals, meal)) });
}

/** Removes `meal` with its leftovers. */
export function removeMeal(meals: Meals, meal: PlannedMeal): Meals {
  return meals.filter(({ id, sourceMealId }) => id !== meal.id && sourceMealId !== meal.id);
}

/** Gives `meal` and its leftovers another recipe, and locks the choice. */
export function swapMeal(meals: Meals, meal: PlannedMeal, recipe: PlannableRecipe): Meals {
  const changes = { recipeId: recipe.id, recipeTitle: recipe.title };
  return updateMeal(meals, meal, { ...changes, isLocked: true, sourceMealId: null }).map(other =>
    other.sourceMealId === meal.id ? { ...other, ...changes } : other,
  );
}

/** Returns the meal on `date` that gives way to another: unlocked, uncooked, without leftovers. */
export function findDisplacedMeal(meals: Meals, date: CalendarDate): PlannedMeal | undefined {
  return meals.find(
    meal =>
      meal.date === date &&
      !meal.isLocked &&
      needsCooking(meal) &&
      getLeftovers(meals, meal).length === 0,
  );
}

/** Moves `meal` to `date`. A displaced meal takes the date that `meal` leaves. */
export function moveMeal(meals: Meals, meal: PlannedMeal, date: CalendarDate): Meals {
  const displacedMeal = findDisplacedMeal(meals, date);
  const movedMeals = updateMeal(meals, meal, { date });
  return displacedMeal ? updateMeal(movedMeals, displacedMeal, { date: meal.date }) : movedMeals;
}

/** Returns the other dates of the plan on which `meal` keeps its leftovers, or its source, fresh. */
export function getMoveDates(meals: Meals, meal: PlannedMeal, today: CalendarDate): CalendarDate[] {
  const sourceMeal = meals.find(({ id }) => id === meal.sourceMealId);
  return getPlanDates(today).filter(
    date =>
      date !== meal.date &&
      (!sourceMeal || isLeftoverDate(sourceMeal.date, date)) &&
      getLeftovers(meals, meal).every(leftovers => isLeftoverDate(date, leftovers.date)),
  );
}

/** Returns the dates for which extra servings of `meal` can be cooked. */
export function getLeftoverDates(
  meals: Meals,
  meal: PlannedMeal,
  today: CalendarDate,
): CalendarDate[] {
  if (!needsCooking(meal) || getBatchServings(meals, meal) >= MAX_SERVINGS) return [];
  const takenDates = getLeftovers(meals, meal).map(({ date }) => date);
  return getPlanDates(today).filter(
    date => isLeftoverDate(meal.date, date) && !takenDates.includes(date),
  );
}

/** Plans leftovers of `meal` in place of the displaced meal of their date, and locks `meal`. */
export function addLeftovers(
  meals: Meals,
  meal: PlannedMeal,
  { id, date }: Pick<PlannedMeal, 'id' | 'date'>,
): Meals {
  const displacedMeal = findDisplacedMeal(meals, date);
  const servings = Math.min(meal.servings, MAX_SERVINGS - getBatchServings(meals, meal));
  return [
    ...updateMeal(meals, meal, { isLocked: true }).filter(other => other.id !== displacedMeal?.id),
    { ...meal, id, date, servings, isLocked: false, sourceMealId: meal.id },
  ];
}

/** Returns the most servings that `meal` can have while its batch stays within `MAX_SERVINGS`. */
export function getMaxServings(meals: Meals, meal: PlannedMeal): number {
  const sourceMeal = meals.find(({ id }) => id === meal.sourceMealId) ?? meal;
  return MAX_SERVINGS - getBatchServings(meals, sourceMeal) + meal.servings;
}

function isLeftoverDate(cookingDate: CalendarDate, date: CalendarDate): boolean {
  const dayCount = countDaysBetween(cookingDate, date);
  return dayCount > 0 && dayCount <= MAX_LEFTOVER_DAYS;
}
