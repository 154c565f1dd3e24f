import { expect, test } from '../support';
import {
  importLink,
  openMyRecipes,
  RECIPE_PAGE,
  RECIPE_URL,
  servePage,
} from '../support/ownRecipes';
import { clickButton } from '../support/recipes';
import { scrollToHeading } from '../support/scrolling';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await servePage(page, RECIPE_PAGE);
  await openMyRecipes(page);
  await clickButton(page, 'Import a recipe');
});

test('import from a link or text', async ({ page, captureScreen }) => {
  await captureScreen('import-link');
  await importLink(page, 'apple pie');
  await captureScreen('import-invalid-link');
  await page.getByRole('radio', { name: 'From text' }).click();
  await captureScreen('import-text');
  await page.getByRole('textbox', { name: 'Recipe text' }).fill('See you on Friday.');
  await clickButton(page, 'Import recipe');
  await captureScreen('import-no-ingredients');
});

test('pages that cannot be read', async ({ page, device, captureScreen }) => {
  const responses = [
    { name: 'no-recipe', body: '<p>Hello</p>', status: 200 },
    { name: 'refused', body: '', status: 403 },
    { name: 'too-large', body: 'a'.repeat(6 * 1024 * 1024), status: 200 },
  ];
  for (const { name, body, status } of responses) {
    await servePage(page, body, status);
    await importLink(page);
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(`import-${name}`);
  }
  await page.route(RECIPE_URL, route => route.abort());
  await device.setControls({ isOffline: true });
  await importLink(page);
  await captureScreen('import-offline');
});

test('a slow page', async ({ page, captureScreen }) => {
  await page.route(RECIPE_URL, () => undefined);
  await importLink(page);
  await captureScreen('import-loading');
  await expect(page.getByText('That page is taking too long')).toBeVisible({ timeout: 20_000 });
  await captureScreen('import-timeout');
});

test('an imported recipe in the editor', async ({ page, captureScreen }) => {
  await importLink(page);
  await expect(page.getByRole('heading', { name: 'Check the recipe' })).toBeVisible();
  await captureScreen('recipe-editor-imported');
  await scrollToHeading(page, 'Ingredients');
  await captureScreen('recipe-editor-ingredients');
  await scrollToHeading(page, 'Steps');
  await captureScreen('recipe-editor-steps');
});

test('the editor’s sheets', async ({ page, captureScreen }) => {
  await importLink(page);
  await clickButton(page, 'Review');
  await captureScreen('recipe-editor-unknown-ingredient');
  await clickButton(page, 'Done');
  await clickButton(page, /^Step 2/);
  await captureScreen('recipe-editor-step');
  await clickButton(page, 'Done');
  await clickButton(page, 'Change picture');
  await captureScreen('recipe-editor-picture');
});

test('a recipe from scratch', async ({ page, captureScreen }) => {
  await clickButton(page, 'Write your own');
  await captureScreen('recipe-editor-blank');
  await clickButton(page, 'Save recipe');
  await captureScreen('recipe-editor-errors');
  await clickButton(page, 'Add ingredients');
  await page
    .getByRole('textbox', { name: 'Ingredient' })
    .pressSequentially('2 tins tomatoes\n3 cloves garlic, sliced');
  await captureScreen('recipe-editor-add-ingredients');
  await clickButton(page, 'Done');
  await clickButton(page, 'Add steps');
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Fry the garlic until golden.\n');
  await captureScreen('recipe-editor-add-steps');
});

test('a saved recipe', async ({ page, captureScreen }) => {
  await importLink(page);
  await clickButton(page, 'Save recipe');
  await expect(page.getByRole('button', { name: 'Make Recipe' })).toBeVisible();
  await captureScreen('recipe-editor-saved');
  await clickButton(page, 'Edit recipe');
  await clickButton(page, 'Delete recipe');
  await captureScreen('recipe-editor-delete');
});

test('large text', async ({ page, device, captureScreen }) => {
  await device.setControls({ hasLargeText: true });
  await captureScreen('import-large-text');
  await importLink(page);
  await scrollToHeading(page, 'Ingredients');
  await captureScreen('recipe-editor-large-text');
  await clickButton(page, 'Review');
  await captureScreen('recipe-editor-sheet-large-text');
});
