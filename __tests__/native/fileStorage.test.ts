import { Image } from 'react-native';

import { fileStorage } from '../../src/platform/native/fileStorage';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  files,
  fillDisk,
  mkdir,
  resetFileSystem,
} from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fakeFileSystem'));

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/images`;
const IMAGE_PATH = `${IMAGE_DIRECTORY}/design.jpg`;
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff).buffer;
const JPEG_BASE64 = '/9j/';

beforeEach(resetFileSystem);

test('writeFile replaces an existing file', async () => {
  files.set(IMAGE_PATH, 'previous');

  await fileStorage.writeFile('design.jpg', JPEG_BYTES);

  expect([...files]).toEqual([[IMAGE_PATH, JPEG_BASE64]]);
});

test('writeFile excludes the image directory from backups', async () => {
  await fileStorage.writeFile('design.jpg', JPEG_BYTES);

  expect(mkdir).toHaveBeenLastCalledWith(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
});

test('writeFile on a full disk rejects with storage_full and changes no file', async () => {
  files.set(IMAGE_PATH, 'previous');
  fillDisk();

  await expect(fileStorage.writeFile('design.jpg', JPEG_BYTES)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect([...files]).toEqual([[IMAGE_PATH, 'previous']]);
});

test('moveFile decodes the temporary URI', async () => {
  files.set(`${CachesDirectoryPath}/my photo.JPEG`, JPEG_BASE64);

  await fileStorage.moveFile(`file://${CachesDirectoryPath}/my%20photo.JPEG`, 'design.jpg');

  expect([...files]).toEqual([[IMAGE_PATH, JPEG_BASE64]]);
});

test('moveFile passes on an error that is not caused by a full disk', async () => {
  await expect(fileStorage.moveFile('file:///missing.jpg', 'design.jpg')).rejects.toThrow('ENOENT');
});

test('listFileNames is empty before the first write', async () => {
  expect(await fileStorage.listFileNames()).toEqual([]);
});

test('listFileNames names the written files', async () => {
  await fileStorage.writeFile('design.jpg', JPEG_BYTES);

  expect(await fileStorage.listFileNames()).toEqual(['design.jpg']);
});

test('deleteFile resolves when the file is absent', async () => {
  await expect(fileStorage.deleteFile('design.jpg')).resolves.toBeUndefined();
});

test.each([
  `${CachesDirectoryPath}/photo.jpg`,
  '/private/var/mobile/Lunula/tmp/photo.jpg',
  '/var/mobile/Lunula/tmp/photo.jpg',
])('deleteTemporaryFile deletes %s', async path => {
  files.set(path, JPEG_BASE64);

  await fileStorage.deleteTemporaryFile(`file://${path}`);

  expect(files.has(path)).toBe(false);
});

test.each([IMAGE_PATH, '/private/var/Lunula.app/assets/hand.jpg'])(
  'deleteTemporaryFile keeps %s',
  async path => {
    files.set(path, JPEG_BASE64);

    await fileStorage.deleteTemporaryFile(`file://${path}`);

    expect(files.has(path)).toBe(true);
  },
);

test('createUploadPart has the content type that Android requires', async () => {
  expect(await fileStorage.createUploadPart('design.jpg')).toEqual({
    uri: `file://${IMAGE_PATH}`,
    name: 'design.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  'http://localhost:8081/assets/src/assets/samples/hand_light.jpg?platform=ios',
  'file:///private/var/Lunula.app/assets/src/assets/samples/hand_light.jpg',
])('resolveAssetUri returns %s unchanged', async uri => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri });

  expect(await fileStorage.resolveAssetUri(1)).toBe(uri);
});

test('resolveAssetUri copies an Android resource to the cache', async () => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'src_assets_samples_hand' });
  const expectedPath = `${CachesDirectoryPath}/src_assets_samples_hand.jpg`;

  expect(await fileStorage.resolveAssetUri(1)).toBe(`file://${expectedPath}`);
  expect(files.get(expectedPath)).toBe('resource src_assets_samples_hand.jpg');
});
