import { expect, test } from './support';
import { importLink, openMyRecipes, RECIPE_PAGE, servePage } from './support/ownRecipes';
import { clickButton, finishSteps, openTab } from './support/recipes';

test('a recipe imported from a link is cooked, deducted and kept', async ({ app, page }) => {
  await app.open({ items: [{ name: 'Chickpeas', quantity: 1200, unit: 'g' }] });
  await servePage(page, RECIPE_PAGE);
  await openMyRecipes(page);
  await clickButton(page, 'Import a recipe');
  await importLink(page, 'Try this: http://food.example/curry');
  await clickButton(page, 'Save recipe');
  await expect(page.getByRole('button', { name: 'From food.example' })).toBeVisible();

  await clickButton(page, 'Make Recipe');
  await finishSteps(page);
  await clickButton(page, 'Confirm');
  await openTab(page, 'Inventory');
  await expect(page.getByRole('button', { name: /^Chickpeas, 400 g/ })).toBeVisible();

  await app.launch();
  await openMyRecipes(page);
  await expect(page.getByRole('button', { name: /^Chickpea and spinach curry/ })).toBeVisible();
});
