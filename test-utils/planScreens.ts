import { screen, userEvent } from '@testing-library/react-native';
import { plannedMealsTable } from '../database/plannedMeals';
import type { ItemDraft } from '../domain/inventory/item';
import type { PlannedMeal } from '../domain/planning/plannedMeal';
import type { Preferences } from '../domain/preferences';
import type { StoredRecipe } from '../domain/recipes/recipe';
import { addDays } from '../shared/dates';
import { TODAY } from './fakeDevice';
import { seedItems } from './items';
import { buildDish, buildMeal } from './planning';
import { seedCatalogue, seedPreferences } from './recipes';
import { renderApp } from './renderApp';
import { createTestServices } from './testServices';

export const SAAG = buildDish('Saag', { spinach: 200, onions: 100 });
export const SATAY = buildDish('Satay', { peanuts: 100 }, { totalMinutes: 45 });

interface PlanScenario {
  recipes?: StoredRecipe[];
  items?: Partial<ItemDraft>[];
  meals?: PlannedMeal[];
  preferences?: Partial<Preferences>;
}

/** `TODAY` is a Wednesday. */
export function planMeal(recipe: StoredRecipe, dayIndex: number) {
  return buildMeal(recipe, dayIndex, { date: addDays(TODAY, dayIndex) });
}

export async function renderPlanTab({
  recipes = [SAAG, SATAY],
  items = [],
  meals = [],
  preferences = {},
}: PlanScenario = {}) {
  const services = await createTestServices();
  await seedCatalogue(services, recipes);
  await seedPreferences(services, preferences);
  await seedItems(services, ...items);
  await services.database.transact(transaction => plannedMealsTable.insert(transaction, meals));

  const app = await renderApp(services);
  await app.user.press(screen.getByRole('tab', { name: 'Plan' }));
  await screen.findByRole('heading', { name: 'Plan' });
  return app;
}

export async function openShoppingList() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Shopping list' }));
}
