import type { Design, Draft, Photo } from '../types';
import { getDesignFileNames, getPhotoFileNames } from './common/fileNames';
import { logError } from './common/logError';
import { createRecordLoader } from './recordLoader';
import type { ServiceContext } from './ServiceContext';

export type RecordService = ReturnType<typeof createRecordService>;

/**
 * Keeps the design, photo and draft stores, their stored records and their files consistent.
 * A file is written before the record that names it, and deleted after it.
 */
export function createRecordService(context: ServiceContext) {
  const { platform, stores, repositories } = context;
  const ensureLoaded = createRecordLoader(context);

  function getDesigns(): readonly Design[] {
    return stores.design.getState().designs;
  }

  function findDesign(designId: string): Design | undefined {
    return getDesigns().find(design => design.id === designId);
  }

  function findPhoto(photoId: string | null): Photo | undefined {
    return photoId === null ? undefined : stores.photo.getState().photosById[photoId];
  }

  /** A file that cannot be deleted now is an orphan, which the next launch deletes. */
  async function deleteFiles(fileNames: readonly string[]): Promise<void> {
    await Promise.all(fileNames.map(name => platform.files.deleteFile(name).catch(logError)));
  }

  async function addPhoto(photo: Photo): Promise<void> {
    await repositories.photos.writeRecord(photo);
    stores.photo.setState(state => ({ photosById: { ...state.photosById, [photo.id]: photo } }));
  }

  async function removePhotoIfUnused(photoId: string | null): Promise<void> {
    const photo = findPhoto(photoId);
    if (!photo || getDesigns().some(design => design.photoId === photoId)) {
      return;
    }
    await repositories.photos.removeRecords([photo]);
    const photosById = { ...stores.photo.getState().photosById };
    delete photosById[photo.id];
    stores.photo.setState({ photosById });
    if (stores.draft.getState().photoId === photoId) {
      await updateDraft({ photoId: null });
    }
    await deleteFiles(getPhotoFileNames(photo));
  }

  /** Never rejects: a draft that cannot be stored still works until the app closes. */
  async function updateDraft(changes: Partial<Draft>): Promise<void> {
    stores.draft.setState(changes);
    await repositories.draft.writeValue(stores.draft.getState()).catch(logError);
  }

  async function addDesign(design: Design): Promise<void> {
    await repositories.designs.writeRecord(design);
    stores.design.setState({ designs: [design, ...getDesigns()] });
  }

  /** Changes the store at once, and rejects if the change then cannot be stored. */
  async function updateDesign(designId: string, changes: Partial<Design>): Promise<void> {
    const current = findDesign(designId);
    if (current) {
      const updated = { ...current, ...changes };
      stores.design.setState({
        designs: getDesigns().map(design => (design === current ? updated : design)),
      });
      await repositories.designs.writeRecord(updated);
    }
  }

  /**
   * Never rejects. If the change cannot be stored, the stored design stays generating or awaiting
   * its refund, and the next launch settles it with the server.
   */
  async function tryUpdateDesign(designId: string, changes: Partial<Design>): Promise<void> {
    await updateDesign(designId, changes).catch(logError);
  }

  async function removeDesign(design: Design): Promise<void> {
    await repositories.designs.removeRecords([design]);
    stores.design.setState({ designs: getDesigns().filter(({ id }) => id !== design.id) });
    await deleteFiles(getDesignFileNames(design));
  }

  async function removeAll(): Promise<void> {
    await repositories.removeAllRecords();
    stores.design.setState({ designs: [] });
    stores.photo.setState({ photosById: {}, nailChecksByPhotoId: {} });
    await updateDraft({ photoId: null });
    await deleteFiles(await platform.files.listFileNames());
  }

  return {
    ensureLoaded,
    getDesigns,
    findDesign,
    findPhoto,
    addPhoto,
    removePhotoIfUnused,
    updateDraft,
    addDesign,
    updateDesign,
    tryUpdateDesign,
    removeDesign,
    removeAll,
    deleteFiles,
  };
}
