import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../media';

const JPEG_QUALITY = 88;
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resize(image, maxSideLength) {
    const { uri } = await NativeImageResizer.createResizedImage(
      image.uri,
      maxSideLength,
      maxSideLength,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, mimeType: 'image/jpeg' };
  },
};
