import { Platform } from 'react-native';

import type { PlatformServices } from '../PlatformServices';
import { readAppConfig } from './appConfig';
import { appStoreBilling } from './billing/appStoreBilling';
import { googlePlayBilling } from './billing/googlePlayBilling';
import { CameraView } from './CameraView';
import { fileStorage } from './fileStorage';
import { GradientView } from './GradientView';
import { haptics } from './haptics';
import { imageEditor } from './imageEditor';
import { createNetworkMonitor } from './networkMonitor';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { SafeAreaProvider } from './SafeAreaProvider';
import { secureStorage } from './secureStorage';
import { deleteSharedCopies, shareSheet } from './shareSheet';
import { viewCapture } from './viewCapture';

/** Call once, from the entry point. */
export function createNativeServices(): PlatformServices {
  deleteSharedCopies().catch(error => console.warn('Deleting shared copies failed', error));
  return {
    config: readAppConfig(),
    billing: Platform.OS === 'ios' ? appStoreBilling : googlePlayBilling,
    secureStorage,
    files: fileStorage,
    imageEditor,
    photoPicker,
    photoLibrary,
    permissions,
    shareSheet,
    viewCapture,
    network: createNetworkMonitor(),
    haptics,
    GradientView,
    CameraView,
    SafeAreaProvider,
  };
}
