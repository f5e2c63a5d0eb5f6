import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { request } from 'react-native-permissions';

import { photoLibrary } from '../../src/platform/native/photoLibrary';
import { fillDisk, resetFileSystem } from './support/fakeFileSystem';
import { setAndroidApiLevel } from './support/platform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fakeFileSystem'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const DESIGN_URI = 'file:///images/design.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  request.mockResolvedValue('granted');
});
afterEach(() => jest.restoreAllMocks());

test('saves with the add-only permission on iOS', async () => {
  expect(await photoLibrary.saveImage(DESIGN_URI)).toBe('saved');
  expect(request).toHaveBeenCalledWith('ios.permission.PHOTO_LIBRARY_ADD_ONLY');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(DESIGN_URI, { type: 'photo' });
});

test('requests the storage permission on Android 9', async () => {
  setAndroidApiLevel(28);

  expect(await photoLibrary.saveImage(DESIGN_URI)).toBe('saved');
  expect(request).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
});

test('requests no permission on Android 10', async () => {
  setAndroidApiLevel(29);

  expect(await photoLibrary.saveImage(DESIGN_URI)).toBe('saved');
  expect(request).not.toHaveBeenCalled();
});

test.each(['denied', 'blocked'])('saves nothing when the permission is %s', async status => {
  request.mockResolvedValue(status);

  expect(await photoLibrary.saveImage(DESIGN_URI)).toBe('denied');
  expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
});

test('rejects with storage_full when the disk has no free space', async () => {
  fillDisk();
  CameraRoll.saveAsset.mockRejectedValue(new Error('E_UNABLE_TO_SAVE'));

  await expect(photoLibrary.saveImage(DESIGN_URI)).rejects.toMatchObject({ code: 'storage_full' });
});
