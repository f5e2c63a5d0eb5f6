import { MAX_BRIEF_LENGTH } from '../constants/limits';
import type { DeleteOutcome, Design } from '../types';
import { logError } from './common/logError';
import type { GenerationService } from './generationService';
import type { RecordService } from './recordService';
import type { RefundService } from './refundService';

export function createDesignService(
  records: RecordService,
  refunds: RefundService,
  generation: GenerationService,
) {
  async function loadDesigns(): Promise<void> {
    await records.ensureLoaded().catch(logError);
  }

  /** Shows the edit at once, and reverts it if it cannot be stored. */
  async function editDesign<Field extends 'isFavorite' | 'briefText'>(
    designId: string,
    field: Field,
    getValue: (design: Design) => Design[Field],
  ): Promise<'saved' | 'failed'> {
    const design = records.findDesign(designId);
    if (!design) {
      return 'failed';
    }
    try {
      await records.updateDesign(designId, { [field]: getValue(design) });
      return 'saved';
    } catch (error) {
      logError(error);
      await records.tryUpdateDesign(designId, { [field]: design[field] });
      return 'failed';
    }
  }

  function toggleFavorite(designId: string) {
    return editDesign(designId, 'isFavorite', design => !design.isFavorite);
  }

  function setBrief(designId: string, text: string) {
    return editDesign(designId, 'briefText', () => [...text].slice(0, MAX_BRIEF_LENGTH).join(''));
  }

  async function deleteDesign(designId: string): Promise<DeleteOutcome> {
    try {
      await records.ensureLoaded();
      const wasFailed = records.findDesign(designId)?.status === 'failed';
      await generation.cancelDesign(designId);
      if (!(await refunds.settleRefund(designId))) {
        return 'unreachable';
      }
      const design = records.findDesign(designId);
      if (design && refunds.canSettleLater(design)) {
        return 'unreachable';
      }
      if (wasFailed && design?.status === 'done') {
        return 'recovered';
      }
      if (design) {
        await records.removeDesign(design);
        await records.removePhotoIfUnused(design.photoId);
      }
      return 'deleted';
    } catch (error) {
      logError(error);
      return 'failed';
    }
  }

  /** Works offline too: the server releases a reservation that is never refunded. */
  async function deleteAllDesigns(): Promise<'deleted' | 'failed'> {
    try {
      await records.ensureLoaded();
      await Promise.all(records.getDesigns().map(design => generation.cancelDesign(design.id)));
      await refunds.settlePendingRefunds();
      await records.removeAll();
      return 'deleted';
    } catch (error) {
      logError(error);
      return 'failed';
    }
  }

  return { loadDesigns, toggleFavorite, setBrief, deleteDesign, deleteAllDesigns };
}
