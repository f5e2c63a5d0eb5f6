import axios, { type AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { convertToApiError } from './ApiError';

/** Returns an axios instance whose requests reject with `ApiError`. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(null, error => Promise.reject(convertToApiError(error)));
  return client;
}
