import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../media';
import { deletePath } from './deletePath';
import { toFilePath, toFileUri } from './fileUri';
import { runDiskWrite } from './storageFull';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/**
 * Call before a share and at launch, never after a share: on Android the receiving app reads the
 * copies after the sheet has closed.
 */
export function deleteSharedCopies(): Promise<void> {
  return deletePath(SHARE_DIRECTORY);
}

/** Android's share provider serves the cache directory, but not the document directory. */
async function copyToShareDirectory(imageUris: readonly string[]): Promise<string[]> {
  await deleteSharedCopies();
  await mkdir(SHARE_DIRECTORY);
  // Receiving apps cache previews by URI, so each share has its own file names.
  const timestamp = Date.now();
  return Promise.all(
    imageUris.map(async (uri, index) => {
      const path = `${SHARE_DIRECTORY}/lunula-${timestamp}-${index + 1}.jpg`;
      await copyFile(toFilePath(uri), path);
      return toFileUri(path);
    }),
  );
}

export const shareSheet: ShareSheet = {
  async share({ imageUris, message }) {
    const urls = await runDiskWrite(() => copyToShareDirectory(imageUris));
    const result = await Share.open({ urls, message, type: 'image/jpeg', failOnCancel: false });
    return result.success ? 'shared' : 'cancelled';
  },
};
