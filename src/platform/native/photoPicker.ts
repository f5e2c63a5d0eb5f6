import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type { PhotoPicker } from '../media';
import { PlatformError, type PlatformErrorCode } from '../PlatformError';

function getPickedUri(response: ImagePickerResponse, errorCode: PlatformErrorCode): string | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    const cause = new Error(
      `The picker failed with errorCode=${response.errorCode} errorMessage=${response.errorMessage}`,
    );
    throw new PlatformError(errorCode, { cause });
  }
  return uri;
}

// `includeExtra` stays off: it would make the system picker need the photo library permission.
export const photoPicker: PhotoPicker = {
  async pickFromLibrary() {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
    return getPickedUri(response, 'unreadable_image');
  },

  async takeWithSystemCamera() {
    const response = await launchCamera({
      mediaType: 'photo',
      cameraType: 'back',
      presentationStyle: 'fullScreen',
    });
    return getPickedUri(response, 'camera_unavailable');
  },
};
