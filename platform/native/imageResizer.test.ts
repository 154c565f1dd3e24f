import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(() => Promise.resolve({ uri: 'file:///cache/small.jpeg' })),
}));

const image = { uri: 'file:///cache/large.png', mimeType: 'image/png' };

test('returns the JPEG copy', async () => {
  expect(await imageResizer.resize(image, 3000)).toEqual({
    uri: 'file:///cache/small.jpeg',
    mimeType: 'image/jpeg',
  });
});

test('limits both sides and never enlarges', async () => {
  await imageResizer.resize(image, 3000);
  const [, width, height, , , , , , options] = NativeImageResizer.createResizedImage.mock.lastCall;
  expect({ width, height, ...options }).toEqual({
    width: 3000,
    height: 3000,
    mode: 'contain',
    onlyScaleDown: true,
  });
});
