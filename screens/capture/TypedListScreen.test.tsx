import { screen } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { renderApp } from '../../test-utils/renderApp';

async function pasteList(text) {
  const app = await renderApp();
  await app.user.press(screen.getByRole('button', { name: 'Add manually' }));
  await app.user.press(screen.getByRole('button', { name: 'Type or paste a list' }));
  await app.user.paste(screen.getByLabelText('Your list'), text);
  return app;
}

test('a pasted list is added while signed out', async () => {
  const { user, database } = await pasteList('1. 2 x 400 g tomatoes\r\n2. peas in the freezer');

  await user.press(screen.getByRole('button', { name: 'Review items' }));
  await user.press(await screen.findByRole('button', { name: 'Add 2 items' }));

  await screen.findByRole('heading', { name: 'Inventory' });
  expect(await inventoryItemsTable.getAll(database)).toMatchObject([
    { name: 'Tomatoes', quantity: 800, unit: 'g', source: 'manual' },
    { name: 'Peas', location: 'freezer' },
  ]);
});

test('a blank list shows an error beside the field', async () => {
  const { user } = await pasteList(' ');

  await user.press(screen.getByRole('button', { name: 'Review items' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Type or paste at least one item');
});

test('leaving asks before the text is lost', async () => {
  const { user } = await pasteList('6 eggs');

  await user.press(screen.getByRole('button', { name: 'Go back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
