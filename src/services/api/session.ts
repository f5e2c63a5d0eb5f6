import type { AxiosInstance } from 'axios';

import type { SecureStorage } from '../../platform';
import { memoizeSuccess } from '../common/async';
import { ApiError, isApiError } from './ApiError';
import type { components } from './schema';

type UserCredentials = components['schemas']['UserCredentials'];

export type Session = ReturnType<typeof createSession>;

/** Owns the anonymous user's id, which is also the bearer token. */
export function createSession(httpClient: AxiosInstance, secureStorage: SecureStorage) {
  let rejectedAppUserId: string | null = null;
  let loadAppUserId = memoizeSuccess(readOrCreateAppUserId);

  /** A keychain read error rejects: creating a user then would abandon the stored one's credits. */
  async function readOrCreateAppUserId(): Promise<string> {
    const storedAppUserId = await secureStorage.readAppUserId();
    if (storedAppUserId !== null && storedAppUserId !== rejectedAppUserId) {
      return storedAppUserId;
    }
    const { data } = await httpClient.post<UserCredentials>('/users');
    if (typeof data.appUserId !== 'string') {
      throw new ApiError('bad_response');
    }
    await secureStorage.writeAppUserId(data.appUserId);
    return data.appUserId;
  }

  function getAppUserId(): Promise<string> {
    return loadAppUserId();
  }

  /** Sends the request again as a new user if the server does not know the stored one. */
  async function sendAsUser<Result>(send: (appUserId: string) => Promise<Result>): Promise<Result> {
    const appUserId = await getAppUserId();
    try {
      return await send(appUserId);
    } catch (error) {
      if (!isApiError(error, 'unknown_user')) {
        throw error;
      }
      if (rejectedAppUserId !== appUserId) {
        rejectedAppUserId = appUserId;
        loadAppUserId = memoizeSuccess(readOrCreateAppUserId);
      }
      return send(await getAppUserId());
    }
  }

  return { getAppUserId, sendAsUser };
}
