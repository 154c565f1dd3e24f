import { expect, SAMPLE_PANTRY, test } from '../support';
import {
  clickButton,
  finishSteps,
  getRecipeCards,
  openRecipe,
  openTab,
  searchRecipes,
} from '../support/recipes';

test('suggestions', async ({ app, device, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await openTab(page, 'Recipes');
  await expect(getRecipeCards(page).first()).toBeVisible();
  await captureScreen('recipes');

  await clickButton(page, 'Check for new recipes');
  await captureScreen('recipes-signed-out');
  await clickButton(page, 'Not now');
  await captureScreen('recipes-footer');

  await device.setControls({ hasLargeText: true });
  await getRecipeCards(page).nth(1).scrollIntoViewIfNeeded();
  await captureScreen('recipes-large-text');
});

test('filters', async ({ app, page, captureScreen }) => {
  await app.open({ items: [{ name: 'Eggs', quantity: 6, unit: 'pcs', daysLeft: 0 }] });
  await openTab(page, 'Recipes');
  await clickButton(page, /^Time:/);
  await captureScreen('recipes-time-filter');
  await page.getByRole('radio', { name: '≤ 15 min' }).click();
  await captureScreen('recipes-almost');

  await clickButton(page, /^Cuisine:/);
  await page.getByRole('checkbox', { name: 'Caribbean' }).click();
  await captureScreen('recipes-cuisine-filter');
  await clickButton(page, 'Done');
  await captureScreen('recipes-all-filtered');
});

test('empty pantry', async ({ app, page, captureScreen }) => {
  await app.open();
  await openTab(page, 'Recipes');
  await expect(page.getByText('Add items or loosen filters')).toBeVisible();
  await captureScreen('recipes-empty');
});

test('failed refresh', async ({ app, page, captureScreen }) => {
  await page.route('**/api/recipes*', route => route.fulfill({ status: 503 }));
  await app.open({ items: SAMPLE_PANTRY, isSignedIn: true });
  await openTab(page, 'Recipes');
  await clickButton(page, 'Check for new recipes');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('recipes-refresh-failed');
});

test('browser', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await searchRecipes(page, 'soup');
  await captureScreen('browser-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('browser-no-results');
  await clickButton(page, 'Clear search');
  await page.getByText('Favourites', { exact: true }).click();
  await captureScreen('browser-no-favourites');
  await page.getByText('Mine', { exact: true }).click();
  await captureScreen('browser-no-own-recipes');
});

test('detail', async ({ app, device, page, captureScreen }) => {
  await app.open({
    items: [
      { name: 'Rice', quantity: 500, unit: 'g' },
      { name: 'Eggs', quantity: 1, unit: 'pcs' },
      { name: 'Soy sauce', quantity: 250, unit: 'ml', daysLeft: -2 },
      { name: 'Spring onions', quantity: 4, unit: 'pcs' },
    ],
  });
  await openRecipe(page, 'Egg fried rice');
  await clickButton(page, 'Add to favourites');
  await captureScreen('recipe-detail');

  await page.getByRole('heading', { name: 'Steps' }).scrollIntoViewIfNeeded();
  await captureScreen('recipe-detail-steps');

  await device.setControls({ hasLargeText: true });
  await page.getByRole('listitem').first().scrollIntoViewIfNeeded();
  await captureScreen('recipe-detail-large-text');
});

test('recipes for food that is about to expire', async ({ app, device, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  // The app subscribes to notifications shortly after its first screen shows.
  await expect(async () => {
    await device.pressNotification('reminders');
    await expect(page.getByRole('heading', { name: 'Use it up' })).toBeVisible({ timeout: 2000 });
  }).toPass();
  await captureScreen('browser-use-soon');
  await clickButton(page, 'Add a recipe');
  await captureScreen('browser-add-recipe');
});

test('recipes for an item that was bought by weight', async ({ app, page, captureScreen }) => {
  await app.open({ items: [{ name: 'Onions', quantity: 1.5, unit: 'kg', price: 2.4 }] });
  await clickButton(page, /^Onions, /);
  await clickButton(page, 'Find recipes');
  await getRecipeCards(page).first().waitFor();
  await captureScreen('browser-item');
  await page.getByRole('searchbox').fill('French onion soup');
  await clickButton(page, /^French onion soup/);
  await clickButton(page, 'Make Recipe');
  await finishSteps(page);
  await captureScreen('cook-deductions-estimate');
});

test('a recipe that uses no stock', async ({ app, page, captureScreen }) => {
  await app.open();
  await openRecipe(page, 'Egg fried rice');
  await clickButton(page, 'Make Recipe');
  await finishSteps(page);
  await captureScreen('cook-deductions-empty');
});
