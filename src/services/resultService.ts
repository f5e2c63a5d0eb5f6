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

  async function storeImage(
    designId: string,
    photo: Photo,
    { data, nailCount, nailBounds }: GeneratedImage,
  ): Promise<DesignResult> {
    const { fileName, thumbnailFileName } = createFileNames('design', designId);
    try {
      await files.writeFile(fileName, data);
      const region = getThumbnailRegion(nailBounds, photo);
      const { uri } = await imageEditor.cropImage(
        files.getUri(fileName),
        region,
        THUMBNAIL_MAX_SIDE,
      );
      await files.moveFile(uri, thumbnailFileName);
    } catch (error) {
      await records.deleteFiles([fileName, thumbnailFileName]);
      throw error;
    }
    return { fileName, thumbnailFileName, nailCount, nailBounds };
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
    const result = await storeImage(designId, photo, image);
    await records.setDesignState(designId, {
      status: 'done',
      result,
      errorCode: null,
      isRefundPending: false,
    });
  }

  async function hasResultFiles(design: Design): Promise<boolean> {
    const fileNames = getDesignFileNames(design);
    return (await Promise.all(fileNames.map(name => files.hasFile(name)))).every(Boolean);
  }

  return { fetchResult, hasResultFiles };
}
