import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { PlatformError } from '../PlatformError';

const MIN_FREE_BYTES = 16 * 1024 * 1024;

/**
 * Android names ENOSPC in the message. On iOS the libraries drop the cause of a failed write, so
 * the free space decides.
 */
async function isStorageFull(error: unknown): Promise<boolean> {
  if (error instanceof Error && error.message.includes('ENOSPC')) {
    return true;
  }
  const { freeSpace } = await getFSInfo();
  return freeSpace < MIN_FREE_BYTES;
}

/** Runs `write`, and rejects with `PlatformError('storage_full')` if it fails for lack of space. */
export async function runDiskWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw (await isStorageFull(error))
      ? new PlatformError('storage_full', { cause: error })
      : error;
  }
}
