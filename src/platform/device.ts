import type { ViewProps } from 'react-native';

import type { Point } from '../types';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Shows the system prompt if the user has not answered it yet. */
  requestCamera(): Promise<CameraPermission>;
  /** Reads the photo library permission without requesting it: the system picker needs none. */
  isLibraryBlocked(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state soon after the call, then each change. Unknown counts as online. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

export interface GradientViewProps extends ViewProps {
  colors: readonly string[];
  /** Fractions of the view's size. The default runs from top centre to bottom centre. */
  start?: Point;
  end?: Point;
  /** One stop from 0 to 1 for each colour. */
  locations?: readonly number[];
}
