import Share from 'react-native-share';
import { entries } from '../../test-utils/fakeReactNativeFs';
import { sharing } from './sharing';

jest.mock('react-native-fs', () => jest.requireActual('../../test-utils/fakeReactNativeFs'));
jest.mock('react-native-share', () => ({
  // The library rejects a dismissed sheet unless `failOnCancel` is false.
  open: jest.fn(({ failOnCancel = true }) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({ success: false, dismissedAction: true }),
  ),
}));

const backup = { fileName: 'my backup.json', mimeType: 'application/json', content: '{}' };

test('sharing text resolves when the sheet is dismissed', async () => {
  await expect(sharing.shareText('Milk')).resolves.toBeUndefined();
});

test('shares a file from the cache directory under its own name', async () => {
  await sharing.shareFile(backup);
  expect(entries.get('/cache/exports/my backup.json')).toBe('{}');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/exports/my%20backup.json' }),
  );
});

test('an export deletes the previous one', async () => {
  await sharing.shareFile(backup);
  await sharing.shareFile({ ...backup, fileName: 'inventory.csv' });
  expect(entries.has('/cache/exports/my backup.json')).toBe(false);
});
