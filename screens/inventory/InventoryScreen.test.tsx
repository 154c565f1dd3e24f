import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { addDays } from '../../shared/dates';
import { TODAY } from '../../test-utils/fakeDevice';
import { seedItems } from '../../test-utils/items';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

async function renderStockedApp() {
  const services = await createTestServices();
  const items = await seedItems(
    services,
    { name: 'Rice', useBy: addDays(TODAY, 100) },
    {
      name: 'Milk',
      quantity: 1,
      unit: 'l',
      category: 'dairy',
      location: 'fridge',
      useBy: TODAY,
      pricePaid: 120,
    },
    { name: 'Courgette', category: 'produce', location: 'fridge', useBy: addDays(TODAY, 5) },
  );
  return { ...(await renderApp(services)), items };
}

function getRowNames() {
  return screen
    .queryAllByRole('button', { name: /^(Rice|Milk|Courgette), / })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

function deleteRow(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('an empty inventory offers the three ways to add food', async () => {
  await renderApp();

  expect(screen.getByText('Your pantry is empty')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', { name: /Scan receipt|Voice add|Add manually/ }),
  ).toHaveLength(3);
});

test('the most urgent item is the first row', async () => {
  await renderStockedApp();

  expect(getRowNames()).toEqual(['Milk', 'Courgette', 'Rice']);
});

test('the name sort orders each location from A to Z', async () => {
  const { user } = await renderStockedApp();

  await user.press(screen.getByRole('button', { name: 'Sort' }));
  await user.press(screen.getByRole('radio', { name: 'Name, A to Z' }));

  expect(getRowNames()).toEqual(['Rice', 'Courgette', 'Milk']);
});

test('the "Use soon" chip keeps only items with three days or fewer', async () => {
  const { user } = await renderStockedApp();

  await user.press(screen.getByRole('checkbox', { name: 'Use soon' }));

  expect(getRowNames()).toEqual(['Milk']);
});

test('search finds a food by its other name', async () => {
  const { user } = await renderStockedApp();

  await user.paste(screen.getByLabelText('Search your food'), 'Zucchini');

  expect(getRowNames()).toEqual(['Courgette']);
});

test('Undo after a delete restores every field', async () => {
  const { user, database, items } = await renderStockedApp();

  deleteRow(/^Milk, /);
  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  await screen.findByRole('button', { name: /^Milk, / });
  expect(await inventoryItemsTable.find(database, items[1].id)).toEqual(items[1]);
});

test('a failed delete says so and keeps the row', async () => {
  const { device } = await renderStockedApp();
  device.sqlite.failWriteAfter(0);

  deleteRow(/^Milk, /);

  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(getRowNames()).toContain('Milk');
});

test('a badge turns to "Expired" at midnight without a restart', async () => {
  const services = await createTestServices();
  await seedItems(services, { name: 'Milk', useBy: TODAY });
  services.device.state.now = new Date(`${TODAY}T23:59:59.900`);
  await renderApp(services);
  expect(screen.getByText('Today')).toBeOnTheScreen();

  services.device.state.now = new Date(`${addDays(TODAY, 1)}T00:01:00`);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('badges refresh when the app returns to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { device } = await renderStockedApp();

  device.state.now = new Date(`${addDays(TODAY, 2)}T08:00:00`);
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  await waitFor(() => expect(screen.getByText('Expired')).toBeOnTheScreen());
});
