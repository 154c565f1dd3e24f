import { shoppingEntriesTable } from '../../database/shoppingEntries';
import { buildParsedLine, seedReview } from '../../test-utils/captures';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { createTestServices } from '../../test-utils/testServices';
import { addReviewedItems } from '../capture/addReviewedItems';
import { addTypedEntries, reviewEntries } from './listActions';

async function setUpList() {
  const services = await createTestServices();
  const lines = ['Rice', 'Spinach'].map(name => buildParsedLine({ name }));
  const { nextRows: entries } = await addTypedEntries(services, lines);
  return { services, entries, getEntries: () => shoppingEntriesTable.getAll(services.database) };
}

test('entries stay on the list while their review is open', async () => {
  const { services, entries, getEntries } = await setUpList();
  await reviewEntries(services, entries);
  expect(await getEntries()).toEqual(entries);
});

test('entries leave the list in the transaction that adds them', async () => {
  const { services, entries, getEntries } = await setUpList();
  const captureId = await reviewEntries(services, [entries[0]]);
  await expectAtomic(services.device.sqlite, () => addReviewedItems(services, captureId));
  expect(await getEntries()).toEqual([entries[1]]);
});

test('a receipt ticks what was bought in the transaction that adds it', async () => {
  const { services, getEntries } = await setUpList();
  const { captureId } = await seedReview(services, [{ name: 'Basmati rice' }]);
  await expectAtomic(services.device.sqlite, () => addReviewedItems(services, captureId));
  expect(await getEntries()).toContainEqual(
    expect.objectContaining({ name: 'Rice', status: 'stocked' }),
  );
});

test('a receipt line that is left out ticks nothing', async () => {
  const { services, entries, getEntries } = await setUpList();
  const { captureId } = await seedReview(services, [
    { name: 'Milk' },
    { name: 'Rice', confidence: 0.2 },
  ]);
  await addReviewedItems(services, captureId);
  expect(await getEntries()).toEqual(entries);
});
