import { isAxiosError, isCancel } from 'axios';
import { Buffer } from 'buffer';

import type { components } from './schema';

type ServerErrorCode = components['schemas']['ErrorCode'];

/** The server's own codes, plus the failures that leave no response to read one from. */
export type ApiErrorCode = ServerErrorCode | 'network' | 'timeout' | 'cancelled' | 'bad_response';

/** Carries no request details, because the Authorization header must never reach a log. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode) {
    super(`API request failed with code=${code}`);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** `body` is parsed JSON, or an ArrayBuffer when the request expected an image. */
function readErrorCode(body: unknown): ApiErrorCode {
  try {
    const json = body instanceof ArrayBuffer ? JSON.parse(Buffer.from(body).toString()) : body;
    return typeof json.code === 'string' ? json.code : 'bad_response';
  } catch {
    return 'bad_response';
  }
}

export function convertToApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return new ApiError(readErrorCode(error.response.data));
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}
