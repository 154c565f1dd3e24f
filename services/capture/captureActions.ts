import { capturesTable } from '../../database/captures';
import { createCapture } from '../../domain/capture/capture';
import type { DeviceServices } from '../../platform';
import type { MediaFiles, TemporaryFile } from '../../platform/media';
import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGAPIXELS } from '../../shared/limits';
import type { AppServices } from '../appServices';
import { createId } from '../createId';
import { deleteCapture } from './deleteCapture';
import { deleteMedia } from './deleteMedia';

type Services = Pick<AppServices, 'database' | 'device'>;

/** In pixels, tried in turn: the largest image that fits keeps small print readable. */
const DOWNSCALED_SIDE_LENGTHS = [4096, 2560];

/** Stores `photo` and queues it for upload. Returns the capture id. */
export async function queueReceipt(services: Services, photo: TemporaryFile): Promise<string> {
  return queueMedia(services, 'receipt', await downscaleImage(services.device, photo));
}

/** Stores `recording` and queues it for upload. Returns the capture id. */
export function queueRecording(services: Services, recording: TemporaryFile): Promise<string> {
  return queueMedia(services, 'voice', recording);
}

/** Queues a failed capture again, with a new set of attempts. */
export function retryCapture({ database }: Services, captureId: string): Promise<void> {
  return database.transact(async transaction => {
    const capture = await capturesTable.find(transaction, captureId);
    if (capture?.status !== 'failed') return;
    capturesTable.update(transaction, [
      { ...capture, status: 'queued', error: null, failedAttemptCount: 0 },
    ]);
  });
}

export async function discardCapture(
  { database, device }: Services,
  captureId: string,
): Promise<void> {
  const capture = await database.transact(async transaction => {
    const storedCapture = await capturesTable.find(transaction, captureId);
    deleteCapture(transaction, captureId);
    return storedCapture;
  });
  if (capture) await deleteMedia(device.mediaFiles, capture);
}

async function downscaleImage(
  { mediaFiles, imageResizer }: DeviceServices,
  photo: TemporaryFile,
): Promise<TemporaryFile> {
  let image = photo;
  for (const sideLength of DOWNSCALED_SIDE_LENGTHS) {
    if (await isWithinUploadLimits(mediaFiles, image)) break;
    const oversizedImage = image;
    image = await imageResizer
      .resize(oversizedImage, sideLength)
      .finally(() => mediaFiles.discard(oversizedImage));
  }
  return image;
}

async function isWithinUploadLimits(
  mediaFiles: MediaFiles,
  image: TemporaryFile,
): Promise<boolean> {
  const { pixelCount = 0 } = image;
  return (
    pixelCount <= MAX_IMAGE_MEGAPIXELS * 1e6 &&
    (await mediaFiles.getByteCount(image)) <= MAX_IMAGE_BYTES
  );
}

async function queueMedia(
  { database, device }: Services,
  kind: 'receipt' | 'voice',
  file: TemporaryFile,
): Promise<string> {
  const media = { fileName: await device.mediaFiles.store(file), mimeType: file.mimeType };
  const capture = createCapture(createId(), kind, media, device.clock.now());
  try {
    await database.transact(transaction => capturesTable.insert(transaction, [capture]));
  } catch (error) {
    await deleteMedia(device.mediaFiles, capture);
    throw error;
  }
  return capture.id;
}
