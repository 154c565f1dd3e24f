import sharp from 'sharp';
import { MAX_IMAGE_MEGAPIXELS } from '../../../../../shared/limits.js';
import { MediaError } from '../../../media/media-error.js';
import { toGrayImage, type GrayImage } from './gray-image.js';

/** A progressive JPEG or interlaced PNG is held whole while it decodes, at up to two bytes a sample. */
const MAX_PROGRESSIVE_SAMPLES = 110_000_000;
const MAX_DECODED_PIXELS = 8_000_000;

/** JPEG, PNG and WebP. Checking first keeps uploads away from sharp's other decoders, such as SVG. */
const SUPPORTED_SIGNATURE = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

/** Decodes an upload to an upright (by EXIF) grayscale image of at most `MAX_DECODED_PIXELS`. */
export async function decodeImage(file: Uint8Array): Promise<GrayImage> {
  if (file.length === 0) throw new MediaError('unreadable', 'The image file is empty.');
  if (
    !SUPPORTED_SIGNATURE.test(Buffer.from(file.subarray(0, SIGNATURE_BYTE_COUNT)).toString('hex'))
  ) {
    throw new MediaError('unreadable', 'The file is not a JPEG, PNG or WebP image.');
  }

  // Phones write JPEGs with harmless warnings, which sharp's default `failOn` rejects.
  const pipeline = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { autoOrient, channels, chromaSubsampling, isProgressive } = await pipeline
    .metadata()
    .catch(throwDamagedImageError);
  const { width, height } = autoOrient;
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new MediaError(
      'too_large',
      `The image is ${width} × ${height} pixels. The limit is ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }

  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  if (isProgressive && width * height * samplesPerPixel > MAX_PROGRESSIVE_SAMPLES) {
    throw new MediaError(
      'too_large',
      `At ${width} × ${height} pixels, the image is too large for a progressive file.`,
    );
  }

  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
  return toGrayImage(
    pipeline.flatten({ background: 'white' }).resize({ width: Math.ceil(width * scale) }),
  ).catch(throwDamagedImageError);
}

function throwDamagedImageError(): never {
  throw new MediaError('unreadable', 'The image file is damaged or incomplete.');
}
