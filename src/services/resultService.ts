import { getNailColor } from '../data/colors';
import { isPlatformError } from '../platform';
import type { Design, DesignErrorCode, DesignResult, Photo } from '../types';
import { ApiError, type ApiErrorCode } from './api/ApiError';
import type { GeneratedImage } from './api/responses';
import { createFileNames, getDesignFileNames } from './common/fileNames';
import { logError } from './common/logError';
import { getThumbnailRegion } from './common/thumbnailRegion';
import type { RecordService } from './recordService';
import type { ServiceContext } from './ServiceContext';

const THUMBNAIL_MAX_SIDE = 560;

const DESIGN_ERROR_CODES: Partial<Record<ApiErrorCode, DesignErrorCode>> = {
  no_nails: 'no_nails',
  safety_refusal: 'refused',
  empty_image: 'invalid_photo',
  corrupt_image: 'invalid_photo',
  image_too_small: 'invalid_photo',
  image_too_large: 'invalid_photo',
  unsupported_image: 'invalid_photo',
  request_too_large: 'invalid_photo',
  request_timeout: 'timeout',
  timeout: 'timeout',
  cancelled: 'cancelled',
  network: 'network',
};

class MissingPhotoError extends Error {}

export function getDesignErrorCode(error: unknown): DesignErrorCode {
  if (error instanceof MissingPhotoError) {
    return 'missing_photo';
  }
  if (isPlatformError(error, 'storage_full')) {
    return 'storage_full';
  }
  logError(error);
  return (error instanceof ApiError ? DESIGN_ERROR_CODES[error.code] : undefined) ?? 'server';
}

export type ResultService = ReturnType<typeof createResultService>;

export function createResultService({ platform, api }: ServiceContext, records: RecordService) {
  const { files, imageEditor } = platform;

  async function storeThumbnail(result: DesignResult, photo: Photo, thumbnailFileName: string) {
    const region = getThumbnailRegion(result.nailBounds, photo);
    const resultUri = files.getUri(result.fileName);
    const thumbnail = await imageEditor.cropImage(resultUri, region, THUMBNAIL_MAX_SIDE);
    await files.moveFile(thumbnail.uri, thumbnailFileName);
  }

  /** The design is done before its thumbnail exists, so a crop neither delays nor fails it. */
  async function storeImage(designId: string, photo: Photo, { data, ...nails }: GeneratedImage) {
    const { fileName, thumbnailFileName } = createFileNames('design', designId);
    try {
      await files.writeFile(fileName, data);
    } catch (error) {
      await records.deleteFiles([fileName]);
      throw error;
    }

    const result = { fileName, thumbnailFileName: fileName, ...nails };
    await records.tryUpdateDesign(designId, {
      status: 'done',
      result,
      errorCode: null,
      isRefundPending: false,
    });
    try {
      await storeThumbnail(result, photo, thumbnailFileName);
      await records.tryUpdateDesign(designId, { result: { ...result, thumbnailFileName } });
    } catch (error) {
      logError(error);
    }
  }

  /**
   * Renders a reserved or committed design, stores the image and marks the design done. The server
   * charges once for a design, however often this is called.
   */
  async function fetchResult(design: Design, signal?: AbortSignal): Promise<void> {
    const photo = records.findPhoto(design.photoId);
    if (!photo || !(await files.hasFile(photo.fileName))) {
      throw new MissingPhotoError(`No file is stored for photoId=${design.photoId}`);
    }
    const { id: designId, kind, shape, length, style } = design;
    const { name: colorName, hex: colorHex } = getNailColor(design.colorId);
    const image = await api.generateDesign(
      { designId, kind, shape, length, style, colorName, colorHex },
      await files.createUploadPart(photo.fileName),
      signal,
    );
    await storeImage(designId, photo, image);
  }

  async function hasResultFiles(design: Design): Promise<boolean> {
    const fileNames = getDesignFileNames(design);
    return (await Promise.all(fileNames.map(name => files.hasFile(name)))).every(Boolean);
  }

  return { fetchResult, hasResultFiles };
}
