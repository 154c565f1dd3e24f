import type { Page } from '@playwright/test';
import { expect, SAMPLE_PANTRY, test } from './support';
import { clickButton, getRecipeCards, openRecipe, openTab, searchRecipes } from './support/recipes';

const PEANUT_BUTTER = { name: 'Peanut butter', quantity: 340, unit: 'g', daysLeft: 1 } as const;

async function readFirstCards(page: Page) {
  await openTab(page, 'Recipes');
  await expect(getRecipeCards(page).nth(5)).toBeAttached();
  return (await getRecipeCards(page).allInnerTexts()).slice(0, 6);
}

test('acceptance 7: a peanut allergen removes every recipe that lists peanut', async ({
  app,
  page,
}) => {
  await app.open({ items: [...SAMPLE_PANTRY, PEANUT_BUTTER] });
  await searchRecipes(page, 'peanut');
  await expect(getRecipeCards(page).first()).toBeVisible();
  await clickButton(page, 'Go back');

  await openTab(page, 'Settings');
  await clickButton(page, /^Allerg/);
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await clickButton(page, 'Go back');

  await openTab(page, 'Recipes');
  await expect(page.getByText('no peanuts')).toBeVisible();
  await expect(getRecipeCards(page).filter({ hasText: /peanut/i })).toHaveCount(0);
  await searchRecipes(page, 'peanut');
  await expect(page.getByText('No recipes found')).toBeVisible();
});

test('acceptance 8: an unchanged state gives the same order, with a Why line on each card', async ({
  app,
  page,
}) => {
  await app.open({ items: SAMPLE_PANTRY });
  const firstCards = await readFirstCards(page);
  await app.launch();

  expect(await readFirstCards(page)).toEqual(firstCards);
  for (const card of firstCards) expect(card).toMatch(/(Uses .+|You have) \d+\/\d+ ingredients/);
});

test('acceptance 9: 200 g of rice for 2 servings shows as 400 g for 4', async ({ app, page }) => {
  await app.open();
  await openRecipe(page, 'Egg fried rice');
  const riceRow = page.getByRole('list', { name: 'Ingredients' }).getByRole('listitem').first();
  await expect(riceRow).toContainText(/200 g\s*Rice/);

  await clickButton(page, 'More servings');
  await clickButton(page, 'More servings');

  await expect(page.getByText('4 servings')).toBeVisible();
  await expect(riceRow).toContainText(/400 g\s*Rice/);
});

test('an item leads to the recipes that use it', async ({ app, page }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await clickButton(page, /^Spinach,/);
  await clickButton(page, /recipes/i);

  await expect(page.getByRole('heading', { name: 'With spinach' })).toBeVisible();
  await expect(getRecipeCards(page).first()).toContainText('spinach (1 day)');
});

test("a refresh accepts the server's catalogue", async ({ app, page }) => {
  await app.open({ items: SAMPLE_PANTRY, isSignedIn: true });
  await openTab(page, 'Recipes');
  await clickButton(page, 'Check for new recipes');

  await expect(page.getByText('Your recipes are up to date.')).toBeVisible();
});
