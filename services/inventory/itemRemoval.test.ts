import { removalsTable } from '../../database/removals';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { seedItems } from '../../test-utils/items';
import { createTestServices } from '../../test-utils/testServices';
import { removeItem, restoreItem } from './itemRemoval';

async function createStockedServices() {
  const services = await createTestServices();
  const [item] = await seedItems(services, { pricePaid: 250 });
  return { services, request: { itemId: item.id, outcome: 'thrown_away' } };
}

test('throwing an item away is atomic', async () => {
  const { services, request } = await createStockedServices();

  await expectAtomic(services.device.sqlite, () => removeItem(services, request));
});

test('undoing a removal is atomic', async () => {
  const { services, request } = await createStockedServices();
  const removedItem = await removeItem(services, request);

  await expectAtomic(services.device.sqlite, () => restoreItem(services, removedItem));
});

test('a double tap records one removal', async () => {
  const { services, request } = await createStockedServices();

  await Promise.all([removeItem(services, request), removeItem(services, request)]);

  expect(await removalsTable.getAll(services.database)).toHaveLength(1);
});

test('a plain delete leaves no record', async () => {
  const { services, request } = await createStockedServices();

  await removeItem(services, { ...request, outcome: null });

  expect(await removalsTable.getAll(services.database)).toEqual([]);
});
