import { expect, SAMPLE_PANTRY, test } from './support';

const LIGHT_WARNING_COLOR = 'rgb(133, 90, 0)';

test('acceptance 1: a fresh install shows the empty state and three add options', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByRole('heading', { name: 'Your pantry is empty' })).toBeVisible();
  for (const name of ['Scan receipt', 'Voice add', 'Add manually']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('acceptance 2: milk to use by tomorrow is the first row, with an amber badge', async ({
  app,
  page,
}) => {
  await app.open({
    items: [{ name: 'Rice', quantity: 500, unit: 'g', location: 'pantry', daysLeft: 5 }],
  });
  await page.getByRole('button', { name: 'Add food' }).click();
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Milk');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1');
  await page.getByRole('combobox', { name: 'Unit' }).selectOption('l');
  await page.getByRole('combobox', { name: 'Location' }).selectOption('fridge');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const firstRow = page.getByRole('button', { name: /^(Milk|Rice), / }).first();
  await expect(firstRow).toHaveAccessibleName('Milk, 1 L, Tomorrow');
  await expect(firstRow.getByText('Tomorrow')).toHaveCSS('color', LIGHT_WARNING_COLOR);
});

test('acceptance 3: a quantity of 0 shows an error and saves nothing', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Milk');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toHaveText('Enter an amount from 0.01 to 99999');
  await app.launch();
  await expect(page.getByRole('heading', { name: 'Your pantry is empty' })).toBeVisible();
});

test('a swipe deletes a row and Undo restores it', async ({ app, page }) => {
  await app.open({ items: SAMPLE_PANTRY });
  const row = page.getByRole('button', { name: /^Spinach, / });
  await row.hover();
  const { y = 0, height = 0 } = (await row.boundingBox()) ?? {};

  await page.mouse.move(340, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(80, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

test('food that is thrown away shows in Savings', async ({ app, page }) => {
  await app.open({ items: [{ name: 'Spinach', quantity: 200, unit: 'g', price: 2.4 }] });
  await page.getByRole('button', { name: /^Spinach, / }).click();
  await page.getByRole('button', { name: 'Thrown away' }).click();
  await page.getByRole('tab', { name: 'Savings' }).click();
  await page.getByRole('radio', { name: 'Thrown away' }).click();

  await expect(page.getByRole('group', { name: '$2.40 thrown away this month' })).toBeVisible();
});
