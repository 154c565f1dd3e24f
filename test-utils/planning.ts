import fc from 'fast-check';
import { prepareAllowedRecipes } from '../domain/matching/preparedRecipe';
import { createMeal } from '../domain/planning/mealEdits';
import { createPlanContext } from '../domain/planning/planContext';
import type { PlannedMeal } from '../domain/planning/plannedMeal';
import { DEFAULT_SCHEDULE, type Schedule } from '../domain/planning/schedule';
import type { InventoryItem } from '../domain/inventory/item';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { StoredRecipe } from '../domain/recipes/recipe';
import { addDays, getWeekday } from '../shared/dates';
import { buildIngredient, buildRecipe, buildStock, MATCH_DATE } from './matching';

export interface Household {
  recipes: StoredRecipe[];
  items?: InventoryItem[];
  preferences?: Partial<Preferences>;
  schedule?: Schedule;
}

/** Plans from `MATCH_DATE`. */
export function buildPlanContext({
  recipes,
  items = [],
  schedule = DEFAULT_SCHEDULE,
  ...household
}: Household) {
  const preferences = { ...DEFAULT_PREFERENCES, ...household.preferences };
  return createPlanContext({
    today: MATCH_DATE,
    regionCode: 'GB',
    items,
    recipes: prepareAllowedRecipes(recipes, preferences),
    preferences,
    schedule,
  });
}

/** A dinner for two whose id is its title, from grams by food name. */
export function buildDish(
  title: string,
  grams: Record<string, number>,
  fields: Partial<StoredRecipe> = {},
) {
  const ingredients = Object.entries(grams).map(([name, quantity]) =>
    buildIngredient(name, quantity, 'g'),
  );
  return buildRecipe({ title, ingredients, ...fields });
}

export function getDate(dayIndex: number) {
  return addDays(MATCH_DATE, dayIndex);
}

export function buildMeal(
  recipe: StoredRecipe,
  dayIndex: number,
  fields: Partial<PlannedMeal> = {},
) {
  return { ...createMeal(`${recipe.id}:${dayIndex}`, recipe, getDate(dayIndex), 2), ...fields };
}

/** Cooks only on the days that are `dayIndexes` after `MATCH_DATE`. */
export function buildSchedule(dayIndexes: number[], maxMinutes: number | null = null): Schedule {
  const weekdays = dayIndexes.map(dayIndex => getWeekday(getDate(dayIndex)));
  return {
    days: DEFAULT_SCHEDULE.days.map((_, weekday) => ({
      isCookingDay: weekdays.includes(weekday),
      maxMinutes,
    })),
  };
}

export function createIdSequence() {
  let idCount = 0;
  return () => `id-${idCount++}`;
}

const foodName = fc.constantFrom(
  'rice',
  'basmati rice',
  'spinach',
  'cheddar',
  'cheese',
  'peanuts',
  'bacon',
);
const grams = fc.integer({ min: 1, max: 8 }).map(count => count * 50);

export const householdArbitrary = fc.record({
  recipes: fc
    .array(fc.tuple(fc.dictionary(foodName, grams, { minKeys: 1 }), fc.constantFrom(15, 45)), {
      maxLength: 30,
      size: 'max',
    })
    .map(dishes =>
      dishes.map(([amounts, totalMinutes], index) =>
        buildDish(`Dish ${index}`, amounts, { totalMinutes }),
      ),
    ),
  items: fc
    .array(fc.tuple(foodName, grams, fc.integer({ min: -2, max: 9 }), fc.boolean()))
    .map(packs =>
      packs.map(([name, quantity, daysLeft, isUseByEstimated], index) =>
        buildStock(name, quantity, 'g', { id: `item-${index}`, daysLeft, isUseByEstimated }),
      ),
    ),
  schedule: fc
    .tuple(fc.subarray([0, 1, 2, 3, 4, 5, 6]), fc.constantFrom(30, null))
    .map(([dayIndexes, maxMinutes]) => buildSchedule(dayIndexes, maxMinutes)),
});
