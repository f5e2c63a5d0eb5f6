import { createContext, useContext, type ComponentType, type PropsWithChildren } from 'react';

import type { Billing } from './billing';
import type { GradientViewProps, Haptics, NetworkMonitor, Permissions } from './device';
import type {
  CameraViewProps,
  ImageEditor,
  PhotoLibrary,
  PhotoPicker,
  ShareSheet,
  ViewCapture,
} from './media';
import type { FileStorage, SecureStorage } from './storage';

export interface AppConfig {
  /** The API's absolute base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformServices {
  config: AppConfig;
  billing: Billing;
  secureStorage: SecureStorage;
  files: FileStorage;
  imageEditor: ImageEditor;
  photoPicker: PhotoPicker;
  photoLibrary: PhotoLibrary;
  permissions: Permissions;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  network: NetworkMonitor;
  haptics: Haptics;
  /** Provides the insets that `useSafeAreaInsets` returns. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  GradientView: ComponentType<GradientViewProps>;
  CameraView: ComponentType<CameraViewProps>;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (services === null) {
    throw new Error('usePlatformServices was called outside PlatformServicesContext');
  }
  return services;
}
