import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permissions } from '../device';

/** From Android 10, MediaStore accepts an app's own images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const permissions: Permissions = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    return status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE ? status : 'denied';
  },

  async isLibraryBlocked() {
    // Android's photo picker has no permission that could be blocked.
    if (Platform.OS !== 'ios') {
      return false;
    }
    // "Add Photos Only" also blocks read access, yet it is all that the app ever asks for.
    const statuses = await Promise.all([
      check(PERMISSIONS.IOS.PHOTO_LIBRARY),
      check(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY),
    ]);
    return statuses.every(status => status === RESULTS.BLOCKED);
  },

  openSettings: () => openSettings('application'),
};

/** Resolves to whether the app may add an image to the photo library. */
export async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
      : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  );
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}
