import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../media';
import { toFileUri } from './fileUri';
import { runDiskWrite } from './storageFull';

const JPEG_QUALITY = 0.92;

export const viewCapture: ViewCapture = {
  async captureView(viewRef) {
    const path = await runDiskWrite(() =>
      captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY, result: 'tmpfile' }),
    );
    return toFileUri(path);
  },
};
