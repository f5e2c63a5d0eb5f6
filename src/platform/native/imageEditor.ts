import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';

import type { Rectangle } from '../../types';
import type { ImageEditor, TemporaryImage } from '../media';
import { PlatformError } from '../PlatformError';
import { toFilePath, toFileUri } from './fileUri';
import { runDiskWrite } from './storageFull';

const JPEG_QUALITY = 90;

/** Neither library gives its errors a code, so any failure but a full disk is the image's. */
async function runImageEdit(edit: () => Promise<TemporaryImage>): Promise<TemporaryImage> {
  try {
    return await runDiskWrite(edit);
  } catch (error) {
    throw error instanceof PlatformError
      ? error
      : new PlatformError('unreadable_image', { cause: error });
  }
}

async function resizeImage(uri: string, maxSide: number): Promise<TemporaryImage> {
  const extraRotationDegrees = 0;
  const outputDirectory = undefined;
  const shouldKeepMetadata = false;
  const image = await ImageResizer.createResizedImage(
    uri,
    maxSide,
    maxSide,
    'JPEG',
    JPEG_QUALITY,
    extraRotationDegrees,
    outputDirectory,
    shouldKeepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri: image.uri, width: image.width, height: image.height };
}

async function cropImage(uri: string, region: Rectangle, maxSide: number): Promise<TemporaryImage> {
  const scale = Math.min(1, maxSide / Math.max(region.width, region.height));
  const width = Math.max(1, Math.round(region.width * scale));
  const height = Math.max(1, Math.round(region.height * scale));

  const source = await Images.loadFromFileAsync(toFilePath(uri));
  const cropped = await source.cropAsync(
    region.left,
    region.top,
    region.left + region.width,
    region.top + region.height,
  );
  const resized = await cropped.resizeAsync(width, height);
  const path = await resized.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  return { uri: toFileUri(path), width, height };
}

export const imageEditor: ImageEditor = {
  resizeImage: (uri, maxSide) => runImageEdit(() => resizeImage(uri, maxSide)),
  cropImage: (uri, region, maxSide) => runImageEdit(() => cropImage(uri, region, maxSide)),
};
