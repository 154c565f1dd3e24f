import { screen } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { displaySetting } from '../../database/settings';
import { pressButton } from '../../test-utils/pressButton';
import { buildIngredient } from '../../test-utils/matching';
import { PILAF } from '../../test-utils/recipes';
import { renderRecipeDetail } from '../../test-utils/recipeScreens';
import { createTestServices } from '../../test-utils/testServices';

const RICE = { name: 'Rice', quantity: 500, pricePaid: 250 };

async function renderPreview(items, services, recipe = PILAF) {
  const app = await renderRecipeDetail({ recipes: [recipe], items, services });
  await pressButton('Make Recipe');
  await pressButton('Next');
  await pressButton('Finished Recipe');
  return app;
}

async function getQuantities({ database }) {
  return (await inventoryItemsTable.getAll(database)).map(({ quantity }) => quantity);
}

async function confirmDeductions() {
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Undo' });
}

test('confirming deducts, reports the saving and leads to Recipes', async () => {
  const app = await renderPreview([RICE]);
  await confirmDeductions();
  expect(await getQuantities(app)).toEqual([300]);
  expect(screen.getByText('Enjoy! You saved about $1.00.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Recipes' })).toBeOnTheScreen();
});

test('undo restores the stock', async () => {
  const app = await renderPreview([RICE]);
  await confirmDeductions();
  await pressButton('Undo');
  await screen.findByText(/Undone/);
  expect(await getQuantities(app)).toEqual([500]);
});

test('an edited amount is what is deducted', async () => {
  const app = await renderPreview([RICE]);
  await app.user.paste(screen.getByLabelText('Rice used, in g'), '120,5');
  await confirmDeductions();
  expect(await getQuantities(app)).toEqual([379.5]);
});

test('an amount that is not a number blocks Confirm', async () => {
  const { user } = await renderPreview([RICE]);
  await user.paste(screen.getByLabelText('Rice used, in g'), 'lots');
  expect(screen.getByText('Enter just a number, such as 150.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('US units do not round the default amount', async () => {
  const services = await createTestServices();
  await services.database.transact(transaction =>
    displaySetting.set(transaction, { ...displaySetting.defaultValue, unitSystem: 'us' }),
  );
  await renderPreview([RICE], services);
  expect(screen.getByLabelText('Rice used, in oz')).toHaveDisplayValue('7.055');
  await confirmDeductions();
  expect(await getQuantities(services)).toEqual([300]);
});

test.each([
  ['of another unit kind', { quantity: 2, unit: 'pcs' }, 2],
  ['past its date', { quantity: 200, useBy: '2026-05-12' }, 200],
])('an item %s is left alone by default', async (_title, fields, expected) => {
  const app = await renderPreview([{ name: 'Spinach', ...fields }]);
  await confirmDeductions();
  expect(await getQuantities(app)).toEqual([expected]);
});

test('a shortcut deducts a share of the item', async () => {
  const app = await renderPreview([{ name: 'Spinach', quantity: 2, unit: 'pcs' }]);
  await app.user.press(screen.getByRole('checkbox', { name: 'A quarter of Spinach' }));
  await confirmDeductions();
  expect(await getQuantities(app)).toEqual([1.5]);
});

test('a failed save is shown, and keeps the preview and the stock', async () => {
  const app = await renderPreview([RICE]);
  app.device.sqlite.failWriteAfter(1);
  await pressButton('Confirm');
  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  expect(await getQuantities(app)).toEqual([500]);
});

test('a meal can be logged with nothing in stock', async () => {
  await renderPreview([]);
  expect(screen.getByText('Nothing to deduct')).toBeOnTheScreen();
  await confirmDeductions();
  expect(screen.getByText('Enjoy your meal!')).toBeOnTheScreen();
});

test('the estimate shortcut deducts the typical weight of the pieces', async () => {
  const recipe = { ...PILAF, ingredients: [buildIngredient('onion', 1, 'pcs')] };
  const app = await renderPreview([{ name: 'Onions', quantity: 1000 }], undefined, recipe);
  await app.user.press(screen.getByRole('checkbox', { name: 'About 150 g of Onions' }));
  await confirmDeductions();
  expect(await getQuantities(app)).toEqual([850]);
});
