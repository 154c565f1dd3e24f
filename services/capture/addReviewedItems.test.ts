import { inventoryItemsTable } from '../../database/inventoryItems';
import { reviewLinesTable } from '../../database/reviewLines';
import { getFirstCapture, seedReview } from '../../test-utils/captures';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { createTestServices } from '../../test-utils/testServices';
import { addReviewedItems } from './addReviewedItems';
import { setLineInclusion, splitReview } from './reviewActions';

const FEE = { rawText: 'BAG FEE', name: 'Bag fee', isFood: false };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function getItems() {
  return inventoryItemsTable.getAll(services.database);
}

test('only checked lines become items', async () => {
  const { captureId } = await seedReview(services, [{}, FEE]);

  await addReviewedItems(services, captureId);

  expect(await getItems()).toMatchObject([
    { name: 'Rice', quantity: 500, unit: 'g', pricePaid: 250, source: 'receipt' },
  ]);
});

test('the capture is done and its photo is deleted', async () => {
  const { captureId } = await seedReview(services, [{}]);

  await addReviewedItems(services, captureId);

  expect(await getFirstCapture(services)).toMatchObject({ status: 'done', media: null });
  expect(await services.device.mediaFiles.listFileNames()).toEqual([]);
});

test('two concurrent calls add the items once', async () => {
  const { captureId } = await seedReview(services, [{}]);

  await Promise.all([addReviewedItems(services, captureId), addReviewedItems(services, captureId)]);

  expect(await getItems()).toHaveLength(1);
});

test('a failure of any statement changes nothing', async () => {
  const { captureId, lines } = await seedReview(services, [{}, { name: 'Milk' }, FEE]);
  await setLineInclusion(services, { lineId: lines[2].id, isIncluded: true });

  await expectAtomic(services.device.sqlite, () => addReviewedItems(services, captureId));
});

test('a full disk keeps the photo', async () => {
  const { captureId } = await seedReview(services, [{}]);
  services.device.sqlite.failWriteAfter(0);

  await expect(addReviewedItems(services, captureId)).rejects.toThrow('disk is full');

  expect(await services.device.mediaFiles.listFileNames()).toHaveLength(1);
});

test('a photo that cannot be deleted does not fail the add', async () => {
  const { captureId } = await seedReview(services, [{}]);
  jest.spyOn(services.device.mediaFiles, 'delete').mockRejectedValue(new Error('EIO'));

  expect(await addReviewedItems(services, captureId)).toHaveLength(1);
});

test('201 checked lines are refused and all kept', async () => {
  const { captureId } = await seedReview(services, Array(201).fill({}));

  await expect(addReviewedItems(services, captureId)).rejects.toThrow('the maximum is 200');

  expect(await getItems()).toEqual([]);
  expect(await reviewLinesTable.getAll(services.database)).toHaveLength(201);
});

test('a split review adds 200 items and keeps the rest for another', async () => {
  const { captureId } = await seedReview(services, Array(203).fill({}));

  await splitReview(services, captureId);
  await addReviewedItems(services, captureId);

  expect(await getItems()).toHaveLength(200);
  expect(await reviewLinesTable.getAll(services.database)).toHaveLength(3);
});
