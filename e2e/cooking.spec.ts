import { expect, test } from './support';
import { clickButton, finishSteps, openRecipe, openTab } from './support/recipes';

test.beforeEach(async ({ app, page }) => {
  await app.open({ items: [{ name: 'Rice', quantity: 500, unit: 'g', price: 2.5 }] });
  await openRecipe(page, 'Egg fried rice');
  await clickButton(page, 'More servings');
  await clickButton(page, 'More servings');
  await clickButton(page, 'Make Recipe');
});

test('acceptance 10: finishing a recipe with 400 g of rice leaves 100 g and adds to Savings', async ({
  page,
}) => {
  await finishSteps(page);
  await clickButton(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Recipes', exact: true })).toBeVisible();

  await openTab(page, 'Inventory');
  await expect(page.getByRole('button', { name: /^Rice, 100 g/ })).toBeVisible();
  await openTab(page, 'Savings');
  await expect(page.getByLabel('$2.00 saved this month')).toBeVisible();
});

test('acceptance 11: backing out of Cook Mode leaves the inventory unchanged', async ({
  app,
  page,
}) => {
  await clickButton(page, 'Next');
  await clickButton(page, 'Close');
  await clickButton(page, 'Stop cooking');
  await clickButton(page, 'Go back');
  await clickButton(page, 'Go back');

  await openTab(page, 'Inventory');
  await expect(page.getByRole('button', { name: /^Rice, 500 g/ })).toBeVisible();
  await app.launch();
  await expect(page.getByRole('button', { name: /^Rice, 500 g/ })).toBeVisible();
});
