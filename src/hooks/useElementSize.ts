import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../types';

/** The size is null until the first layout. */
export function useElementSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, handleLayout];
}
