import type { Page } from '@playwright/test';

export function getRecipeCards(page: Page) {
  return page.getByRole('button', { name: /% match/ });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function searchRecipes(page: Page, query: string) {
  await openTab(page, 'Recipes');
  await clickButton(page, 'Search recipes');
  await page.getByRole('searchbox', { name: 'Search recipes' }).fill(query);
}

export async function openRecipe(page: Page, title: string) {
  await searchRecipes(page, title);
  await clickButton(page, new RegExp(`^${title} \\d+% match`));
}

/** Goes from the current step of Cook Mode to the deduction preview. */
export async function finishSteps(page: Page) {
  const heading = await page.getByRole('heading', { name: /^Step \d+ of/ }).innerText();
  const [stepNumber = 0, stepCount = 0] = heading.match(/\d+/g)?.map(Number) ?? [];
  for (let number = stepNumber; number < stepCount; number++) await clickButton(page, 'Next');
  await clickButton(page, 'Finished Recipe');
}
