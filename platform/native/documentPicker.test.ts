import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { entries, readFile } from '../../test-utils/fakeReactNativeFs';
import { documentPicker } from './documentPicker';

jest.mock('react-native-fs', () => jest.requireActual('../../test-utils/fakeReactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

function arrangeDocument(content, size = null) {
  pick.mockResolvedValue([{ uri: 'content://drive/1', size }]);
  keepLocalCopy.mockImplementation(() => {
    entries.set('/cache/import', content);
    return Promise.resolve([{ status: 'success', localUri: 'file:///cache/import' }]);
  });
}

beforeEach(() => jest.clearAllMocks());

test('returns the text without a byte order mark', async () => {
  arrangeDocument('\uFEFF{}');
  expect(await documentPicker.pickTextFile(10)).toEqual({ status: 'picked', content: '{}' });
});

test('deletes its copy after reading', async () => {
  arrangeDocument('{}');
  await documentPicker.pickTextFile(10);
  expect(entries.size).toBe(0);
});

test('reports a cancelled picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickTextFile(10)).toEqual({ status: 'cancelled' });
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValue(new Error('No presenter'));
  await expect(documentPicker.pickTextFile(10)).rejects.toThrow('No presenter');
});

test('refuses an oversized file before copying it', async () => {
  arrangeDocument('{}', 11);
  expect(await documentPicker.pickTextFile(10)).toEqual({ status: 'too_large' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('refuses an oversized file whose provider reports no size', async () => {
  arrangeDocument('x'.repeat(11));
  expect(await documentPicker.pickTextFile(10)).toEqual({ status: 'too_large' });
});

test('reports a failed copy as unreadable', async () => {
  arrangeDocument('{}');
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);
  expect(await documentPicker.pickTextFile(10)).toEqual({ status: 'unreadable' });
});

test('reports invalid UTF-8 as unreadable', async () => {
  arrangeDocument('binary');
  readFile.mockRejectedValueOnce(new Error('Invalid continuation byte'));
  expect(await documentPicker.pickTextFile(10)).toEqual({ status: 'unreadable' });
});
