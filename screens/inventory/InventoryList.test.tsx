import { screen, waitFor } from '@testing-library/react-native';
import { seedItems } from '../../test-utils/items';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';
import * as foodArtwork from '../../utils/foodArtwork';

// A row looks up its picture on every render.
const getFoodArtwork = jest.spyOn(foodArtwork, 'getFoodArtwork');

function listRenderedNames() {
  return [...new Set(getFoodArtwork.mock.calls.map(([name]) => name))];
}

async function renderInventory(names) {
  const services = await createTestServices();
  await seedItems(services, ...names.map(name => ({ name })));
  getFoodArtwork.mockClear();
  return renderApp(services);
}

test('editing one item re-renders only its row', async () => {
  const { user } = await renderInventory(['Barley', 'Oats', 'Rice']);
  getFoodArtwork.mockClear();

  await user.press(screen.getByRole('button', { name: /^Oats, / }));
  await user.paste(screen.getByLabelText('Quantity'), '250');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: /^Oats, (?!500)/ });

  expect(listRenderedNames()).toEqual(['Oats']);
});

test('deleting one item does not re-render the rows after it', async () => {
  const { user } = await renderInventory(['Barley', 'Oats', 'Rice']);
  await user.press(screen.getByRole('button', { name: /^Oats, / }));
  getFoodArtwork.mockClear();

  await user.press(screen.getByRole('button', { name: 'Used up' }));
  await screen.findByRole('heading', { name: 'Inventory' });
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Oats, / })).toBeNull());

  expect(listRenderedNames()).not.toContain('Rice');
});

test('a long inventory mounts only the rows near the screen', async () => {
  await renderInventory(Array.from({ length: 300 }, (_, index) => `Food ${index}`));

  expect(listRenderedNames().length).toBeGreaterThan(0);
  expect(listRenderedNames().length).toBeLessThan(50);
});
