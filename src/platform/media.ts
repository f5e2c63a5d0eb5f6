import type { ComponentRef, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { Rectangle, Size } from '../types';

export interface TemporaryImage extends Size {
  uri: string;
}

/**
 * Writes temporary JPEG files without metadata, and never scales up. Rejects with
 * `PlatformError('unreadable_image')` or `PlatformError('storage_full')`.
 */
export interface ImageEditor {
  /** Applies the EXIF rotation and fits the image within `maxSide` pixels. */
  resizeImage(uri: string, maxSide: number): Promise<TemporaryImage>;
  /** Crops a stored, upright image to `region` (whole pixels) and fits it within `maxSide`. */
  cropImage(uri: string, region: Rectangle, maxSide: number): Promise<TemporaryImage>;
}

/** The system's pickers. Each resolves to a temporary file's URI, or to null when cancelled. */
export interface PhotoPicker {
  pickFromLibrary(): Promise<string | null>;
  /** Rejects with `PlatformError('camera_unavailable')` when the camera cannot start. */
  takeWithSystemCamera(): Promise<string | null>;
}

export interface PhotoLibrary {
  /** Requests the add-only permission where the system needs one. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface ShareContent {
  imageUris: readonly string[];
  message: string;
}

export interface ShareSheet {
  /** Shares copies, so the caller may delete the images once this settles. */
  share(content: ShareContent): Promise<'shared' | 'cancelled'>;
}

export type CapturableViewRef = RefObject<ComponentRef<typeof View> | null>;

export interface ViewCapture {
  /** Renders a mounted view (`collapsable={false}`) to a temporary JPEG and returns its URI. */
  captureView(viewRef: CapturableViewRef): Promise<string>;
}

export interface CameraViewHandle {
  /** Resolves to a temporary file's URI. */
  takePhoto(): Promise<string>;
}

/** The back camera's live view, filling its bounds. Mount it only with the camera permission. */
export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time the camera starts, which includes `isActive` turning true again. */
  onReady(camera: { hasTorch: boolean }): void;
  /** The camera is missing or could not start. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}
