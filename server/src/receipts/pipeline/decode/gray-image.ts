import sharp, { type Sharp } from 'sharp';

// libvips would otherwise keep recent images in memory after their requests have ended.
sharp.cache(false);

/** One byte of luminance per pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function toPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return toGrayImage(toPipeline(image).resize(width, height, { fit: 'fill' }));
}

/** Returns the bilinearly interpolated luminance at (x, y), repeating the edge pixels outside. */
export function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(x - 0.5, width - 1.001));
  const clampedY = Math.max(0, Math.min(y - 0.5, height - 1.001));
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const rightWeight = clampedX - left;
  const bottomWeight = clampedY - top;
  const upperIndex = top * width + left;
  const lowerIndex = upperIndex + width;
  const upper =
    (pixels[upperIndex] ?? 0) * (1 - rightWeight) + (pixels[upperIndex + 1] ?? 0) * rightWeight;
  const lower =
    (pixels[lowerIndex] ?? 0) * (1 - rightWeight) + (pixels[lowerIndex + 1] ?? 0) * rightWeight;
  return upper * (1 - bottomWeight) + lower * bottomWeight;
}
