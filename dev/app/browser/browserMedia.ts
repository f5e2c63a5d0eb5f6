import { toJpeg } from 'html-to-image';

import type { PhotoPicker, ShareSheet, ViewCapture } from '../../../src/platform';
import { showSystemDialog } from './showSystemDialog';

function chooseFile(): Promise<string | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  pickFromLibrary: chooseFile,
  takeWithSystemCamera: chooseFile,
};

export function downloadImage(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = 'lunula-design.jpg';
  link.click();
}

export const browserShareSheet: ShareSheet = {
  async share({ imageUris, message }) {
    const action = await showSystemDialog({
      title: 'Share sheet',
      message,
      imageUris,
      actions: ['Cancel', 'Send'],
    });
    return action === 'Send' ? 'shared' : 'cancelled';
  },
};

export const browserViewCapture: ViewCapture = {
  // On react-native-web, a view's ref is its DOM element.
  captureView: viewRef => toJpeg(viewRef.current as unknown as HTMLElement, { pixelRatio: 3 }),
};
