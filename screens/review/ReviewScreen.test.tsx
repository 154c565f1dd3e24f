import { screen } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { addDays } from '../../shared/dates';
import { seedReview } from '../../test-utils/captures';
import { TODAY } from '../../test-utils/fakeDevice';
import { pressButton } from '../../test-utils/pressButton';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

const MILK = { rawText: 'WHL MILK', name: 'Milk', quantity: 1, unit: 'pcs', isPackCount: true };
const FEE = { rawText: 'BAG FEE', name: 'Bag fee', price: 0.1, isFood: false };

async function openReview(lines, captureOverrides) {
  const services = await createTestServices();
  await seedReview(services, lines, captureOverrides);
  const app = await renderApp(services);
  await pressButton(/ready to review/);
  await screen.findByRole('heading', { name: /^Check your/ });
  return app;
}

async function addAndGetItems(app, label) {
  await pressButton(label);
  await screen.findByText(/items? added/);
  return inventoryItemsTable.getAll(app.database);
}

test('a line that is not food is left out until it is checked', async () => {
  const app = await openReview([{}, FEE]);
  expect(screen.getByRole('checkbox', { name: 'Bag fee' })).not.toBeChecked();

  await app.user.press(screen.getByRole('checkbox', { name: 'Bag fee' }));

  expect(await addAndGetItems(app, 'Add 2 items')).toHaveLength(2);
});

test('with no line checked, nothing can be added', async () => {
  const app = await openReview([{}]);

  await app.user.press(screen.getByRole('checkbox', { name: 'Rice' }));

  expect(await screen.findByRole('button', { name: 'Tick what to add' })).toBeDisabled();
});

test('a typical pack size shows as an estimate that can be edited', async () => {
  const app = await openReview([MILK]);

  await pressButton(/^Milk, about /);
  await app.user.paste(screen.getByLabelText('Quantity'), '3 l');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Milk, 3 L, $2.50' })).toBeOnTheScreen();
});

test('a missed line takes the date of the receipt', async () => {
  const purchasedAt = addDays(TODAY, -2);
  const app = await openReview([{}], { purchasedAt });

  await pressButton('Add a missed line');
  await app.user.paste(screen.getByLabelText('Name'), 'Butter');
  await pressButton('Save');

  expect(await addAndGetItems(app, 'Add 2 items')).toMatchObject([
    { name: 'Rice', purchasedAt },
    { name: 'Butter', purchasedAt },
  ]);
});

test('an earlier purchase date can be changed to today', async () => {
  const app = await openReview([{}], { purchasedAt: addDays(TODAY, -40) });

  await pressButton('Use today');

  expect(await addAndGetItems(app, 'Add 1 item')).toMatchObject([{ purchasedAt: TODAY }]);
});

test.each([
  [260, 'The lines add up to the receipt: $2.60'],
  [410, /The lines come to \$2.60, but the receipt says \$4.10/],
])('a subtotal of %i is compared with the lines', async (subtotal, message) => {
  await openReview([{}, FEE], { subtotal });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a review keeps its changes across a restart', async () => {
  const app = await openReview([{}, MILK]);
  await app.user.press(screen.getByRole('checkbox', { name: 'Milk' }));
  await screen.findByRole('button', { name: 'Add 1 item' });

  screen.unmount();
  await renderApp(app);
  await pressButton(/2 lines ready to review/);

  expect(await screen.findByRole('checkbox', { name: 'Milk' })).not.toBeChecked();
});

test('a full disk is reported, and the review can then be added', async () => {
  const app = await openReview([{}]);
  app.device.sqlite.failWriteAfter(0);

  await pressButton('Add 1 item');
  await screen.findByText(/wasn’t saved/);

  expect(await addAndGetItems(app, 'Add 1 item')).toHaveLength(1);
});

test('past 200 items the review refuses, and offers to keep the rest for later', async () => {
  await openReview(Array(205).fill({}));
  expect(screen.getByText(/up to 200 items at once, and 205 are ticked/)).toBeOnTheScreen();

  await pressButton('Keep the last 5 for later');
  await pressButton('Add 200 items');

  expect(await screen.findByText('5 lines ready to review')).toBeOnTheScreen();
});

test('a long review renders only its first rows', async () => {
  await openReview(Array(200).fill({}));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

test('an edited transcript is parsed again on the device', async () => {
  const app = await openReview([{ rawText: 'rice' }], { kind: 'voice', transcript: 'rice' });

  await pressButton(/What we heard/);
  await app.user.paste(screen.getByLabelText('What you said'), 'six eggs');
  await pressButton('Review items');

  expect(await screen.findByRole('button', { name: 'Eggs, 6 pcs' })).toBeOnTheScreen();
  expect(app.parsing.parseRecording).not.toHaveBeenCalled();
});

test('the photo opens from the review', async () => {
  await openReview([{}]);

  await pressButton('See the photo');

  expect(await screen.findByLabelText('Photo of the receipt')).toBeOnTheScreen();
});

test('discarding asks first, then deletes the photo', async () => {
  const app = await openReview([{}]);

  await pressButton('Discard');
  await app.user.press(screen.getByText('Discard'));

  await screen.findByRole('heading', { name: 'Inventory' });
  expect(await app.device.mediaFiles.listFileNames()).toEqual([]);
});
