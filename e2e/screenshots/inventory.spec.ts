import { capitalize } from '../../shared/capitalize';
import { foods } from '../../shared/foods';
import { SAMPLE_PANTRY, test } from '../support';

const LONG_NAME_ITEM = {
  name: 'Grandmother’s slow-roasted tomato and red pepper pasta sauce',
  quantity: 1250,
  unit: 'ml',
  location: 'fridge',
  daysLeft: -2,
} as const;

test('empty inventory and a new item', async ({ app, page, captureScreen }) => {
  await app.open();
  await captureScreen('inventory-empty');
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('spin');
  await captureScreen('item-editor-suggestions');
  await page.getByRole('button', { name: 'Use spinach', exact: true }).click();
  await captureScreen('item-editor-filled');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen('item-editor-errors');
  await page.getByRole('button', { name: 'Go back' }).click();
  await captureScreen('item-editor-discard');
});

test('stocked inventory', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await captureScreen('inventory');
  await page.getByRole('button', { name: 'Add food' }).click();
  await captureScreen('inventory-add-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Sort' }).click();
  await captureScreen('inventory-sort');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('searchbox').fill('quince');
  await captureScreen('inventory-no-match');
});

test('a stored item', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await page.getByRole('button', { name: /^Spinach, / }).click();
  await captureScreen('item-editor-stored');
  await page.getByRole('combobox', { name: 'Location' }).selectOption('freezer');
  await captureScreen('item-editor-freezer');
  await page.getByRole('button', { name: 'Delete item' }).click();
  await captureScreen('item-editor-delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen('inventory-undo');
});

test('large text and a long name', async ({ app, device, page, captureScreen }) => {
  await device.setControls({ hasLargeText: true });
  await app.open({ items: [LONG_NAME_ITEM, ...SAMPLE_PANTRY] });
  await captureScreen('inventory-large-text');
  await page.getByRole('button', { name: /^Grandmother/ }).click();
  await captureScreen('item-editor-large-text');
});

test('500 items', async ({ app, page, captureScreen }) => {
  const items = foods.slice(0, 500).map(({ name, category, location }, index) => ({
    name: capitalize(name),
    quantity: 250,
    unit: 'g' as const,
    category,
    location,
    daysLeft: (index % 90) - 1,
  }));
  await app.open({ items });
  await captureScreen('inventory-500-items');
  await page.getByRole('button', { name: 'Category' }).click();
  await captureScreen('inventory-category');
});
