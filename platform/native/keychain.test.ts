import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const credentials = { uid: 'uid-1', token: 'token-1' };

test('returns the stored credentials', async () => {
  getGenericPassword.mockResolvedValue({ username: 'uid-1', password: 'token-1' });
  expect(await keychain.getCredentials()).toEqual(credentials);
});

test('returns null when nothing is stored', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychain.getCredentials()).toBeNull();
});

test('returns null when the entry cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });
  expect(await keychain.getCredentials()).toBeNull();
});

test('saved credentials cannot move to another device', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.stillgood.session' });
  await keychain.saveCredentials(credentials);
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

test('saving rejects when the library reports failure', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.saveCredentials(credentials)).rejects.toThrow('did not store');
});
