import type { ImageSourcePropType } from 'react-native';

/** The Keychain or Keystore entry that holds the bearer token. */
export interface SecureStorage {
  /** Resolves to null only when the entry is confirmed absent. A read error rejects. */
  readAppUserId(): Promise<string | null>;
  writeAppUserId(appUserId: string): Promise<void>;
}

/** A value for `FormData.append`: a file descriptor on a phone, a Blob in a browser. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's JPEG files, in one flat directory under the document directory. Writes replace an
 * existing file, and reject with `PlatformError('storage_full')` when the disk is full.
 */
export interface FileStorage {
  /** A URI that `Image` and the other services can read. It may change between launches. */
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  writeFile(fileName: string, data: ArrayBuffer): Promise<void>;
  /** Moves a file that `ImageEditor` produced into the directory. */
  moveFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Resolves when the file is already absent. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes a file in the app's cache or temporary directory, and ignores any other URI. */
  deleteTemporaryFile(uri: string): Promise<void>;
  createUploadPart(fileName: string): Promise<UploadPart>;
  /** A URI of a bundled image that `ImageEditor.resizeImage` can read, in release builds too. */
  resolveAssetUri(asset: ImageSourcePropType): Promise<string>;
}
