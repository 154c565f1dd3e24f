import { entries, mkdir } from '../../test-utils/fakeReactNativeFs';
import { mediaFiles } from './mediaFiles';

jest.mock('react-native-fs', () => jest.requireActual('../../test-utils/fakeReactNativeFs'));

const photo = { uri: 'file:///cache/my%20receipt.jpg', mimeType: 'image/jpeg' };

beforeEach(() => {
  entries.clear();
  entries.set('/cache/my receipt.jpg', 'bytes');
});

test('measures a file whose URI is percent-encoded', async () => {
  expect(await mediaFiles.getByteCount(photo)).toBe(5);
});

test('store moves the file and keeps its extension', async () => {
  const fileName = await mediaFiles.store(photo);
  expect(fileName).toMatch(/\.jpg$/);
  expect([...entries.keys()]).toEqual(['/documents/media', `/documents/media/${fileName}`]);
});

test('stored media is excluded from iOS backups', async () => {
  await mediaFiles.store(photo);
  expect(mkdir).toHaveBeenCalledWith('/documents/media', { NSURLIsExcludedFromBackupKey: true });
});

test('lists nothing before the first file is stored', async () => {
  expect(await mediaFiles.listFileNames()).toEqual([]);
});

test('lists a stored file until it is deleted', async () => {
  const fileName = await mediaFiles.store(photo);
  expect(await mediaFiles.listFileNames()).toEqual([fileName]);
  await mediaFiles.delete(fileName);
  expect(await mediaFiles.listFileNames()).toEqual([]);
});

test('deleting a missing file resolves', async () => {
  await expect(mediaFiles.delete('missing.jpg')).resolves.toBeUndefined();
});

test('discard deletes the temporary file', async () => {
  await mediaFiles.discard(photo);
  expect(entries.size).toBe(0);
});

test('a missing file has no URI and no upload body', async () => {
  expect(await mediaFiles.getUri('missing.jpg')).toBeNull();
  expect(await mediaFiles.createUploadBody('image', 'missing.jpg', 'image/jpeg')).toBeNull();
});

test("the upload body holds React Native's file descriptor", async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const name = await mediaFiles.store(photo);
  await mediaFiles.createUploadBody('image', name, 'image/jpeg');
  expect(append).toHaveBeenCalledWith('image', {
    uri: `file:///documents/media/${name}`,
    name,
    type: 'image/jpeg',
  });
});
