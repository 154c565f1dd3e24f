import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { removalsTable } from '../../database/removals';
import { addDays } from '../../shared/dates';
import { FakeDateTimePicker, TODAY } from '../../test-utils/fakeDevice';
import { seedItems } from '../../test-utils/items';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

async function openBlankEditor() {
  const app = await renderApp();
  await app.user.press(screen.getByRole('button', { name: 'Add manually' }));
  return app;
}

async function openStoredItem(overrides) {
  const services = await createTestServices();
  await seedItems(services, {
    name: 'Minced beef',
    category: 'meat',
    location: 'fridge',
    ...overrides,
  });
  const app = await renderApp(services);
  await app.user.press(screen.getByRole('button', { name: /^Minced beef, / }));
  return app;
}

async function saveAndGetItems({ user, database }) {
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('heading', { name: 'Inventory' });
  return inventoryItemsTable.getAll(database);
}

async function selectLocation({ user }, location) {
  await user.press(screen.getByRole('button', { name: /^Location: / }));
  act(() => screen.UNSAFE_getByType(Picker).props.onValueChange(location));
  await user.press(screen.getByRole('button', { name: 'Done' }));
}

test('a suggestion fills the category, location, unit and an estimated date', async () => {
  const app = await openBlankEditor();

  await app.user.paste(screen.getByLabelText('Name'), 'spin');
  await app.user.press(screen.getByRole('button', { name: 'Use spinach' }));

  expect(await saveAndGetItems(app)).toMatchObject([
    { name: 'Spinach', category: 'produce', location: 'fridge', unit: 'g', isUseByEstimated: true },
  ]);
});

test('a name does not replace a quantity that the user typed', async () => {
  const app = await openBlankEditor();

  await app.user.paste(screen.getByLabelText('Quantity'), '3');
  await app.user.paste(screen.getByLabelText('Name'), 'Rice');

  expect(await saveAndGetItems(app)).toMatchObject([{ quantity: 3, unit: 'pcs' }]);
});

test('invalid fields show their errors and nothing is saved', async () => {
  const { user, database } = await openBlankEditor();

  await user.paste(screen.getByLabelText('Quantity'), '0');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount from 0.01 to 99999')).toBeOnTheScreen();
  expect(await inventoryItemsTable.getAll(database)).toEqual([]);
});

test('a double tap on Save adds one item', async () => {
  const { user, database } = await openBlankEditor();
  await user.paste(screen.getByLabelText('Name'), 'Rice');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('heading', { name: 'Inventory' });

  expect(await inventoryItemsTable.getAll(database)).toHaveLength(1);
});

test('a picked date is stored as entered', async () => {
  const app = await openBlankEditor();
  await app.user.paste(screen.getByLabelText('Name'), 'Rice');

  await app.user.press(screen.getByRole('button', { name: /^Use by: / }));
  act(() =>
    screen.UNSAFE_getByType(FakeDateTimePicker).props.onConfirm(new Date(2026, 6, 19, 0, 0)),
  );

  expect(await saveAndGetItems(app)).toMatchObject([
    { useBy: '2026-07-19', isUseByEstimated: false },
  ]);
});

test('leaving with edits asks first', async () => {
  const { user } = await openBlankEditor();
  await user.paste(screen.getByLabelText('Name'), 'Rice');

  await user.press(screen.getByRole('button', { name: 'Go back' }));
  await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rice');
});

test('saving another field keeps the exact quantity', async () => {
  const app = await openStoredItem({ quantity: 1360.776 });

  await app.user.paste(screen.getByLabelText('Price paid'), '6');

  expect(await saveAndGetItems(app)).toMatchObject([
    { quantity: 1360.776, unit: 'g', pricePaid: 600 },
  ]);
});

test('a move to the freezer keeps an entered date and offers a new one', async () => {
  const app = await openStoredItem({ useBy: addDays(TODAY, 1) });

  await selectLocation(app, 'freezer');

  expect(screen.getByRole('button', { name: 'Use that date' })).toBeOnTheScreen();
  expect(await saveAndGetItems(app)).toMatchObject([
    { location: 'freezer', useBy: addDays(TODAY, 1) },
  ]);
});

test('thawed meat gets at most two days', async () => {
  const app = await openStoredItem({
    location: 'freezer',
    useBy: addDays(TODAY, 80),
    isUseByEstimated: true,
  });

  await selectLocation(app, 'fridge');

  const [item] = await saveAndGetItems(app);
  expect([addDays(TODAY, 1), addDays(TODAY, 2)]).toContain(item.useBy);
});

test('Delete asks for confirmation first', async () => {
  const { user, database } = await openStoredItem({});

  await user.press(screen.getByRole('button', { name: 'Delete item' }));
  expect(await inventoryItemsTable.getAll(database)).toHaveLength(1);
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Your pantry is empty')).toBeOnTheScreen();
});

test('Undo after "Thrown away" also removes the waste record', async () => {
  const { user, database } = await openStoredItem({ pricePaid: 600 });

  await user.press(screen.getByRole('button', { name: 'Thrown away' }));
  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  await screen.findByRole('button', { name: /^Minced beef, / });
  expect(await removalsTable.getAll(database)).toEqual([]);
});
