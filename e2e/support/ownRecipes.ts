import type { Page } from '@playwright/test';
import { clickButton, openTab } from './recipes';

export const RECIPE_URL = 'https://food.example/curry';

export const RECIPE_PAGE = `<script type="application/ld+json">${JSON.stringify({
  '@type': 'Recipe',
  name: 'Chickpea and spinach curry',
  recipeYield: '2 servings',
  totalTime: 'PT35M',
  recipeCuisine: 'Indian',
  recipeIngredient: [
    '2 (400 g) cans chickpeas, drained',
    '1 large onion, finely chopped',
    '3 cloves garlic',
    '200 g spinach',
    '2 tsp Auntie’s house blend',
    '4 tbsp yogurt, to serve (optional)',
  ],
  recipeInstructions: [
    'Soften the onion and garlic in oil for 8 minutes.',
    'Add the spices and chickpeas, and simmer for 15 minutes.',
    'Stir in the spinach and serve with the yogurt.',
  ],
})}</script>`;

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
