import Share from 'react-native-share';

import { shareSheet } from '../../src/platform/native/shareSheet';
import { CachesDirectoryPath, files, fillDisk, resetFileSystem } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CONTENT = {
  imageUris: ['file:///images/design.jpg', 'file:///tmp/card.jpg'],
  message: 'Almond, medium, milky pink',
};

function listCachedContents() {
  return [...files]
    .filter(([path]) => path.startsWith(CachesDirectoryPath))
    .map(([, content]) => content);
}

beforeEach(() => {
  resetFileSystem();
  files.set('/images/design.jpg', 'design').set('/tmp/card.jpg', 'card');
  Share.open.mockReset().mockResolvedValue({ success: true });
});

test('shares the message with copies of the images in the cache directory', async () => {
  expect(await shareSheet.share(CONTENT)).toBe('shared');

  const [{ urls, message }] = Share.open.mock.calls[0];
  expect(message).toBe(CONTENT.message);
  expect(urls.map(url => files.get(url.replace('file://', '')))).toEqual(['design', 'card']);
  expect(listCachedContents()).toEqual(['design', 'card']);
});

test('deletes the copies of the previous share', async () => {
  await shareSheet.share(CONTENT);
  await shareSheet.share({ ...CONTENT, imageUris: ['file:///tmp/card.jpg'] });

  expect(listCachedContents()).toEqual(['card']);
});

test('resolves to cancelled when the sheet is dismissed', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareSheet.share(CONTENT)).toBe('cancelled');
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
});

test('rejects with storage_full when the copies cannot be written', async () => {
  fillDisk();

  await expect(shareSheet.share(CONTENT)).rejects.toMatchObject({ code: 'storage_full' });
  expect(Share.open).not.toHaveBeenCalled();
});

test('rejects when the sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(shareSheet.share(CONTENT)).rejects.toThrow('activityError');
});
