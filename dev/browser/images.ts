import type { ImageResizer, TemporaryFile } from '../../platform/media';
import { createTemporaryFile, readTemporaryFile } from './mediaFiles';

/** Returns a JPEG of `source` whose longer side is at most `maxSideLength` pixels. */
export async function encodeJpeg(
  source: ImageBitmapSource,
  maxSideLength = Infinity,
): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return createTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
}

export const imageResizer: ImageResizer = {
  resize: async (image, maxSideLength) => encodeJpeg(await readTemporaryFile(image), maxSideLength),
};
