import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file or a directory. `unlink` alone rejects when `path` is absent. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
