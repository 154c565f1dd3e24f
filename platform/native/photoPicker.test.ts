import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/png', 'image/png'],
])('returns a photo of type %s as %s', async (type, mimeType) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo', type }] });
  expect(await photoPicker.pickPhoto()).toEqual({ uri: 'file:///tmp/photo', mimeType });
});

test('reports the pixel count', async () => {
  const assets = [{ uri: 'file:///tmp/photo', width: 12_000, height: 9000 }];
  launchImageLibrary.mockResolvedValue({ assets });
  expect((await photoPicker.pickPhoto()).pixelCount).toBe(108_000_000);
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test("rejects with the library's error code", async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await expect(photoPicker.pickPhoto()).rejects.toThrow('permission');
});
