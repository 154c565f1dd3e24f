import { buildDish, buildMeal, getDate } from '../../test-utils/planning';
import {
  addLeftovers,
  addMeal,
  getLeftoverDates,
  getMoveDates,
  moveMeal,
  removeMeal,
  setServings,
  swapMeal,
} from './mealEdits';
import { findMealToTick } from './plannedMeal';

const SAAG = buildDish('Saag', { spinach: 200 });
const PILAF = buildDish('Pilaf', { rice: 200 });
const TODAY = getDate(0);
const SOURCE = buildMeal(SAAG, 1, { isLocked: true });
const LEFTOVERS = buildMeal(SAAG, 3, { sourceMealId: SOURCE.id });
const NEW_MEAL = { id: 'new', date: TODAY, servings: 4 };

test('an added dinner replaces the unlocked meal of its day, and is locked', () => {
  expect(addMeal([buildMeal(SAAG, 0)], PILAF, NEW_MEAL)).toMatchObject([
    { recipeId: 'Pilaf', servings: 4, isLocked: true },
  ]);
});

test('an added dinner joins a locked meal', () => {
  expect(addMeal([buildMeal(SAAG, 0, { isLocked: true })], PILAF, NEW_MEAL)).toHaveLength(2);
});

test('an added dessert joins the meal of its day', () => {
  expect(addMeal([buildMeal(SAAG, 0)], { ...PILAF, mealType: 'dessert' }, NEW_MEAL)).toHaveLength(
    2,
  );
});

test('adding a recipe twice to a day adds it once', () => {
  const meals = addMeal([], PILAF, NEW_MEAL);
  expect(addMeal(meals, PILAF, { ...NEW_MEAL, id: 'second' })).toEqual(meals);
});

test('a moved meal trades days with an unlocked one', () => {
  const meals = [buildMeal(SAAG, 0), buildMeal(PILAF, 2)];
  expect(moveMeal(meals, meals[0], getDate(2)).map(meal => meal.date)).toEqual([getDate(2), TODAY]);
});

test('a move leaves a locked meal on its day', () => {
  const meal = buildMeal(PILAF, 0);
  expect(moveMeal([meal, SOURCE], meal, SOURCE.date)).toContainEqual(SOURCE);
});

test('a meal moves only to the three days before its leftovers', () => {
  expect(getMoveDates([SOURCE, LEFTOVERS], SOURCE, TODAY)).toEqual([0, 2].map(getDate));
});

test('leftovers move only to the three days after their source', () => {
  expect(getMoveDates([SOURCE, LEFTOVERS], LEFTOVERS, TODAY)).toEqual([2, 4].map(getDate));
});

test('extra is offered for the next three days that lack these leftovers', () => {
  expect(getLeftoverDates([SOURCE, LEFTOVERS], SOURCE, TODAY)).toEqual([2, 4].map(getDate));
});

test('leftovers replace the unlocked meal of their day', () => {
  expect(addLeftovers([SOURCE, buildMeal(PILAF, 3)], SOURCE, LEFTOVERS)).toEqual([
    SOURCE,
    LEFTOVERS,
  ]);
});

test('a batch stays within 24 servings', () => {
  expect(setServings([SOURCE, LEFTOVERS], LEFTOVERS, 24)[1].servings).toBe(22);
});

test('removing a meal removes its leftovers', () => {
  expect(removeMeal([SOURCE, LEFTOVERS], SOURCE)).toEqual([]);
});

test('swapping a meal swaps its leftovers', () => {
  expect(swapMeal([SOURCE, LEFTOVERS], SOURCE, PILAF).map(meal => meal.recipeId)).toEqual([
    'Pilaf',
    'Pilaf',
  ]);
});

test('swapped leftovers become a meal to cook', () => {
  expect(swapMeal([SOURCE, LEFTOVERS], LEFTOVERS, PILAF)).toMatchObject([
    SOURCE,
    { recipeId: 'Pilaf', sourceMealId: null },
  ]);
});

test('cooking ticks the next uncooked meal of the recipe', () => {
  const meals = [
    buildMeal(SAAG, 5),
    buildMeal(SAAG, -1),
    buildMeal(SAAG, 0, { cookEventId: 'event' }),
    LEFTOVERS,
    SOURCE,
  ];
  expect(findMealToTick(meals, 'Saag', TODAY)).toBe(SOURCE);
});
