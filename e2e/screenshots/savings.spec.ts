import type { CookEvent } from '../../domain/cooking/cookEvent';
import type { Removal } from '../../domain/inventory/removal';
import { capitalize } from '../../shared/capitalize';
import { recipes } from '../../shared/catalogue';
import { isStaple } from '../../shared/foods';
import { test } from '../support';
import { clickButton, openTab } from '../support/recipes';

const MILLISECONDS_PER_DAY = 86_400_000;
const COOK_EVENT_COUNT = 60;
const DISCARDED_FOODS = ['spinach', 'bread', 'spinach', 'milk', 'banana', 'spinach', 'bread'];

function getPastInstant(dayCount: number): string {
  return new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString();
}

/** One meal every three days, which fills the six-month chart. */
function buildCookEvents(): CookEvent[] {
  const cookedRecipes = recipes.filter((_recipe, index) => index % 3 === 0);
  return cookedRecipes.slice(0, COOK_EVENT_COUNT).map((recipe, index) => {
    const ingredients = recipe.ingredients.filter(({ name }) => !isStaple(name));
    const deductions = ingredients.slice(0, 4).map(({ name, quantity, unit }, position) => ({
      itemId: name,
      itemName: capitalize(name),
      amount: quantity ?? 1,
      unit: unit ?? 'pcs',
      value: position * (45 + ((index * 37) % 110)),
    }));
    return {
      id: recipe.id,
      recipeId: recipe.id,
      recipeTitle: recipe.title,
      recipeArtwork: recipe.artwork,
      servings: recipe.baseServings,
      startedAt: getPastInstant(index * 3),
      finishedAt: getPastInstant(index * 3),
      status: 'finished',
      deductions,
      estimatedSaving: deductions.reduce((sum, { value }) => sum + value, 0),
    };
  });
}

function buildRemovals(): Removal[] {
  return DISCARDED_FOODS.map((name, index) => ({
    id: `removal-${index}`,
    outcome: 'thrown_away',
    name: capitalize(name),
    normalizedName: name,
    quantity: 200,
    unit: 'g',
    value: 120 + index * 45,
    removedAt: getPastInstant(index * 24),
  }));
}

test('nothing cooked', async ({ app, page, captureScreen }) => {
  await app.open();
  await openTab(page, 'Savings');
  await captureScreen('savings-empty');
});

test('a meal without prices', async ({ app, page, captureScreen }) => {
  const cookEvents = buildCookEvents()
    .slice(0, 1)
    .map(event => ({ ...event, deductions: [], estimatedSaving: 0 }));
  await page.evaluate(seed => window.automation.seedHistory(seed), { cookEvents, removals: [] });
  await app.open();
  await openTab(page, 'Savings');
  await captureScreen('savings-no-prices');
});

test('six months of cooking and waste', async ({ app, device, page, captureScreen }) => {
  const history = { cookEvents: buildCookEvents(), removals: buildRemovals() };
  await page.evaluate(seed => window.automation.seedHistory(seed), history);
  await app.open();
  await openTab(page, 'Savings');
  await captureScreen('savings');
  await page
    .getByRole('button', { name: /servings/ })
    .first()
    .click();
  await captureScreen('savings-cook-event');
  await device.setControls({ hasLargeText: true });
  await captureScreen('savings-cook-event-large-text');
  await clickButton(page, 'Close');
  await page.getByRole('heading', { name: 'Savings' }).scrollIntoViewIfNeeded();
  await captureScreen('savings-large-text');
  await device.setControls({ hasLargeText: false });
  await page.getByRole('radio', { name: 'Thrown away' }).click();
  await captureScreen('savings-waste');
});
