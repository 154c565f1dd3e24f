import { cookSessionsTable } from '../../database/cookEvents';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { plannedMealsTable } from '../../database/plannedMeals';
import { addDays } from '../../shared/dates';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { TODAY } from '../../test-utils/fakeDevice';
import { seedItems } from '../../test-utils/items';
import { buildDish, buildPlanContext } from '../../test-utils/planning';
import { createTestServices } from '../../test-utils/testServices';
import { startCooking } from '../cooking/cookSession';
import { finishCooking, undoCooking } from '../cooking/finishCooking';
import {
  addLeftovers,
  addMeal,
  fillWeek,
  moveMeal,
  removeMeal,
  setMealServings,
} from './mealActions';
import { undoRowEdit } from '../rowEdits';

const RECIPES = ['Pilaf', 'Risotto', 'Paella'].map(title => buildDish(title, { rice: 200 }));
const TOMORROW = addDays(TODAY, 1);

async function setUpPlan() {
  const services = await createTestServices();
  const items = await seedItems(services, { name: 'Rice' });
  const context = { ...buildPlanContext({ recipes: RECIPES, items }), today: TODAY };
  await fillWeek(services, context);
  const getMeals = async () =>
    (await plannedMealsTable.getAll(services.database)).sort((left, right) =>
      left.id.localeCompare(right.id),
    );
  const meal = (await getMeals()).find(({ date }) => date === TODAY);
  return { services, sqlite: services.device.sqlite, context, items, meal, getMeals };
}

async function startMeal(services, meal) {
  await startCooking(services, {
    recipe: RECIPES.find(({ id }) => id === meal.recipeId),
    servings: 2,
  });
  const [session] = await cookSessionsTable.getAll(services.database);
  return { cookEventId: session.id, amountsByItemId: new Map() };
}

test('planning leaves the stored stock as it was', async () => {
  const { services, items } = await setUpPlan();
  expect(await inventoryItemsTable.getAll(services.database)).toEqual(items);
});

test('planning is atomic', async () => {
  const { services, sqlite, context } = await setUpPlan();
  await expectAtomic(sqlite, () => fillWeek(services, { ...context, today: TOMORROW }));
});

test('trading days is atomic', async () => {
  const { services, sqlite, meal } = await setUpPlan();
  await expectAtomic(sqlite, () => moveMeal(services, { mealId: meal.id, date: TOMORROW }));
});

test('cooking extra is atomic', async () => {
  const { services, sqlite, meal } = await setUpPlan();
  await expectAtomic(sqlite, () => addLeftovers(services, { mealId: meal.id, date: TOMORROW }));
});

test('a double tap plans leftovers once', async () => {
  const { services, meal, getMeals } = await setUpPlan();
  const input = { mealId: meal.id, date: TOMORROW };
  await Promise.all([addLeftovers(services, input), addLeftovers(services, input)]);
  expect((await getMeals()).filter(({ date }) => date === TOMORROW)).toHaveLength(1);
});

test('undo restores every row that an edit changed', async () => {
  const { services, meal, getMeals } = await setUpPlan();
  const mealsBefore = await getMeals();
  await undoRowEdit(services, await addLeftovers(services, { mealId: meal.id, date: TOMORROW }));
  expect(await getMeals()).toEqual(mealsBefore);
});

test('undo does not overwrite a later edit', async () => {
  const { services, meal } = await setUpPlan();
  const edit = await addMeal(services, { recipe: RECIPES[1], date: TODAY, servings: 3 });
  await setMealServings(services, { mealId: meal.id, servings: 5 });
  expect(await undoRowEdit(services, edit)).toBe(false);
  expect(await plannedMealsTable.find(services.database, meal.id)).toMatchObject({ servings: 5 });
});

test('editing a removed meal changes nothing', async () => {
  const { services, meal } = await setUpPlan();
  await removeMeal(services, meal.id);
  expect(await moveMeal(services, { mealId: meal.id, date: TOMORROW })).toMatchObject({
    previousRows: [],
    nextRows: [],
  });
});

test('finishing a recipe ticks its meal in the same transaction', async () => {
  const { services, sqlite, meal } = await setUpPlan();
  const input = await startMeal(services, meal);
  await expectAtomic(sqlite, () => finishCooking(services, input));
  expect(await plannedMealsTable.find(services.database, meal.id)).toEqual({
    ...meal,
    cookEventId: input.cookEventId,
  });
});

test('undoing a finished recipe unticks its meal in the same transaction', async () => {
  const { services, sqlite, meal } = await setUpPlan();
  const finished = await finishCooking(services, await startMeal(services, meal));
  await expectAtomic(sqlite, () => undoCooking(services, finished));
  expect(await plannedMealsTable.find(services.database, meal.id)).toEqual(meal);
});
