import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage } from '../../../src/platform';
import { assertStorageAvailable } from '../fakes/fakeDevice';
import type { ScenarioStore } from '../fakes/scenario';

const fileStore = createStore('lunula-files', 'files');

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function clearBrowserFiles(): Promise<void> {
  return clear(fileStore);
}

/** Keeps the app's files in IndexedDB, so that they survive a reload. URIs are object URLs. */
export async function openBrowserFiles(scenario: ScenarioStore): Promise<FileStorage> {
  const blobsByFileName = new Map(await entries<string, Blob>(fileStore));
  const urisByBlob = new WeakMap<Blob, string>();

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    assertStorageAvailable(scenario);
    await set(fileName, blob, fileStore);
    blobsByFileName.set(fileName, blob);
  }

  return {
    getUri(fileName) {
      const blob = blobsByFileName.get(fileName);
      if (!blob) {
        return 'data:image/jpeg,';
      }
      const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
      urisByBlob.set(blob, uri);
      return uri;
    },
    hasFile: async fileName => blobsByFileName.has(fileName),
    listFileNames: async () => [...blobsByFileName.keys()],
    writeFile: (fileName, data) => writeBlob(fileName, new Blob([data], { type: 'image/jpeg' })),
    async moveFile(temporaryUri, fileName) {
      await writeBlob(fileName, await readBlob(temporaryUri));
      URL.revokeObjectURL(temporaryUri);
    },
    async deleteFile(fileName) {
      await del(fileName, fileStore);
      blobsByFileName.delete(fileName);
    },
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    async createUploadPart(fileName) {
      const blob = blobsByFileName.get(fileName);
      if (!blob) {
        throw new Error(`No file is stored for fileName=${fileName}`);
      }
      return blob;
    },
    // Vite turns an image import into its URL.
    resolveAssetUri: async asset => String(asset),
  };
}
