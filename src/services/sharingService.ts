import { isPlatformError, type CapturableViewRef } from '../platform';
import type { SaveOutcome, ShareOutcome } from '../types';
import { logError } from './common/logError';
import type { RecordService } from './recordService';
import type { ServiceContext } from './ServiceContext';

export function createSharingService({ platform }: ServiceContext, records: RecordService) {
  const { files, photoLibrary, shareSheet, viewCapture } = platform;

  async function exportResult<Outcome>(
    designId: string,
    exportImage: (resultUri: string) => Promise<Outcome>,
  ): Promise<Outcome | 'missing_file' | 'storage_full' | 'failed'> {
    try {
      const result = records.findDesign(designId)?.result;
      if (!result || !(await files.hasFile(result.fileName))) {
        return 'missing_file';
      }
      return await exportImage(files.getUri(result.fileName));
    } catch (error) {
      logError(error);
      return isPlatformError(error, 'storage_full') ? 'storage_full' : 'failed';
    }
  }

  function saveToPhotos(designId: string): Promise<SaveOutcome> {
    return exportResult(designId, resultUri => photoLibrary.saveImage(resultUri));
  }

  /** Shares the full result, the technician card that `cardRef` shows, and `message`. */
  function shareDesign(
    designId: string,
    message: string,
    cardRef: CapturableViewRef,
  ): Promise<ShareOutcome> {
    return exportResult(designId, async resultUri => {
      const cardUri = await viewCapture.captureView(cardRef);
      try {
        return await shareSheet.share({ imageUris: [resultUri, cardUri], message });
      } finally {
        await files.deleteTemporaryFile(cardUri).catch(logError);
      }
    });
  }

  return { saveToPhotos, shareDesign };
}
