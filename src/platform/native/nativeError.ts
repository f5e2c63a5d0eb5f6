/** The `code` that a native module passed to its promise's `reject`. */
export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
