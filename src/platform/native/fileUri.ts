const FILE_SCHEME = 'file://';

/** Leaves a `file://` URI unchanged: some libraries return a path on iOS and a URI on Android. */
export function toFileUri(path: string): string {
  return path.startsWith(FILE_SCHEME) ? path : FILE_SCHEME + encodeURI(path);
}

export function toFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURI(uri.slice(FILE_SCHEME.length)) : uri;
}
