import { getPhotoKey } from '../db/repositories';
import type { Design, Photo } from '../types';
import { memoizeSuccess } from './common/async';
import { getDesignFileNames, getPhotoFileNames } from './common/fileNames';
import { logError } from './common/logError';
import type { ServiceContext } from './ServiceContext';

/** Enough designs to fill Home and the Gallery's first screens. */
export const FIRST_PAGE_SIZE = 24;
/** Bounds each storage call, so that parsing never holds the JavaScript thread for long. */
const PAGE_SIZE = 200;

async function readInPages<Value>(keys: string[], readPage: (keys: string[]) => Promise<Value[]>) {
  const records: Value[] = [];
  for (let offset = 0; offset < keys.length; offset += PAGE_SIZE) {
    records.push(...(await readPage(keys.slice(offset, offset + PAGE_SIZE))));
  }
  return records;
}

/** A stored design that is still generating belongs to a process that was killed. */
function markIfInterrupted(design: Design): Design {
  return design.status === 'generating'
    ? { ...design, status: 'failed', errorCode: 'interrupted', isRefundPending: true }
    : design;
}

/** Returns a function that fills the design, photo and draft stores once, newest designs first. */
export function createRecordLoader({ platform, stores, repositories }: ServiceContext) {
  async function readDesigns(designKeys: string[]): Promise<Design[]> {
    return (await repositories.designs.readRecords(designKeys)).map(markIfInterrupted);
  }

  function setPhotos(photos: readonly Photo[]): void {
    stores.photo.setState({
      photosById: Object.fromEntries(photos.map(photo => [photo.id, photo])),
    });
  }

  async function loadFirstPage(designKeys: string[]): Promise<void> {
    const designs = await readDesigns(designKeys);
    const photoKeys = new Set(designs.map(design => getPhotoKey(design.photoId)));
    setPhotos(await repositories.photos.readRecords([...photoKeys]));
    stores.design.setState({ designs, loadStatus: 'partial' });
  }

  async function loadDraft(): Promise<void> {
    const draft = await repositories.draft.readValue();
    if (draft !== null) {
      const hasPhoto =
        draft.photoId !== null && draft.photoId in stores.photo.getState().photosById;
      stores.draft.setState({ ...draft, photoId: hasPhoto ? draft.photoId : null });
    }
  }

  /** Deletes files left by a kill between writing a file and its record, or during a delete. */
  async function deleteOrphanFiles(): Promise<void> {
    const referencedFileNames = new Set([
      ...stores.design.getState().designs.flatMap(getDesignFileNames),
      ...Object.values(stores.photo.getState().photosById).flatMap(getPhotoFileNames),
    ]);
    const fileNames = await platform.files.listFileNames();
    const orphanFileNames = fileNames.filter(fileName => !referencedFileNames.has(fileName));
    await Promise.all(orphanFileNames.map(fileName => platform.files.deleteFile(fileName)));
  }

  async function loadRecords(): Promise<void> {
    const { designKeys, photoKeys } = await repositories.listRecordKeys();
    await loadFirstPage(designKeys.slice(0, FIRST_PAGE_SIZE));

    const olderKeys = designKeys.slice(FIRST_PAGE_SIZE);
    const olderDesigns = await readInPages(olderKeys, readDesigns);
    const photos = await readInPages(photoKeys, repositories.photos.readRecords);
    setPhotos(photos);
    await loadDraft();
    const designs = [...stores.design.getState().designs, ...olderDesigns];
    stores.design.setState({ designs, loadStatus: 'complete' });

    // A corrupt record may name files, so they are kept.
    if (designs.length === designKeys.length && photos.length === photoKeys.length) {
      await deleteOrphanFiles().catch(logError);
    }
  }

  return memoizeSuccess(async () => {
    stores.design.setState({ loadStatus: 'loading' });
    try {
      await loadRecords();
    } catch (error) {
      stores.design.setState({ loadStatus: 'failed' });
      throw error;
    }
  });
}
