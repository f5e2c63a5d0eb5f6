import { check, request } from 'react-native-permissions';

import { permissions } from '../../src/platform/native/permissions';
import { setAndroidApiLevel } from './support/platform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('requestCamera maps the status %s to %s', async (status, expected) => {
  request.mockResolvedValue(status);

  expect(await permissions.requestCamera()).toBe(expected);
  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test('requestCamera requests the Android permission on Android', async () => {
  setAndroidApiLevel(35);

  await permissions.requestCamera();

  expect(request).toHaveBeenCalledWith('android.permission.CAMERA');
});

// The library reports a permission that was never requested as denied.
test.each([
  ['blocked', true],
  ['denied', false],
  ['limited', false],
])('isLibraryBlocked maps the status %s to %s without a request', async (status, expected) => {
  check.mockResolvedValue(status);

  expect(await permissions.isLibraryBlocked()).toBe(expected);
  expect(request).not.toHaveBeenCalled();
});

test('isLibraryBlocked is false with add-only access', async () => {
  check.mockImplementation(async permission =>
    permission === 'ios.permission.PHOTO_LIBRARY_ADD_ONLY' ? 'granted' : 'blocked',
  );

  expect(await permissions.isLibraryBlocked()).toBe(false);
});

test('isLibraryBlocked is false on Android', async () => {
  setAndroidApiLevel(35);
  check.mockResolvedValue('blocked');

  expect(await permissions.isLibraryBlocked()).toBe(false);
});
