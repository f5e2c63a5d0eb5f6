import type { AppConfig } from '../PlatformServices';
import NativeAppConfig from './specs/NativeAppConfig';

/** Where `npm run dev:server` listens. A release build cannot be made without its own address. */
const DEBUG_API_URL = 'http://localhost:8000';

export function readAppConfig(): AppConfig {
  const apiUrl = NativeAppConfig.getApiUrl() || DEBUG_API_URL;
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`A release build needs an https:// LUNULA_API_URL, but has apiUrl=${apiUrl}`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: NativeAppConfig.getAppVersion() };
}
