import { PlatformError } from '../../platform';
import { ApiError } from '../api/ApiError';

/** Logs a handled error, unless it is an expected failure that has a code of its own. */
export function logError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof PlatformError)) {
    console.warn(error);
  }
}
