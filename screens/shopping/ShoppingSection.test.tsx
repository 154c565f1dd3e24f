import { screen, userEvent } from '@testing-library/react-native';
import { openShoppingList, planMeal, renderPlanTab, SAAG } from '../../test-utils/planScreens';
import { pressButton } from '../../test-utils/pressButton';
import { renderRecipeDetail } from '../../test-utils/recipeScreens';

async function renderTypedList(text, scenario = {}) {
  const app = await renderPlanTab(scenario);
  await openShoppingList();
  await app.user.paste(screen.getByLabelText('Add to the list'), text);
  await pressButton('Add');
  return app;
}

function findEntry(name) {
  return screen.findByRole('checkbox', { name });
}

test('typed foods join the list with their amounts', async () => {
  await renderTypedList('2 l milk, bread');
  expect(await findEntry('Milk, 2 L')).not.toBeChecked();
  expect(await findEntry('Bread')).not.toBeChecked();
});

test('an invalid amount shows an error and keeps the text', async () => {
  await renderTypedList('0 apples');
  expect(screen.getByText(/Check “Apples”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add to the list')).toHaveDisplayValue('0 apples');
});

test('a food that breaks an allergy has a warning', async () => {
  await renderTypedList('peanut butter', { preferences: { allergens: ['peanut'] } });
  expect(await findEntry(/Against your diet or allergies/)).toBeOnTheScreen();
});

test('a removed entry can be restored', async () => {
  await renderTypedList('bread');
  await pressButton('Remove Bread');
  await screen.findByText('Your list is empty');
  await pressButton('Undo');
  expect(await findEntry('Bread')).toBeOnTheScreen();
});

test('the shared text has what is still to buy, by category', async () => {
  const { device } = await renderTypedList('2 l milk, apples, bread');
  await userEvent.press(await findEntry('Bread'));
  await screen.findByRole('heading', { name: 'Bought' });
  await pressButton('Share list');
  expect(device.sharing.shareText).toHaveBeenCalledWith(
    'Shopping list\n\nProduce\n• Apples\n\nDairy\n• Milk, 2 L',
  );
});

test('the plan adds what its meals lack, summed and net of stock', async () => {
  await renderPlanTab({
    items: [{ name: 'Spinach', quantity: 150 }],
    meals: [planMeal(SAAG, 0), planMeal(SAAG, 2)],
  });
  await pressButton(/2 foods to buy/);
  expect(await findEntry('Spinach, 250 g, For Saag')).toBeOnTheScreen();
});

test('a changed plan offers to update the list', async () => {
  const { user } = await renderPlanTab({ meals: [planMeal(SAAG, 0)] });
  await pressButton(/2 foods to buy/);
  await user.press(await screen.findByRole('radio', { name: 'This week' }));
  await pressButton('Clear plan');
  await openShoppingList();
  await pressButton('Update list');
  expect(await screen.findByText('Your list is empty')).toBeOnTheScreen();
});

test('Recipe Detail adds what is missing and leads to the list', async () => {
  await renderRecipeDetail({ recipes: [SAAG], items: [{ name: 'Onions' }] });
  await pressButton('Add missing to shopping list');
  await screen.findByText('1 food added to your shopping list');
  await pressButton('View');
  expect(await findEntry('Spinach, 200 g, For Saag')).toBeOnTheScreen();
});

test('Recipe Detail says so when nothing is missing', async () => {
  await renderRecipeDetail({ recipes: [SAAG], items: [{ name: 'Onions' }, { name: 'Spinach' }] });
  await pressButton('Add missing to shopping list');
  expect(await screen.findByText('You have everything for this recipe')).toBeOnTheScreen();
});

test('ticked entries move into the inventory through the review', async () => {
  await renderTypedList('2 l milk, bread');
  await userEvent.press(await findEntry('Milk, 2 L'));
  await pressButton('Add 1 to inventory');
  await pressButton('Add 1 item');
  expect(await screen.findByRole('button', { name: /^Milk, 2 L/ })).toBeOnTheScreen();
});
