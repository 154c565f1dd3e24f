import { screen } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { recipesTable } from '../../database/recipes';
import { buildIngredient } from '../../test-utils/matching';
import { pressButton } from '../../test-utils/pressButton';
import { PILAF } from '../../test-utils/recipes';
import { renderOwnRecipes } from '../../test-utils/renderOwnRecipes';

const OWN_PILAF = {
  ...PILAF,
  sourceId: 'user',
  tags: ['vegan'],
  ingredients: [buildIngredient('rice', 453.592, 'g'), buildIngredient('house blend', 1, 'tsp')],
};

async function renderBlankEditor(kitchen) {
  const app = await renderOwnRecipes({ recipes: [PILAF], ...kitchen });
  await pressButton('Write a recipe');
  return app;
}

async function renderStoredRecipe(kitchen) {
  const app = await renderOwnRecipes({ recipes: [OWN_PILAF], ...kitchen });
  await pressButton(/^Pilaf/);
  await pressButton('Edit recipe');
  return app;
}

async function addLines({ user }, buttonName, fieldLabel, text) {
  await pressButton(buttonName);
  await user.paste(screen.getByLabelText(fieldLabel), text);
  await pressButton('Done');
}

async function saveRecipe({ database }) {
  await pressButton('Save recipe');
  await screen.findByRole('button', { name: 'Make Recipe' });
  return (await recipesTable.getAllBy(database, 'sourceId', 'user'))[0];
}

test('a written recipe is cooked and deducted like any other', async () => {
  const app = await renderBlankEditor({ items: [{ name: 'Chickpeas', quantity: 1000 }] });
  await app.user.paste(screen.getByLabelText('Title'), 'Chickpea stew');
  await app.user.paste(screen.getByLabelText('Total minutes'), '20');
  await addLines(app, 'Add ingredients', 'Ingredient', '2 (400 g) cans chickpeas');
  await addLines(app, 'Add steps', 'Step 1', 'Warm through.');
  await saveRecipe(app);

  for (const name of ['Make Recipe', 'Finished Recipe', 'Confirm']) await pressButton(name);
  await screen.findByRole('button', { name: 'Undo' });
  expect(await inventoryItemsTable.getAll(app.database)).toMatchObject([{ quantity: 200 }]);
});

test('return adds the line and clears the field for the next', async () => {
  const { user } = await renderBlankEditor();
  await pressButton('Add ingredients');
  await user.type(screen.getByLabelText('Ingredient'), '2 eggs', { submitEditing: true });
  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('');
  await pressButton('Done');
  expect(screen.getAllByRole('button', { name: /Eggs/ })).toHaveLength(1);
});

test('a pasted list shows its allergens', async () => {
  await addLines(await renderBlankEditor(), 'Add ingredients', 'Ingredient', '2 eggs\n50 g butter');
  expect(screen.getByText(/^Contains milk and eggs/)).toBeOnTheScreen();
});

test('saving a blank recipe says what is missing', async () => {
  await renderBlankEditor();
  await pressButton('Save recipe');
  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one ingredient')).toBeOnTheScreen();
});

test('leaving after an edit asks first', async () => {
  await addLines(await renderBlankEditor(), 'Add steps', 'Step 1', 'Stir.');
  await pressButton('Go back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('confirming an unknown ingredient clears the notice on the recipe', async () => {
  const app = await renderStoredRecipe({ preferences: { diets: ['vegan'] } });
  await pressButton('Review');
  await app.user.press(screen.getByRole('checkbox', { name: 'It suits our diet and allergies' }));
  await pressButton('Done');
  expect((await saveRecipe(app)).confirmedIngredientNames).toEqual(['house blend']);
  expect(screen.queryByText(/We can’t check/)).toBeNull();
});

test('a recipe with an unchecked ingredient claims no diet', async () => {
  await saveRecipe(await renderStoredRecipe());
  expect(screen.queryByText('Vegan')).toBeNull();
});

test('renaming a confirmed ingredient needs a new confirmation', async () => {
  const { user } = await renderStoredRecipe();
  await pressButton('Review');
  await user.press(screen.getByRole('checkbox'));
  await user.paste(screen.getByLabelText('Name'), 'market blend');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('editing a note keeps the exact amount', async () => {
  const app = await renderStoredRecipe();
  await pressButton(/^Rice/);
  await app.user.paste(screen.getByLabelText('Note'), 'rinsed');
  await pressButton('Done');
  expect((await saveRecipe(app)).ingredients[0]).toMatchObject({
    quantity: 453.592,
    note: 'rinsed',
  });
});

test('an amount of 0 is refused', async () => {
  const { user } = await renderStoredRecipe();
  await pressButton(/^Rice/);
  await user.paste(screen.getByLabelText('Quantity'), '0');
  await pressButton('Done');
  expect(await screen.findByText(/^Enter an amount from/)).toBeOnTheScreen();
});

test('an ingredient can be removed', async () => {
  const app = await renderStoredRecipe();
  await pressButton(/^House blend/);
  await pressButton('Remove ingredient');
  expect((await saveRecipe(app)).ingredients).toMatchObject([{ name: 'rice' }]);
});

test('a step can be moved', async () => {
  const app = await renderStoredRecipe();
  for (const name of [/^Step 2/, 'Move earlier', 'Done']) await pressButton(name);
  expect((await saveRecipe(app)).steps).toEqual([...PILAF.steps].reverse());
});

test('a failed save is shown and keeps the edits', async () => {
  const { user, device } = await renderStoredRecipe();
  await user.paste(screen.getByLabelText('Title'), 'Green pilaf');
  device.sqlite.failWriteAfter(0);
  await pressButton('Save recipe');
  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Green pilaf');
});

test('deleting asks first, then leads back to the list', async () => {
  const { database } = await renderStoredRecipe();
  await pressButton('Delete recipe');
  expect(await recipesTable.getAll(database)).toHaveLength(1);
  await pressButton('Delete');
  await screen.findByRole('radio', { name: 'Mine' });
  expect(await recipesTable.getAll(database)).toEqual([]);
});
