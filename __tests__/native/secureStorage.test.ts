import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { secureStorage } from '../../src/platform/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('reads the id from the service that it was written to', async () => {
  const passwordsByService = new Map();
  setGenericPassword.mockImplementation(async (_username, password, { service }) =>
    passwordsByService.set(service, password),
  );
  getGenericPassword.mockImplementation(async ({ service }) => ({
    password: passwordsByService.get(service),
  }));

  await secureStorage.writeAppUserId('user-id');

  expect(await secureStorage.readAppUserId()).toBe('user-id');
});

test('resolves to null when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.readAppUserId()).toBeNull();
});

test('rejects when the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.readAppUserId()).rejects.toThrow('User interaction is not allowed');
});

test('rejects when the keychain does not store the entry', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.writeAppUserId('user-id')).rejects.toThrow('did not store');
});
