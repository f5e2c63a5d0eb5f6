import { PlatformError, type ImageEditor, type TemporaryImage } from '../../../src/platform';
import type { Rectangle } from '../../../src/types';
import { fitSize } from '../fakes/fitSize';
import { readBlob } from './browserFiles';

const JPEG_QUALITY = 0.92;

/** `createImageBitmap` applies the EXIF rotation. */
async function decodeImage(uri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await readBlob(uri));
  } catch (cause) {
    throw new PlatformError('unreadable_image', { cause });
  }
}

async function encodeRegion(
  uri: string,
  region: Rectangle | null,
  maxSide: number,
): Promise<TemporaryImage> {
  const bitmap = await decodeImage(uri);
  const source = region ?? { left: 0, top: 0, width: bitmap.width, height: bitmap.height };
  const { width, height } = fitSize(source, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    source.left,
    source.top,
    source.width,
    source.height,
    0,
    0,
    width,
    height,
  );
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height };
}

export const browserImageEditor: ImageEditor = {
  resizeImage: (uri, maxSide) => encodeRegion(uri, null, maxSide),
  cropImage: encodeRegion,
};
