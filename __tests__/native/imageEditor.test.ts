import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';

import { imageEditor } from '../../src/platform/native/imageEditor';
import { fillDisk, resetFileSystem } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fakeFileSystem'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const PHOTO_URI = 'file:///images/photo.jpg';

beforeEach(resetFileSystem);

describe('resizeImage', () => {
  test('requests a JPEG without metadata that is never scaled up', async () => {
    const resized = { uri: 'file:///cache/resized.JPEG', width: 1152, height: 1536 };
    ImageResizer.createResizedImage.mockResolvedValue({ ...resized, size: 300_000 });

    expect(await imageEditor.resizeImage(PHOTO_URI, 1536)).toEqual(resized);
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      PHOTO_URI,
      1536,
      1536,
      'JPEG',
      90,
      0,
      undefined,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  test('rejects with unreadable_image when the file cannot be decoded', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

    await expect(imageEditor.resizeImage(PHOTO_URI, 1536)).rejects.toMatchObject({
      code: 'unreadable_image',
    });
  });

  test('rejects with storage_full when the disk has no free space', async () => {
    fillDisk();
    ImageResizer.createResizedImage.mockRejectedValue(new Error("Can't save the image"));

    await expect(imageEditor.resizeImage(PHOTO_URI, 1536)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  test('rejects with storage_full when Android reports ENOSPC', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(imageEditor.resizeImage(PHOTO_URI, 1536)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

describe('cropImage', () => {
  const REGION = { left: 100, top: 200, width: 800, height: 400 };

  function mockLoadedImage() {
    const image = {
      cropAsync: jest.fn(async () => image),
      resizeAsync: jest.fn(async () => image),
      saveToTemporaryFileAsync: async () => '/tmp/cropped.jpg',
    };
    Images.loadFromFileAsync.mockResolvedValue(image);
    return image;
  }

  test('passes the region as its two corners', async () => {
    const image = mockLoadedImage();

    await imageEditor.cropImage(PHOTO_URI, REGION, 560);

    expect(Images.loadFromFileAsync).toHaveBeenLastCalledWith('/images/photo.jpg');
    expect(image.cropAsync).toHaveBeenCalledWith(100, 200, 900, 600);
  });

  test.each([
    [560, 560, 280],
    [1536, 800, 400],
  ])('fits the region within maxSide=%i as %ix%i', async (maxSide, width, height) => {
    const image = mockLoadedImage();

    const cropped = await imageEditor.cropImage(PHOTO_URI, REGION, maxSide);

    expect(cropped).toEqual({ uri: 'file:///tmp/cropped.jpg', width, height });
    expect(image.resizeAsync).toHaveBeenCalledWith(width, height);
  });

  test('rejects with unreadable_image when the file cannot be loaded', async () => {
    Images.loadFromFileAsync.mockRejectedValue(new Error('Failed to read image from file'));

    await expect(imageEditor.cropImage(PHOTO_URI, REGION, 560)).rejects.toMatchObject({
      code: 'unreadable_image',
    });
  });
});
