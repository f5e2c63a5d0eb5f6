import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import type { PhotoLibrary } from '../media';
import { requestSavePermission } from './permissions';
import { runDiskWrite } from './storageFull';

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (!(await requestSavePermission())) {
      return 'denied';
    }
    // No album: finding or creating one needs read access to the whole library on iOS.
    await runDiskWrite(() => CameraRoll.saveAsset(uri, { type: 'photo' }));
    return 'saved';
  },
};
