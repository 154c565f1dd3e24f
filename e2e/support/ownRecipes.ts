import type { Page } from '@playwright/test';
import { buildRecipePage } from '../../test-utils/recipeSources';
import { clickButton, openTab } from './recipes';

export const RECIPE_URL = 'https://food.example/curry';

export const RECIPE_PAGE = buildRecipePage({ recipeYield: '2 servings' });

export async function servePage(page: Page, body: string, status = 200) {
  await page.route(RECIPE_URL, route =>
    route.fulfill({
      status,
      body,
      contentType: 'text/html; charset=utf-8',
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
}

export async function openMyRecipes(page: Page) {
  await openTab(page, 'Recipes');
  await clickButton(page, 'Favourites');
  await page.getByRole('radio', { name: 'Mine' }).click();
}

export async function importLink(page: Page, link = RECIPE_URL) {
  await page.getByRole('textbox', { name: 'Recipe link' }).fill(link);
  await clickButton(page, 'Import recipe');
}
