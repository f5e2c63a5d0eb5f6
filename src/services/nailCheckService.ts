import type { NailCheck } from '../types';
import { deduplicateByKey } from './common/async';
import { logError } from './common/logError';
import type { ServiceContext } from './ServiceContext';

export function createNailCheckService({ platform, stores, api }: ServiceContext) {
  function setNailCheck(photoId: string, nailCheck: NailCheck): void {
    stores.photo.setState(state => ({
      nailChecksByPhotoId: { ...state.nailChecksByPhotoId, [photoId]: nailCheck },
    }));
  }

  /** Does nothing when the photo already has a result. */
  async function checkNails(photoId: string): Promise<void> {
    const { photosById, nailChecksByPhotoId } = stores.photo.getState();
    const photo = photosById[photoId];
    if (nailChecksByPhotoId[photoId]?.status === 'done') {
      return;
    }
    if (!photo || !stores.network.getState().isOnline) {
      setNailCheck(photoId, { status: 'unavailable' });
      return;
    }

    setNailCheck(photoId, { status: 'checking' });
    try {
      const image = await platform.files.createUploadPart(photo.fileName);
      setNailCheck(photoId, { status: 'done', outlines: await api.detectNails(image, photo.kind) });
    } catch (error) {
      logError(error);
      setNailCheck(photoId, { status: 'unavailable' });
    }
  }

  return { checkNails: deduplicateByKey(checkNails) };
}
