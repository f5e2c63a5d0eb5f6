import { EMPTY_DRAFT } from '../store/stores';
import type { DesignOptions } from '../types';
import { logError } from './common/logError';
import type { RecordService } from './recordService';
import type { ServiceContext } from './ServiceContext';

export type DraftService = ReturnType<typeof createDraftService>;

export function createDraftService({ stores }: ServiceContext, records: RecordService) {
  function setOptions(options: Partial<DesignOptions>): void {
    records.updateDraft(options);
  }

  function resetOptions(): void {
    records.updateDraft({ ...EMPTY_DRAFT, photoId: stores.draft.getState().photoId });
  }

  /** Also deletes the previous photo if no design uses it. */
  async function selectPhoto(photoId: string): Promise<void> {
    const previousPhotoId = stores.draft.getState().photoId;
    await records.updateDraft({ photoId });
    if (previousPhotoId !== photoId) {
      await records.removePhotoIfUnused(previousPhotoId).catch(logError);
    }
  }

  function loadFromDesign(designId: string): void {
    const design = records.findDesign(designId);
    if (design) {
      const { photoId, colorId, shape, length, style } = design;
      setOptions({ colorId, shape, length, style });
      selectPhoto(photoId);
    }
  }

  return { setOptions, resetOptions, selectPhoto, loadFromDesign };
}
