import { reviewLinesTable } from '../../database/reviewLines';
import { MAX_IMAGE_BYTES } from '../../shared/limits';
import { getFirstCapture, PHOTO, seedReview } from '../../test-utils/captures';
import { createTestServices } from '../../test-utils/testServices';
import { addReviewedItems } from './addReviewedItems';
import { discardCapture, queueReceipt } from './captureActions';
import { recoverCaptures } from './recoverCaptures';

let services;
let mediaFiles;
beforeEach(async () => {
  services = await createTestServices();
  mediaFiles = services.device.mediaFiles;
});

test('a photo of exactly 10 MB is stored as it is', async () => {
  mediaFiles.byteCounts.set(PHOTO.uri, MAX_IMAGE_BYTES);

  await queueReceipt(services, PHOTO);

  expect([...mediaFiles.files.values()]).toEqual([PHOTO]);
});

test('a photo over 10 MB is replaced by a downscaled copy', async () => {
  mediaFiles.byteCounts.set(PHOTO.uri, MAX_IMAGE_BYTES + 1);

  await queueReceipt(services, PHOTO);

  expect([...mediaFiles.files.values()]).toMatchObject([{ uri: 'file:///tmp/resized.jpg' }]);
  expect(mediaFiles.discardedUris).toEqual([PHOTO.uri]);
});

test("a photo under 10 MB but over the server's pixel limit is downscaled", async () => {
  await queueReceipt(services, { ...PHOTO, pixelCount: 108_000_000 });

  expect([...mediaFiles.files.values()]).toMatchObject([{ uri: 'file:///tmp/resized.jpg' }]);
});

test('a full disk leaves no photo without a capture', async () => {
  services.device.sqlite.failWriteAfter(0);

  await expect(queueReceipt(services, PHOTO)).rejects.toThrow('disk is full');

  expect(await mediaFiles.listFileNames()).toEqual([]);
});

test('discarding deletes the capture, its lines and its photo', async () => {
  const { captureId } = await seedReview(services, [{}]);

  await discardCapture(services, captureId);

  expect(await getFirstCapture(services)).toBeUndefined();
  expect(await reviewLinesTable.getAll(services.database)).toEqual([]);
  expect(await mediaFiles.listFileNames()).toEqual([]);
});

test('launch deletes only the media that no capture uses', async () => {
  await queueReceipt(services, PHOTO);
  const usedFileNames = await mediaFiles.listFileNames();
  await mediaFiles.store(PHOTO);

  await recoverCaptures(services);

  expect(await mediaFiles.listFileNames()).toEqual(usedFileNames);
});

test('launch deletes done captures', async () => {
  await addReviewedItems(services, (await seedReview(services, [{}])).captureId);

  await recoverCaptures(services);

  expect(await getFirstCapture(services)).toBeUndefined();
});
