export type PlatformErrorCode =
  | 'storage_full'
  | 'unreadable_image'
  | 'camera_unavailable'
  | 'store_unavailable'
  | 'purchase_not_allowed'
  | 'already_owned';

/** A device failure that the app handles by its `code`. Adapters pass other errors on unchanged. */
export class PlatformError extends Error {
  readonly code: PlatformErrorCode;

  constructor(code: PlatformErrorCode, options?: { cause: unknown }) {
    super(`Platform call failed with code=${code}`, options);
    this.name = 'PlatformError';
    this.code = code;
  }
}

export function isPlatformError(error: unknown, code: PlatformErrorCode): boolean {
  return error instanceof PlatformError && error.code === code;
}
