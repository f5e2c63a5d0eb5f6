import {
  CachesDirectoryPath,
  copyFileRes,
  DocumentDirectoryPath,
  exists,
  ExternalCachesDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { Image, type ImageSourcePropType } from 'react-native';

import type { FileStorage } from '../storage';
import { deletePath } from './deletePath';
import { toFilePath, toFileUri } from './fileUri';
import { runDiskWrite } from './storageFull';

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/images`;

function getImagePath(fileName: string): string {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

/** The option keeps the images out of iOS backups. Android's manifest disables backups. */
function createImageDirectory(): Promise<void> {
  return mkdir(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

async function moveToImageDirectory(sourcePath: string, fileName: string): Promise<void> {
  await createImageDirectory();
  // On iOS, moveFile rejects when the destination exists.
  await deletePath(getImagePath(fileName));
  await moveFile(sourcePath, getImagePath(fileName));
}

/** Writes to the cache first, so that a failed write never leaves a truncated image. */
async function writeImage(fileName: string, data: ArrayBuffer): Promise<void> {
  const partialPath = `${CachesDirectoryPath}/${fileName}.partial`;
  try {
    await runDiskWrite(async () => {
      await writeFile(partialPath, Buffer.from(data).toString('base64'), 'base64');
      await moveToImageDirectory(partialPath, fileName);
    });
  } finally {
    await deletePath(partialPath);
  }
}

/** On iOS, /var is a link to /private/var, and the libraries report either form. */
function normalizePath(path: string): string {
  return path.replace(/^\/private(?=\/)/, '').replace(/\/$/, '');
}

function isTemporaryPath(path: string): boolean {
  // ExternalCachesDirectoryPath is empty on iOS, and null on Android without shared storage.
  return [CachesDirectoryPath, TemporaryDirectoryPath, ExternalCachesDirectoryPath].some(
    directory => directory && normalizePath(path).startsWith(`${normalizePath(directory)}/`),
  );
}

/**
 * The resizer reads Metro's HTTP address and iOS's asset catalog directly. An Android release build
 * gives only a drawable resource's name, which must be copied to a file.
 */
async function resolveAssetUri(asset: ImageSourcePropType): Promise<string> {
  const uri = Image.resolveAssetSource(asset)?.uri;
  if (uri === undefined) {
    throw new Error(`asset=${JSON.stringify(asset)} is not a bundled image`);
  }
  if (uri.includes('://')) {
    return uri;
  }
  const resourceFileName = `${uri}.jpg`;
  const path = `${CachesDirectoryPath}/${resourceFileName}`;
  await runDiskWrite(() => copyFileRes(resourceFileName, path));
  return toFileUri(path);
}

export const fileStorage: FileStorage = {
  getUri: fileName => toFileUri(getImagePath(fileName)),
  hasFile: fileName => exists(getImagePath(fileName)),
  listFileNames: async () => ((await exists(IMAGE_DIRECTORY)) ? readdir(IMAGE_DIRECTORY) : []),
  writeFile: writeImage,
  moveFile: (temporaryUri, fileName) =>
    runDiskWrite(() => moveToImageDirectory(toFilePath(temporaryUri), fileName)),
  deleteFile: fileName => deletePath(getImagePath(fileName)),
  async deleteTemporaryFile(uri) {
    const path = toFilePath(uri);
    if (isTemporaryPath(path)) {
      await deletePath(path);
    }
  },
  createUploadPart: async fileName => ({
    uri: toFileUri(getImagePath(fileName)),
    name: fileName,
    type: 'image/jpeg',
  }),
  resolveAssetUri,
};
