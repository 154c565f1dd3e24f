import { buildDish, buildMeal, getDate } from '../../test-utils/planning';
import { findMealToTick } from './plannedMeal';

const PILAF = buildDish('Pilaf', { rice: 200 });
const meal = buildMeal(PILAF, 2);
const meals = [meal, buildMeal(PILAF, 4, { sourceMealId: meal.id })];

test('cooking early ticks a meal whose leftovers still keep', () => {
  expect(findMealToTick(meals, PILAF.id, getDate(1))).toBe(meal);
});

test('cooking four days before the leftovers ticks nothing', () => {
  expect(findMealToTick(meals, PILAF.id, getDate(0))).toBeUndefined();
});
