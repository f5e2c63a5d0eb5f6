import type { ImageSourcePropType } from 'react-native';
import uuid from 'react-native-uuid';

import { MAX_PHOTO_LONG_SIDE, MIN_PHOTO_SHORT_SIDE } from '../constants/limits';
import { isPlatformError } from '../platform';
import type { Photo, PhotoImportErrorCode, PhotoImportOutcome, PhotoKind, Size } from '../types';
import { createFileNames } from './common/fileNames';
import { logError } from './common/logError';
import type { DraftService } from './draftService';
import type { RecordService } from './recordService';
import type { ServiceContext } from './ServiceContext';

const THUMBNAIL_MAX_SIDE = 480;

type PhotoOrigin = Pick<Photo, 'kind' | 'source' | 'sampleId'>;

interface Sample {
  id: string;
  kind: PhotoKind;
  source: ImageSourcePropType;
}

/** Takes the size after downscaling, which can take a panorama below the minimum. */
function getSizeErrorCode({ width, height }: Size): PhotoImportErrorCode | null {
  if (Math.min(width, height) >= MIN_PHOTO_SHORT_SIDE) {
    return null;
  }
  return Math.max(width, height) >= MAX_PHOTO_LONG_SIDE - 1 ? 'too_narrow' : 'too_small';
}

function getImportErrorCode(error: unknown): PhotoImportErrorCode {
  if (isPlatformError(error, 'storage_full')) {
    return 'storage_full';
  }
  return isPlatformError(error, 'camera_unavailable') ? 'camera_unavailable' : 'unreadable';
}

export function createPhotoService(
  { platform, stores }: ServiceContext,
  records: RecordService,
  draft: DraftService,
) {
  const { files, imageEditor, photoPicker } = platform;
  let isImporting = false;

  async function storePhoto(
    uri: string,
    origin: PhotoOrigin,
    photoId: string,
  ): Promise<PhotoImportOutcome> {
    const { uri: resizedUri, ...size } = await imageEditor.resizeImage(uri, MAX_PHOTO_LONG_SIDE);
    const errorCode = getSizeErrorCode(size);
    if (errorCode) {
      await files.deleteTemporaryFile(resizedUri);
      return { status: 'failed', errorCode };
    }

    const { fileName, thumbnailFileName } = createFileNames('photo', photoId);
    const createdAt = new Date().toISOString();
    const photo = { id: photoId, ...origin, ...size, fileName, thumbnailFileName, createdAt };
    try {
      await files.moveFile(resizedUri, fileName);
      const thumbnail = await imageEditor.resizeImage(files.getUri(fileName), THUMBNAIL_MAX_SIDE);
      await files.moveFile(thumbnail.uri, thumbnailFileName);
      await records.addPhoto(photo);
    } catch (error) {
      await records.deleteFiles([fileName, thumbnailFileName]);
      throw error;
    }
    return { status: 'imported', photo };
  }

  /** Deletes the source afterwards, since that copy still carries its location metadata. */
  async function importTemporaryFile(
    uri: string | null,
    origin: PhotoOrigin,
    photoId: string = uuid.v4(),
  ): Promise<PhotoImportOutcome> {
    if (uri === null) {
      return { status: 'cancelled' };
    }
    try {
      await records.ensureLoaded();
      return await storePhoto(uri, origin, photoId);
    } finally {
      await files.deleteTemporaryFile(uri).catch(logError);
    }
  }

  /** Makes the imported photo the draft's. A second tap during an import counts as cancelled. */
  async function runImport(task: () => Promise<PhotoImportOutcome>): Promise<PhotoImportOutcome> {
    if (isImporting) {
      return { status: 'cancelled' };
    }
    isImporting = true;
    try {
      const outcome = await task();
      if (outcome.status === 'imported') {
        await draft.selectPhoto(outcome.photo.id);
      }
      return outcome;
    } catch (error) {
      logError(error);
      return { status: 'failed', errorCode: getImportErrorCode(error) };
    } finally {
      isImporting = false;
    }
  }

  function pickFromLibrary(kind: PhotoKind): Promise<PhotoImportOutcome> {
    const origin = { kind, source: 'library', sampleId: null } as const;
    return runImport(async () => importTemporaryFile(await photoPicker.pickFromLibrary(), origin));
  }

  function takeWithSystemCamera(kind: PhotoKind): Promise<PhotoImportOutcome> {
    const origin = { kind, source: 'camera', sampleId: null } as const;
    return runImport(async () =>
      importTemporaryFile(await photoPicker.takeWithSystemCamera(), origin),
    );
  }

  function importCameraPhoto(uri: string, kind: PhotoKind): Promise<PhotoImportOutcome> {
    return runImport(() => importTemporaryFile(uri, { kind, source: 'camera', sampleId: null }));
  }

  /** A sample is stored once, so that repeating a design on it finds the existing design. */
  function importSample({ id, kind, source }: Sample): Promise<PhotoImportOutcome> {
    return runImport(async () => {
      await records.ensureLoaded();
      const photos = Object.values(stores.photo.getState().photosById);
      const photo = photos.find(({ sampleId }) => sampleId === id);
      if (photo && (await files.hasFile(photo.fileName))) {
        return { status: 'imported', photo };
      }
      const uri = await files.resolveAssetUri(source);
      return importTemporaryFile(uri, { kind, source: 'sample', sampleId: id }, photo?.id);
    });
  }

  return { pickFromLibrary, takeWithSystemCamera, importCameraPhoto, importSample };
}
